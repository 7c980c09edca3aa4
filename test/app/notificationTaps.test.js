import { screen } from '@testing-library/react-native';

import {
  enterText,
  expectText,
  getField,
  launchWithScenario,
  openRun,
  openTab,
  pressControl,
  restartApp,
  tapNotification,
} from '../support/app';

describe('notification tap', () => {
  test('opens Scenario detail once from a cold start, and not at the next launch', async () => {
    const { device } = await launchWithScenario({
      prepare: (session, id) => session.device.notifications.tapNotification(id),
    });
    expect(screen.getAllByText('Add action', { includeHiddenElements: true })).toHaveLength(1);

    await restartApp(device);

    expectText('Your scenarios');
  });

  test('keeps the text of an open editor', async () => {
    const { device, scenarioId } = await launchWithScenario();
    await pressControl('New scenario');
    await enterText('Name', 'Half typed');

    await tapNotification(device, scenarioId);
    await pressControl('Back');

    expect(getField('Name')).toHaveDisplayValue('Half typed');
  });

  test('opens the list with a toast for a missing scenario', async () => {
    const { device } = await openTab('Settings');

    await tapNotification(device, 'MissingId000');

    expectText('Your scenarios');
    expectText('That scenario no longer exists.');
  });

  test('on "In 15 minutes" schedules one more notification', async () => {
    const { device, scenarioId } = await launchWithScenario();

    await tapNotification(device, scenarioId, { isSnooze: true });

    expectText('The reminder will come again at 8:27 AM');
    expect(device.notifications.listScheduled()).toMatchObject([
      { title: 'Leaving home', payload: { scenarioId } },
    ]);
  });

  test('closes a Run screen underneath whose run is then abandoned', async () => {
    const { device, scenarioId } = await openRun();
    await tapNotification(device, scenarioId);
    await pressControl('Start run');
    await pressControl('Resume');
    await pressControl('Abandon');
    await pressControl('Abandon');

    await pressControl('Back');

    expectText('Your scenarios');
  });
});
