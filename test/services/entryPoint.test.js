import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { expectText, pressControl, settleApp } from '../support/app';
import { nativeModules } from '../support/nativeModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [, getRootComponent] = registerComponent.mock.lastCall;

beforeEach(async () => {
  await AsyncStorage.clear();
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await settleApp();
});

test('shows the first screen and hides the splash screen', () => {
  expectText('Welcome to Listalma');
  expect(nativeModules.ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
});

describe('with a scenario from a template', () => {
  beforeEach(async () => {
    for (const name of ['Get started', 'Bedtime, 4 actions', 'Use this template'])
      await pressControl(name);
  });

  test('stores a check mark in AsyncStorage', async () => {
    await pressControl('Start run');

    await pressControl('Front door locked', 'checkbox');

    const runKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('activeRun:'));
    expect(JSON.parse(await AsyncStorage.getItem(runKey)).items[0].doneAt).toEqual(
      expect.any(Number),
    );
  });

  test('schedules a reminder with the native scheduler', async () => {
    for (const name of [/^Reminders/, 'Add reminder', 'Save']) await pressControl(name);

    const { calls } = nativeModules.ExpoNotificationScheduler.scheduleNotificationAsync.mock;
    expect(new Set(calls.map(([, , trigger]) => trigger.weekday))).toEqual(
      new Set([2, 3, 4, 5, 6]),
    );
  });
});
