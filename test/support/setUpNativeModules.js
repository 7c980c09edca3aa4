// Registers mocks for the native side of Expo's libraries, so that the real services and the
// libraries' own JavaScript run under test. jest-expo provides the file system and localization.
import { NativeModules } from 'react-native';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };

const createAsyncMock = (result) => jest.fn(async () => result);

Object.assign(globalThis.expo.modules, {
  ExpoCamera: {
    getCameraPermissionsAsync: createAsyncMock(GRANTED),
    requestCameraPermissionsAsync: createAsyncMock(GRANTED),
  },
  ExpoDocumentPicker: { getDocumentAsync: createAsyncMock({ canceled: true, assets: null }) },
  ExpoHaptics: { impactAsync: createAsyncMock() },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoIntentLauncher: { startActivity: createAsyncMock({ resultCode: 0 }) },
  ExpoNotificationCategoriesModule: { setNotificationCategoryAsync: createAsyncMock() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: createAsyncMock(null),
    setNotificationChannelAsync: createAsyncMock(),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: createAsyncMock(GRANTED),
    requestPermissionsAsync: createAsyncMock(GRANTED),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: createAsyncMock([]),
    dismissNotificationAsync: createAsyncMock(),
    dismissAllNotificationsAsync: createAsyncMock(),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: jest.fn(async (identifier) => identifier),
    getAllScheduledNotificationsAsync: createAsyncMock([]),
    cancelScheduledNotificationAsync: createAsyncMock(),
    cancelAllScheduledNotificationsAsync: createAsyncMock(),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    removeListeners() {},
  },
  ExpoNotificationsHandlerModule: {
    handleNotificationAsync: createAsyncMock(),
    removeListeners() {},
  },
  ExpoSharing: { shareAsync: createAsyncMock() },
  ExpoSplashScreen: { hide: jest.fn(), preventAutoHideAsync: createAsyncMock(true) },
});

for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = { dismiss: createAsyncMock(true) };
}
