import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import {
  changeAppState,
  enterText,
  expectText,
  getControl,
  getField,
  launchWithScenario,
  listAnnouncements,
  listControlNames,
  openDetail,
  openRun,
  pressAtOnce,
  pressControl,
  readStoredValue,
  restartApp,
  sendEvent,
  settleApp,
} from '../support/app';
import { createPhotoAction } from '../support/session';

const getItem = (title) => getControl(title, 'checkbox');

describe('checking', () => {
  test('a second tap unchecks an item', async () => {
    await openRun();

    await pressControl('Keys', 'checkbox');
    expectText('Done at 8:12 AM');
    await pressControl('Keys', 'checkbox');

    expect(getItem('Keys')).not.toBeChecked();
  });

  test('Finish is disabled while an item is not done', async () => {
    await openRun({ actions: ['Keys', 'Wallet'] });

    await pressControl('Keys', 'checkbox');

    expect(getControl(/^Finish · 1\sleft$/)).toBeDisabled();
  });

  test('fast taps on several rows lose none', async () => {
    const { device } = await openRun({ actions: ['A', 'B', 'C'] });

    await pressAtOnce(['A', 'B', 'C'].map(getItem));
    await restartApp(device);

    expectText('3/3');
  });

  test('a failed write shows a toast and leaves the item unchecked', async () => {
    const { device } = await openRun();
    device.failCalls('storage.write');

    await pressControl('Keys', 'checkbox');

    expectText(/^That change was not saved/);
    expect(getItem('Keys')).not.toBeChecked();
  });

  test('a check plays a haptic tap', async () => {
    const { device } = await openRun();

    await pressControl('Keys', 'checkbox');

    expect(device.listCalls('haptics.playTap')).toHaveLength(1);
  });

  test('the progress is announced', async () => {
    await openRun({ actions: ['Keys', 'Wallet'] });

    await pressControl('Keys', 'checkbox');

    expect(listAnnouncements()).toEqual(['1 of 2 done']);
  });
});

describe('notes', () => {
  test('survive a kill in the camera, with the progress', async () => {
    const { device } = await openRun({ actions: ['Keys', createPhotoAction('Stove off')] });
    await enterText('Notes', 'all good');
    await pressControl('Keys', 'checkbox');
    await pressControl('Stove off', 'checkbox');

    await restartApp(device);
    await pressControl('Resume run');

    expect(getField('Notes')).toHaveDisplayValue('all good');
    expectText('1 / 2');
  });

  test('that failed to save are stored when the app goes to the background', async () => {
    const { device, scenarioId } = await openRun();
    device.failCalls('storage.write');
    await enterText('Notes', 'all good');
    device.clearFaults();

    await changeAppState('background');

    expect(readStoredValue(device, `activeRun:${scenarioId}`).notes).toBe('all good');
  });

  test('that failed to save reach the finished entry', async () => {
    const { device } = await openRun({ prepare: (session, id) => session.startRun(id) });
    device.failCalls('storage.write');
    await enterText('Notes', 'all good');
    device.clearFaults();

    await pressControl('Finish');

    expectText('Finished');
    expectText('all good');
  });

  test('are scrolled into view when the keyboard opens', async () => {
    await openRun();

    act(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }),
    );
    await settleApp();

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
  });

  test('over 2,000 characters are kept, with an error, and block Finish', async () => {
    await openRun({ prepare: (session, id) => session.startRun(id) });

    await enterText('Notes', 'x'.repeat(2001));
    await pressControl('Finish');

    expectText('Shorten this to 2000 characters. It has 2001.');
    expect(getField('Notes')).toHaveDisplayValue('x'.repeat(2001));
  });
});

