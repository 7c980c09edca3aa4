import {
  enterText,
  expectText,
  getControl,
  getField,
  launchApp,
  launchWithScenario,
  listControlNames,
  openDetail,
  pressAtOnce,
  pressControl,
  readStoredValue,
  restartApp,
  sendEvent,
  setUpPhone,
} from '../support/app';
import { createPhotoAction } from '../support/session';

const listActionTitles = () => listControlNames(/^[A-D]$/);
const sendAccessibilityAction = (name, actionName) =>
  sendEvent(getControl(name), 'accessibilityAction', { nativeEvent: { actionName } });

describe('scenario editor', () => {
  async function openNewScenario(name) {
    const { device } = await setUpPhone();
    await launchApp(device);
    await pressControl('Create');
    await enterText('Name', name);
    return device;
  }

  test.each([
    ['  Leaving home  ', 'Leaving home'],
    ['🔑'.repeat(60), '🔑'.repeat(60)],
  ])('saves the name %j as %j', async (name, expectedName) => {
    const device = await openNewScenario(name);

    await pressControl('Save');

    expect(readStoredValue(device, 'scenarios')).toMatchObject([{ name: expectedName }]);
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['\u200B', 'Enter a name.'],
    ['x'.repeat(61), 'Shorten this to 60 characters. It has 61.'],
  ])('refuses the name %j with an inline error', async (name, expectedError) => {
    const device = await openNewScenario(name);

    await pressControl('Save');

    expectText(expectedError);
    expect(readStoredValue(device, 'scenarios')).toEqual([]);
  });

  test('offers 12 colours and 42 icons', async () => {
    await openNewScenario('');

    expect(new Set(listControlNames(/./, 'radio')).size).toBe(12 + 42);
  });

  test('creates one scenario for a double tap on Save', async () => {
    const device = await openNewScenario('Leaving home');
    const saveButton = getControl('Save');

    await pressAtOnce([saveButton, saveButton]);

    expect(readStoredValue(device, 'scenarios')).toHaveLength(1);
  });

  test('keeps the text when the write fails', async () => {
    const device = await openNewScenario('Leaving home');
    device.failCalls('storage.write');

    await pressControl('Save');

    expectText(/^That change was not saved/);
    expect(getField('Name')).toHaveDisplayValue('Leaving home');
  });

  test('asks before closing with unsaved changes', async () => {
    await openNewScenario('Leaving home');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(getField('Name')).toHaveDisplayValue('Leaving home');
  });

  test('closes without saving after Discard', async () => {
    await openNewScenario('Leaving home');

    await pressControl('Back');
    await pressControl('Discard');

    expectText('No routines yet');
  });

  test('deletes a scenario with its run in progress, and says so first', async () => {
    const { device } = await openDetail({
      actions: [createPhotoAction('Stove off')],
      prepare: (session, scenarioId) => session.startRun(scenarioId),
    });
    await pressControl('Edit');

    await pressControl('Delete scenario');
    expectText(/its run in progress, photos included, will be deleted/);
    await pressControl('Delete');

    expectText('No routines yet');
    expect(device.photos.size).toBe(0);
  });
});

describe('reordering', () => {
  test('shows an error and the old order when the write fails, and saves a second try', async () => {
    const { device } = await openDetail({ actions: ['A', 'B', 'C'] });
    device.failCalls('storage.write');

    await sendEvent(getControl('C'), 'dragEnd', { from: 2, to: 0 });
    expectText(/^That change was not saved/);
    expect(listActionTitles()).toEqual(['A', 'B', 'C']);

    device.clearFaults();
    await sendEvent(getControl('C'), 'dragEnd', { from: 2, to: 0 });
    await restartApp(device);
    await pressControl(/^Leaving home, 3/);
    expect(listActionTitles()).toEqual(['C', 'A', 'B']);
  });

  test('plays a haptic tap on drop', async () => {
    const { device } = await openDetail({ actions: ['A', 'B'] });

    await sendEvent(getControl('B'), 'dragEnd', { from: 1, to: 0 });

    expect(device.listCalls('haptics.playTap')).toHaveLength(1);
  });

  test('moves an action with the accessibility action Move down', async () => {
    await openDetail({ actions: ['A', 'B', 'C'] });

    await sendAccessibilityAction('A', 'moveDown');

    expect(listActionTitles()).toEqual(['B', 'A', 'C']);
  });

  test('moves a scenario with the accessibility action Move up', async () => {
    const { device } = await launchWithScenario({
      prepare: (session) => session.addScenario('Bedtime'),
    });

    await sendAccessibilityAction(/^Bedtime, /, 'moveUp');

    expect(readStoredValue(device, 'scenarios')).toMatchObject([
      { name: 'Bedtime' },
      { name: 'Leaving home' },
    ]);
  });
});

describe('actions', () => {
  test('Undo restores a swiped action to its position', async () => {
    await openDetail({ actions: ['A', 'B', 'C'] });

    await sendEvent(getControl('B'), 'swipeableOpen');
    expect(listActionTitles()).toEqual(['A', 'C']);

    await pressControl('Undo');
    expect(listActionTitles()).toEqual(['A', 'B', 'C']);
  });

  test('the accessibility action Delete deletes', async () => {
    await openDetail({ actions: ['A', 'B'] });

    await sendAccessibilityAction('A', 'delete');

    expect(listActionTitles()).toEqual(['B']);
  });

  test('the editor saves a title, colour, icon and photo requirement', async () => {
    const { device } = await openDetail();
    await pressControl('Keys');

    await enterText('Title', ' Stove off ');
    await pressControl('Requires photo', 'switch');
    await pressControl('Teal', 'radio');
    await pressControl('Flame', 'radio');
    await pressControl('Save');

    expect(readStoredValue(device, 'actions')).toMatchObject([
      { title: 'Stove off', requiresPhoto: true, color: '#0F766E', icon: 'flame' },
    ]);
  });

  test('the editor refuses an empty title', async () => {
    await openDetail();
    await pressControl('Add action');

    await pressControl('Save');

    expectText('Enter a title.');
  });

  test('Save and add another keeps the editor open for the next action', async () => {
    await openDetail({ actions: [] });
    await pressControl('Add action');

    await enterText('Title', 'A');
    await pressControl('Save and add another');
    expect(getField('Title')).toHaveDisplayValue('');
    await enterText('Title', 'B');
    await pressControl('Save');

    expect(listActionTitles()).toEqual(['A', 'B']);
  });
});
