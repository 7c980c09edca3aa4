import { PALETTE } from '../../constants/palette';
import {
  countThumbnails,
  createPhone,
  enterText,
  expectNoText,
  expectText,
  getControl,
  launchApp,
  launchWithScenario,
  listControlNames,
  openDetail,
  openRun,
  openTab,
  photographItem,
  pickDateTime,
  pressControl,
  readStoredValue,
  restartApp,
  sendEvent,
  tapNotification,
} from '../support/app';
import { setClock } from '../support/clock';
import { createPhotoAction } from '../support/session';

const STOVE = createPhotoAction('Stove off');

test('1: creates a first scenario', async () => {
  const device = createPhone();
  await launchApp(device);
  await pressControl('Get started');

  await pressControl('Create');
  await enterText('Name', 'Leaving home');
  await pressControl('Blue', 'radio');
  await pressControl('Key', 'radio');
  await pressControl('Save');
  await pressControl('Back');

  expect(getControl('Leaving home, 0 actions · Not run yet')).toBeOnTheScreen();
  expectNoText('No routines yet');
  expect(readStoredValue(device, 'scenarios')).toMatchObject([
    { color: PALETTE.blue.light, icon: 'key' },
  ]);
});

test('2: blocks Start run without actions', async () => {
  await openDetail({ actions: [] });

  expect(getControl('Start run')).toBeDisabled();
  expectText('Add an action to start a run.');
});

test('3: keeps a dragged order after a restart', async () => {
  const { device } = await openDetail({ actions: ['A', 'B', 'C'] });

  await sendEvent(getControl('C'), 'dragEnd', { from: 2, to: 0 });
  await restartApp(device);
  await pressControl(/^Leaving home, 3/);

  expect(listControlNames(/^[ABC]$/)).toEqual(['C', 'A', 'B']);
});

test('4: checks a photo action once its photo is accepted', async () => {
  await openRun({ actions: [STOVE] });

  await photographItem('Stove off');

  expect(getControl('Stove off', 'checkbox')).toBeChecked();
  expect(countThumbnails()).toBe(1);
});

test('5: explains a denied camera permission and leaves the run unfinished', async () => {
  await openRun({ actions: [STOVE], phone: { hasCameraPermission: false } });

  await pressControl('Stove off', 'checkbox');
  expectText('Camera access is off');
  expect(getControl('Open settings')).toBeOnTheScreen();

  await pressControl('Close');
  expect(getControl('Stove off', 'checkbox')).not.toBeChecked();
  expect(getControl(/^Finish/)).toBeDisabled();
});

test('6: writes a finished run to the top of History', async () => {
  await openRun({
    actions: [STOVE],
    async prepare(session, scenarioId) {
      await session.completeRun(scenarioId, { notes: 'earlier' });
      setClock('2027-01-10T09:30');
    },
  });
  await photographItem('Stove off');
  await enterText('Notes', 'all good');

  await pressControl('Finish');
  expectText('9:30 AM');
  expectText('all good');
  expect(getControl('Open the photo of Stove off')).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('History', 'tab');
  expect(listControlNames(/^Leaving home, today/)).toEqual([
    expect.stringContaining('all good'),
    expect.stringContaining('earlier'),
  ]);
});

test('7: keeps a history entry as a snapshot', async () => {
  await openDetail({
    actions: ['Keys', 'Wallet'],
    prepare: (session, id) => session.completeRun(id),
  });

  await pressControl('Edit');
  await enterText('Name', 'Going out');
  await pressControl('Save');
  await pressControl('Wallet');
  await pressControl('Delete action');
  await pressControl(/^Done today/);

  ['Leaving home', 'Keys', 'Wallet'].forEach(expectText);
  expectNoText('Going out');
});

test('8: schedules a weekly reminder whose tap opens Scenario detail', async () => {
  const { device, scenarioId } = await openDetail();
  await pressControl(/^Reminders/);
  await pressControl('Add reminder');
  await pressControl('Weekend', 'radio');
  await pressControl('Saturday', 'checkbox');
  await pickDateTime('Time', 'time', '2027-01-10T08:14');

  await pressControl('Save');
  expect(device.notifications.listScheduled()).toMatchObject([
    {
      trigger: { type: 'weekly', weekday: 1, hour: 8, minute: 14 },
      payload: { scenarioId },
      title: 'Leaving home',
      body: 'Time to go through your routine.',
    },
  ]);

  await tapNotification(device, scenarioId);
  expect(getControl('Add action')).toBeOnTheScreen();
});

test('9: refuses a one-time reminder in the past', async () => {
  const { device } = await openDetail();
  await pressControl(/^Reminders/);
  await pressControl('Add reminder');
  await pressControl('One-time', 'radio');
  await pickDateTime('Date', 'date', '2027-01-09T12:00');

  await pressControl('Save');

  expectText('Choose a date and time in the future.');
  expect(readStoredValue(device, 'reminders')).toEqual([]);
});

test('10: resumes a run after the app is killed', async () => {
  const { device } = await openRun({ actions: ['A', 'B', 'C'] });
  await pressControl('A', 'checkbox');

  await restartApp(device);
  expectText('Resume');
  await pressControl('Resume Leaving home');

  expectText('1 / 3');
});

test('11: deletes all data', async () => {
  const { device } = await openTab('Settings', {
    actions: [STOVE],
    async prepare(session, scenarioId) {
      await session.addScenario('Bedtime');
      await session.completeRun(scenarioId);
      await session.startRun(scenarioId);
      await session.addReminder(scenarioId, { kind: 'weekly', weekdays: [2] });
    },
  });

  await pressControl('Delete all data');
  await pressControl('Delete all');

  await pressControl('Scenarios', 'tab');
  expectText('No routines yet');
  await pressControl('History', 'tab');
  expectText('Completed routines will appear here.');
  expect(device.notifications.listScheduled()).toEqual([]);
  expect(device.photos.size).toBe(0);
});

test('12: shows labels and dates in Spanish', async () => {
  await launchWithScenario({ prepare: (session, id) => session.completeRun(id) });
  await pressControl('Settings', 'tab');

  await pressControl('Español', 'radio');
  await pressControl('Historial', 'tab');

  expect(listControlNames(/./, 'tab')).toEqual(['Rutinas', 'Historial', 'Ajustes']);
  expectText('Hoy · Domingo, 10 de enero');
});
