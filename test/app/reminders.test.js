import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MINUTE_MS } from '../../constants/time';
import {
  advanceTime,
  changeAppState,
  enterText,
  expectNoText,
  expectText,
  getControl,
  listControlNames,
  openDetail,
  pickDateTime,
  pressControl,
  queryControl,
  readStoredValue,
} from '../support/app';
import { parseLocalTime } from '../support/clock';
import { createReminder } from '../support/session';

const NOT_DELIVERED = 'Not delivered – notifications off';
const MONDAY = { kind: 'weekly', weekdays: [2] };
const DAILY = { kind: 'interval', intervalDays: 1, startDate: '2027-01-10' };

async function openReminders(schedules = [], { prepare, ...options } = {}) {
  const result = await openDetail({
    ...options,
    async prepare(session, scenarioId) {
      for (const schedule of schedules) await session.addReminder(scenarioId, schedule);
      await prepare?.(session, scenarioId);
    },
  });
  await pressControl(/^(Reminders|Recordatorios)/);
  return result;
}

async function openEditor(options) {
  const { device } = await openReminders([], options);
  await pressControl(/^(Add reminder|Añadir recordatorio)$/);
  return device;
}

const listTriggers = (device) => device.notifications.listScheduled().map(({ trigger }) => trigger);

describe('editor', () => {
  test('saves a one-time reminder', async () => {
    const device = await openEditor();
    await pressControl('One-time', 'radio');
    await pickDateTime('Date', 'date', '2027-01-22T12:00');
    await pickDateTime('Time', 'time', '2027-01-10T06:15:45');

    await pressControl('Save');

    expect(listTriggers(device)).toEqual([
      { type: 'date', fireAt: parseLocalTime('2027-01-22T06:15') },
    ]);
  });

  test('shows the next occurrence of an interval as it is edited', async () => {
    await openEditor();
    await pressControl('Every few days', 'radio');

    await enterText('Every how many days', '5');

    expectText('Next: Jan 15 at 8:00 AM');
  });

  test.each(['', '0', '366', '1.5', '2e1'])('refuses the interval %j', async (intervalText) => {
    await openEditor();
    await pressControl('Every few days', 'radio');
    await enterText('Every how many days', intervalText);

    await pressControl('Save');

    expectText('Enter a whole number from 1 to 365.');
  });

  test('refuses a weekly reminder without a day', async () => {
    await openEditor();
    await pressControl('Weekend', 'radio');
    await pressControl('Saturday', 'checkbox');
    await pressControl('Sunday', 'checkbox');

    await pressControl('Save');

    expectText('Choose at least one day.');
  });

  test('deletes a reminder with its requests', async () => {
    const { device } = await openReminders([MONDAY]);
    await pressControl(/^8:00\sAM, Monday, Next/);

    await pressControl('Delete reminder');
    await pressControl('Delete');

    expectText('No reminders');
    expect(listTriggers(device)).toEqual([]);
  });

  test('in Spanish on an en-US phone, starts the week on Sunday and keeps the stored weekdays', async () => {
    const { device } = await openReminders([MONDAY], {
      prepare: ({ operations }) => operations.setLanguage('es'),
    });
    await pressControl(/^8:00\sa\.\sm\., Lunes, Próximo/);
    expect(listControlNames(/./, 'checkbox').slice(0, 2)).toEqual(['Domingo', 'Lunes']);
    await pressControl(/^Hora, /);
    expect(screen.getByTestId('timePicker').props.options).toMatchObject({
      language: 'es',
      firstWeekday: 1,
    });

    await pressControl('Guardar');

    expect(readStoredValue(device, 'reminders')).toMatchObject([{ weekdays: [2] }]);
  });
});

