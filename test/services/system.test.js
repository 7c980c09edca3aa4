import { getCalendars } from 'expo-localization';
import { Appearance, Linking, Platform } from 'react-native';

import { haptics } from '../../services/haptics';
import { locale } from '../../services/locale';
import { systemSettings } from '../../services/systemSettings';
import { describeOnPlatform, nativeModules } from '../support/nativeModules';
import { waitForBackgroundWork } from '../support/session';

describe('haptics', () => {
  test('plays a light impact', () => {
    haptics.playTap();

    expect(nativeModules.ExpoHaptics.impactAsync).toHaveBeenCalledWith('light');
  });

  test('only logs a failure', async () => {
    const error = new Error('No vibrator.');
    nativeModules.ExpoHaptics.impactAsync.mockRejectedValueOnce(error);

    haptics.playTap();
    await waitForBackgroundWork();

    expect(console.warn).toHaveBeenCalledWith(error);
  });
});

test('the locale reports the device’s language, clock, first weekday and time zone', () => {
  const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();

  expect(locale.getDeviceLocale()).toEqual({
    languageCodes: ['en'],
    uses24HourClock: uses24hourClock,
    firstWeekday,
    timeZone,
  });
});

describe('system settings', () => {
  test('open the app’s page', async () => {
    await systemSettings.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['system', 'unspecified'],
    ['dark', 'dark'],
  ])('apply the appearance %s as %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemSettings.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  test.each([
    [30, false],
    [31, Platform.OS === 'android'],
  ])('at system version %d, have an exact-alarm setting: %s', (version, isExpected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(systemSettings.hasExactAlarmSetting()).toBe(isExpected);
  });

  describeOnPlatform('android', () => {
    test('open the exact-alarm setting of this app', async () => {
      await systemSettings.openExactAlarmSettings();

      expect(nativeModules.ExpoIntentLauncher.startActivity).toHaveBeenCalledWith(
        'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
        { data: 'package:app.listalma' },
      );
    });
  });
});
