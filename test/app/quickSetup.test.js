import {
  enterText,
  expectText,
  getControl,
  getField,
  launchApp,
  launchWithScenario,
  listControlNames,
  openDetail,
  pressControl,
  readStoredValue,
  setUpPhone,
} from '../support/app';

const listActionTitles = () => listControlNames(/^[A-D]$/);

describe('adding several actions', () => {
  async function pasteList(text, actions = []) {
    await openDetail({ actions });
    await pressControl('Add several actions');
    await enterText('One action per line', text);
  }

  test('adds the lines that are not left out', async () => {
    await pasteList('- A\n- B\n- C');

    await pressControl('B', 'checkbox');
    await pressControl('Add 2 actions');

    expect(listActionTitles()).toEqual(['A', 'C']);
  });

  test('cannot add an empty list', async () => {
    await pasteList('\n \n');

    expect(getControl('Add actions')).toBeDisabled();
  });

  test('marks a title over 80 characters', async () => {
    await pasteList(`A\n${'x'.repeat(81)}`);

    expectText('Shorten this to 80 characters. It has 81.');
    expectText('1 marked line will not be added.');
  });

  test('marks the lines past the action limit', async () => {
    await pasteList('A\nB', Array(199).fill('Existing'));

    expect(getControl(/^B, Past the action limit/, 'checkbox')).not.toBeChecked();
    expect(getControl('Add 1 action')).toBeEnabled();
  });

  test('refuses a paste over 100,000 characters and keeps the earlier text', async () => {
    await pasteList('A');

    await enterText('One action per line', 'x'.repeat(100_001));

    expectText(/over 100,000 characters/);
    expect(getField('One action per line')).toHaveDisplayValue('A');
  });
});

describe('templates', () => {
  test('a preview creates nothing', async () => {
    const { device } = await setUpPhone();
    await launchApp(device);

    await pressControl('Bedtime, 4 actions');

    expectText('Alarm set');
    expect(readStoredValue(device, 'scenarios')).toEqual([]);
  });

  test('a template becomes an ordinary scenario in the current language', async () => {
    const { device } = await launchWithScenario({
      prepare: ({ operations }) => operations.setLanguage('es'),
    });
    await pressControl('Nueva rutina');
    await pressControl('O empieza con una plantilla');
    await pressControl('Viaje, 8 pasos');

    await pressControl('Usar esta plantilla');

    expect(getControl('Pasajes')).toBeOnTheScreen();
    expect(readStoredValue(device, 'scenarios')[1].name).toBe('Viaje');
  });
});

test('Duplicate copies the actions and not the reminders', async () => {
  await openDetail({
    actions: ['A', 'B'],
    prepare: (session, scenarioId) =>
      session.addReminder(scenarioId, { kind: 'weekly', weekdays: [2] }),
  });

  await pressControl('More options');
  await pressControl('Duplicate');

  expectText('Leaving home (copy)');
  expect(listActionTitles()).toEqual(['A', 'B']);
  expectText('None coming up');
});
