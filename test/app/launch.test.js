import { MINUTE_MS } from '../../constants/time';
import {
  advanceTime,
  changeAppState,
  createPhone,
  expectNoText,
  expectText,
  getControl,
  launchApp,
  launchWithScenario,
  listControlNames,
  pressControl,
  restartApp,
  setUpPhone,
} from '../support/app';
import { advanceClock } from '../support/clock';
import { createPhotoAction } from '../support/session';

test('shows no empty state, and keeps the splash screen, while storage is slow', async () => {
  const { device, addScenario } = await setUpPhone();
  await addScenario();
  device.onCall = (name) =>
    name === 'storage.read' && new Promise((resolve) => setTimeout(resolve, 1000));

  await launchApp(device);
  await advanceTime(1500);
  expectNoText('No routines yet');
  expect(device.listCalls('splashScreen.hide')).toHaveLength(0);

  await advanceTime(1000);
  expectText('Leaving home');
  expect(device.listCalls('splashScreen.hide')).toHaveLength(1);
});

describe('welcome screen', () => {
  test('is shown only until the user continues', async () => {
    const device = createPhone();
    await launchApp(device);
    expectText('Welcome to Listalma');

    await pressControl('Get started');
    await restartApp(device);

    expectText('No routines yet');
  });

  test('asks for no permission', async () => {
    const device = createPhone();
    device.notifications.permission = { isGranted: false, canRequest: true };
    await launchApp(device);

    await pressControl('Get started');

    expect(device.listCalls('notifier.requestPermission')).toEqual([]);
  });

  test('offers Restore', async () => {
    await launchApp(createPhone());

    await pressControl('Restore a backup');

    expect(getControl('Choose a file')).toBeOnTheScreen();
  });

  test('follows the device language', async () => {
    const device = createPhone();
    device.locale.languageCodes = ['es'];

    await launchApp(device);

    expect(getControl('Comenzar')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  test('Retry loads the data after a failed read', async () => {
    const { device } = await launchWithScenario({
      prepare: (session) => session.device.failCalls('storage.read'),
    });
    expectText('Listalma could not open');
    device.clearFaults();

    await pressControl('Retry');

    expectText('Leaving home');
  });

  test('the user can continue without an unreadable collection', async () => {
    await launchWithScenario({ prepare: ({ device }) => device.values.set('reminders', '{') });

    await pressControl('Continue without that part');
    await pressControl('Continue');

    expect(getControl(/^Leaving home, 1 action/)).toBeOnTheScreen();
  });

  test('newer data is refused without a way to replace it', async () => {
    await launchWithScenario({
      prepare: ({ device }) => device.values.set('settings', '{"schemaVersion":2}'),
    });

    expectText(/from a newer version/);
    expect(listControlNames(/./)).toEqual(['Retry']);
  });

  test('a render error shows a screen that leads back to the list', async () => {
    const { device } = await launchWithScenario({
      actions: [createPhotoAction('Stove off')],
      prepare: (session, scenarioId) => session.startRun(scenarioId),
    });
    jest.spyOn(device.photos, 'has').mockImplementation(() => {
      throw new Error('Injected render error.');
    });
    console.error.mockImplementation(() => {});

    await pressControl('Resume run');
    expectText('This screen could not be shown');

    await pressControl('Retry');
    expectText('Your scenarios');
  });
});

describe('summary card', () => {
  test('shows the next action of a run in progress', async () => {
    await launchWithScenario({
      actions: ['Keys', 'Wallet'],
      prepare: (session, id) => session.startRun(id, { doneCount: 1 }),
    });

    expectText('Next: Wallet');
  });

  test('prefers a run finished today if it changed last', async () => {
    await launchWithScenario({
      async prepare(session, scenarioId) {
        await session.startRun(scenarioId);
        advanceClock(2 * MINUTE_MS);
        await session.completeRun(await session.addScenario('Bedtime'));
      },
    });

    expectText('Done today at 8:14 AM');
    expect(getControl('View')).toBeOnTheScreen();
  });

  test('shows the scenario with the next reminder when there is no activity', async () => {
    await launchWithScenario({
      async prepare(session) {
        await session.addReminder(await session.addScenario('Bedtime'), {
          kind: 'weekly',
          weekdays: [2],
        });
      },
    });

    expectText('Reminder tomorrow at 8:00 AM');
  });

  test('starts the first scenario that has actions', async () => {
    await launchWithScenario({
      actions: [],
      prepare: (session) => session.addScenario('Bedtime', ['Alarm']),
    });

    await pressControl('Start run');

    expect(getControl('Alarm', 'checkbox')).toBeOnTheScreen();
  });
});

test('restarts the runtime after a time zone change, once no editor is open', async () => {
  const { device } = await launchWithScenario();
  await pressControl('New scenario');
  device.locale.timeZone = 'America/Mexico_City';

  await changeAppState('active');
  expect(device.listCalls('locale.restartRuntime')).toHaveLength(0);

  await pressControl('Back');
  expect(device.listCalls('locale.restartRuntime')).toHaveLength(1);
});
