import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { DAY_MS } from '../../constants/time';
import { darkColors, lightColors, mediaColors, summaryColors } from '../../styles/tokens';
import { getTranslator } from '../../utils/i18n';
import {
  createPhone,
  getControl,
  launchApp,
  launchWithScenario,
  listAnnouncements,
  openDetail,
  openRun,
  pressControl,
  queryControl,
  sendEvent,
} from '../support/app';
import { advanceClock } from '../support/clock';
import { createPhotoAction } from '../support/session';

const openScenario = [[/^Leaving home, 2/]];
const openSettings = [['settings.title', 'tab']];
const openHistory = [['history.title', 'tab']];
const openReminders = [...openScenario, [/^(Reminders|Recordatorios)/]];
const openNewRun = [[/^(Resume|Continuar) Leaving home$/]];
const openEntry = [...openHistory, [/all good/]];
const openTemplates = [['scenarioEditor.newTitle'], ['scenarios.orTemplate']];

// The presses that lead to each screen: a translation key or a pattern, and a role.
const ROUTES = {
  Scenarios: [],
  'Scenario editor': [['scenarioEditor.newTitle']],
  Templates: openTemplates,
  'Template preview': [...openTemplates, [/, 8 /]],
  'Scenario detail': openScenario,
  'Overflow menu': [...openScenario, ['common.more']],
  'Choose actions': [...openScenario, ['common.more'], ['chooseActions.title']],
  'Action editor': [...openScenario, ['scenarioDetail.addAction']],
  'Add several actions': [...openScenario, ['actionList.title']],
  Reminders: openReminders,
  'Reminder editor': [...openReminders, ['reminders.add']],
  Run: [...openNewRun, ['run.editItems']],
  Dialog: [...openNewRun, ['run.abandon']],
  Camera: [...openNewRun, [/^Stove off$/, 'checkbox']],
  'Camera review': [...openNewRun, [/^Stove off$/, 'checkbox'], ['camera.shutter']],
  History: [...openHistory, ['history.search']],
  Calendar: [...openHistory, ['calendar.open']],
  'History entry': openEntry,
  'Photo viewer': [...openEntry, [/ Stove off$/]],
  Settings: openSettings,
  Appearance: [...openSettings, [/^Ap(pearance|ariencia)/]],
  'Keep photos': [...openSettings, [/^(Keep photos|Conservar fotos)/]],
  Backup: [...openSettings, ['backup.title']],
  About: [...openSettings, ['about.title']],
  License: [...openSettings, ['about.title'], [/Lucide/]],
};
const STATEFUL_ROLES = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};

function findHostElements(isMatch) {
  return screen.root.findAll((element) => typeof element.type === 'string' && isMatch(element));
}

function isComplete({ props }) {
  const role = props.role ?? props.accessibilityRole;
  const stateName = STATEFUL_ROLES[role];
  const hasState = !stateName || typeof props.accessibilityState[stateName] === 'boolean';
  return Boolean(role && props.accessibilityLabel) && hasState;
}

function expectAccessibleControls() {
  const pressables = findHostElements(({ props }) => props.onClick && props.onResponderGrant);
  const textInputs = findHostElements(({ type }) => type === 'TextInput');
  expect(pressables.length).toBeGreaterThan(0);
  expect(pressables.filter((element) => !isComplete(element)).map(({ props }) => props)).toEqual(
    [],
  );
  expect(textInputs.filter(({ props }) => !props['aria-label'])).toHaveLength(0);
}

describe.each([
  ['en', 'light', lightColors],
  ['es', 'dark', darkColors],
])('in %s and the %s theme', (language, appearance, colors) => {
  const t = getTranslator(language);

  describe.each(Object.entries(ROUTES))('%s', (_, presses) => {
    beforeEach(async () => {
      await launchWithScenario({
        actions: ['Keys', createPhotoAction('Stove off')],
        async prepare(session, scenarioId) {
          await session.operations.setLanguage(language);
          await session.operations.setAppearance(appearance);
          await session.addReminder(scenarioId, { kind: 'weekly', weekdays: [2] });
          await session.completeRun(scenarioId, { notes: 'all good' });
          advanceClock(DAY_MS);
          await session.startRun(scenarioId, { doneCount: 0 });
        },
      });
      for (const [name, role] of presses)
        await pressControl(typeof name === 'string' ? t(name) : name, role);
    });

    test('gives every control a role, a label and its state', expectAccessibleControls);

    test('draws all text from translations and theme colours', () => {
      const themeColors = [colors, summaryColors, mediaColors].flatMap(Object.values);
      const texts = findHostElements(({ type }) => type === 'Text');

      expect(screen.queryAllByText(/\{\{|^[a-z]\w+\.\w+|undefined|NaN/)).toHaveLength(0);
      expect(themeColors).toEqual(
        expect.arrayContaining(texts.map(({ props }) => StyleSheet.flatten(props.style).color)),
      );
    });
  });
});

test('Welcome and the empty list give every control a role and a label', async () => {
  await launchApp(createPhone());
  expectAccessibleControls();

  await pressControl('Get started');
  expectAccessibleControls();
});

test('a toast is announced', async () => {
  await openDetail();

  await sendEvent(getControl('Keys'), 'swipeableOpen');

  expect(listAnnouncements()).toEqual(['Deleted “Keys”']);
});

test('an open dialog hides the screen from a screen reader', async () => {
  await openRun();

  await pressControl('Abandon');

  expect(queryControl('Keys', 'checkbox')).toBeNull();
});
