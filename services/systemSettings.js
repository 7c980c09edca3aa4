import { startActivityAsync } from 'expo-intent-launcher';
import { Appearance, Linking, Platform } from 'react-native';

import appConfig from '../app.json';

const ANDROID_12_API_LEVEL = 31;

export const systemSettings = {
  openAppSettings: () => Linking.openSettings(),

  /** Without this setting, Android may deliver a reminder an hour late. Its state is unreadable. */
  hasExactAlarmSetting: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

  openExactAlarmSettings: () =>
    startActivityAsync('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: `package:${appConfig.expo.android.package}`,
    }),

  /** Applies 'system', 'light' or 'dark' to native views such as the keyboard and the pickers. */
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