describe('starting and ending', () => {
  const withHalfDoneRun = {
    actions: ['Keys', 'Wallet'],
    prepare: (session, id) => session.startRun(id, { doneCount: 1 }),
  };

  test.each([
    ['Resume', '1 / 2'],
    ['Discard', '0 / 2'],
  ])('Start run offers %s for an existing run', async (buttonName, expectedProgress) => {
    await openDetail(withHalfDoneRun);

    await pressControl('Start run');
    await pressControl(buttonName);

    expectText(expectedProgress);
  });

  test('a double tap on Start writes one run', async () => {
    const { device } = await launchWithScenario();
    device.calls = [];

    await pressAtOnce([
      getControl('Start Leaving home'),
      getControl('Start Leaving home'),
      getControl('Start run'),
    ]);

    expect(device.listCalls('storage.write')).toHaveLength(1);
  });

  test('a double tap on Finish writes one entry', async () => {
    const { device } = await openRun({ prepare: (session, id) => session.startRun(id) });

    await pressAtOnce([getControl('Finish'), getControl('Finish')]);

    expect([...device.values.keys()].filter((key) => key.startsWith('history:'))).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a run in progress ignores later edits to its scenario', async () => {
    await openDetail(withHalfDoneRun);
    await sendEvent(getControl('Wallet'), 'swipeableOpen');

    await pressControl(/^Resume run/);

    expect(listControlNames(/./, 'checkbox')).toEqual(['Keys', 'Wallet']);
  });

  test('Abandon keeps the run unless it is confirmed', async () => {
    await openRun(withHalfDoneRun);

    await pressControl('Abandon');
    await pressControl('Keep run');

    expectText('1 / 2');
  });

  test('an unreadable run is replaced only after a question', async () => {
    await openRun({ prepare: ({ device }, id) => device.values.set(`activeRun:${id}`, '{') });

    expectText('The run in progress could not be read');
    await pressControl('Start a new run');

    expectText('0 / 1');
  });
});

describe('part of a scenario', () => {
  test('Choose actions starts a run with only those', async () => {
    await openDetail({ actions: ['Bread', 'Milk', 'Eggs'] });
    await pressControl('More options');
    await pressControl('Choose actions');
    expect(getControl('Start run')).toBeDisabled();

    await pressControl('Eggs', 'checkbox');
    await pressControl('Bread', 'checkbox');
    await pressControl('Start with 2 actions');

    expect(listControlNames(/./, 'checkbox')).toEqual(['Bread', 'Eggs']);
  });

  test('a one-off item must be done too, and does not join the scenario', async () => {
    const { device } = await openRun({ prepare: (session, id) => session.startRun(id) });
    await pressControl('Add or remove actions');

    await enterText('One-off action', 'Umbrella');
    await pressControl('Add');
    await pressControl('Done');

    expect(getControl(/^Finish/)).toBeDisabled();
    expect(readStoredValue(device, 'actions')).toHaveLength(1);
  });

  test('Done adds a one-off item that is still typed', async () => {
    await openRun();
    await pressControl('Add or remove actions');
    await enterText('One-off action', 'Umbrella');

    await pressControl('Done');

    expect(listControlNames(/./, 'checkbox')).toEqual(['Keys', 'Umbrella']);
  });

  test('leaving with a typed one-off item asks first', async () => {
    await openRun();
    await pressControl('Add or remove actions');
    await enterText('One-off action', 'Umbrella');

    await pressControl('Back');

    expectText('Discard changes?');
  });

  test('an empty one-off item is refused', async () => {
    await openRun();
    await pressControl('Add or remove actions');

    await pressControl('Add');

    expectText('Enter a title.');
  });

  test('only an item that is not done and needs no photo can be removed', async () => {
    await openRun({
      actions: ['Bread', createPhotoAction('Receipt'), 'Milk'],
      prepare: (session, id) => session.startRun(id, { doneCount: 1 }),
    });

    await pressControl('Add or remove actions');

    expect(listControlNames(/^Remove/)).toEqual(['Remove Milk']);
  });

  test('removing an item leaves the scenario as it is', async () => {
    const { device } = await openRun({ actions: ['Bread', 'Milk'] });
    await pressControl('Add or remove actions');

    await pressControl('Remove Milk');

    expect(listControlNames(/./, 'checkbox')).toEqual(['Bread']);
    expect(readStoredValue(device, 'actions')).toHaveLength(2);
  });
});