describe('list', () => {
  test.each([
    ['en', 'Monday'],
    ['es', 'Lunes'],
  ])('in %s, labels weekday 2 as %s', async (language, expectedLabel) => {
    const { device } = await openReminders([MONDAY], {
      prepare: ({ operations }) => operations.setLanguage(language),
    });

    expectText(expectedLabel);
    expect(listTriggers(device)).toEqual([{ type: 'weekly', weekday: 2, hour: 8, minute: 0 }]);
  });

  test('the switch cancels and schedules the requests', async () => {
    const { device } = await openReminders([MONDAY]);

    await pressControl(/Monday/, 'switch');
    expect(listTriggers(device)).toHaveLength(0);

    await pressControl(/Monday/, 'switch');
    expect(listTriggers(device)).toHaveLength(1);
  });

  test('says when the time of a one-time reminder has passed', async () => {
    await openReminders([{ kind: 'once', fireAt: parseLocalTime('2027-01-10T08:13') }]);
    expectText('Next: today');

    await advanceTime(MINUTE_MS);

    expectText('Its time has passed');
  });

  test('disables Add reminder at ten', async () => {
    await openReminders(Array(10).fill(MONDAY));

    expect(getControl('Add reminder')).toBeDisabled();
  });

  /** Adds `count` daily reminders at 09:00 to other scenarios. */
  async function addOtherReminders(session, count) {
    let scenarioId;
    const reminders = [];
    for (let index = 0; index < count; index += 1) {
      if (index % 10 === 0) scenarioId = await session.addScenario(`Other ${index}`);
      reminders.push(createReminder({ ...DAILY, scenarioId, timeOfDay: '09:00' }));
    }
    const { values } = session.device;
    values.set('reminders', JSON.stringify([...session.getState().reminders, ...reminders]));
  }
  const requestLimit = Platform.OS === 'ios' ? 60 : 400;

  test('says when a reminder got no request', async () => {
    await openReminders([DAILY], {
      prepare: (session) => addOtherReminders(session, requestLimit),
    });

    expectText(/^Not scheduled/);
  });

  test('says when the requests run out within 14 days', async () => {
    await openReminders([DAILY], {
      prepare: (session) => addOtherReminders(session, requestLimit / 5 - 1),
    });

    expectText('Scheduled until Jan 15. Opening the app extends it.');
  });

  test('Scenario detail shows the next occurrence', async () => {
    await openDetail({ prepare: (session, id) => session.addReminder(id, MONDAY) });

    expectText('Next: tomorrow at 8:00 AM');
  });
});

describe('permission', () => {
  function withPermission(permission, isPromptAccepted) {
    return {
      prepare: ({ device }) =>
        Object.assign(device.notifications, { permission, isPromptAccepted }),
    };
  }

  test('is requested when the first reminder is saved', async () => {
    const device = await openEditor(withPermission({ isGranted: false, canRequest: true }, true));
    expect(device.listCalls('notifier.requestPermission')).toHaveLength(0);

    await pressControl('Save');

    expect(device.listCalls('notifier.requestPermission')).toHaveLength(1);
    expectNoText(NOT_DELIVERED);
  });

  test('when denied, saves and marks the reminder until it is granted', async () => {
    const device = await openEditor(withPermission({ isGranted: false, canRequest: true }, false));
    await pressControl('Save');
    expectText(NOT_DELIVERED);

    device.notifications.permission = { isGranted: true, canRequest: false };
    await changeAppState('active');

    expectNoText(NOT_DELIVERED);
  });

  test('a schedule call that throws marks the reminder until scheduling works', async () => {
    const device = await openEditor();
    device.failCalls('notifier.schedule');
    await pressControl('Save');
    expectText(NOT_DELIVERED);
    expect(readStoredValue(device, 'reminders')).toMatchObject([{ scheduledIds: [] }]);

    device.clearFaults();
    await changeAppState('active');

    expectNoText(NOT_DELIVERED);
  });

  test('only the first reminder leads to the exact-alarm setting', async () => {
    const device = await openEditor({ phone: { hasExactAlarmSetting: true } });

    await pressControl('Save');
    await pressControl('Open settings');
    expect(device.listCalls('systemSettings.openExactAlarmSettings')).toHaveLength(1);

    await pressControl('Add reminder');
    await pressControl('Save');
    expect(queryControl('Open settings')).toBeNull();
  });
});
