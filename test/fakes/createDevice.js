import { createFakeBackupFiles } from './fakeBackupFiles';
import { createFakeNotifier, createNotificationCenter } from './fakeNotifier';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { createFakeStorage } from './fakeStorage';

const DEFAULT_CAPTURE = [0xff, 0xd8, 1, 2, 3, 0xff, 0xd9];

/**
 * A phone: the state that outlives the app's process. `startProcess` returns the services of a new
 * process and kills the previous one, whose calls then never settle.
 */
export function createDevice({ platform = 'ios', ...overrides } = {}) {
  let currentProcessId = 0;
  let captureCount = 0;

  const device = {
    platform,
    values: new Map(),
    photos: new Map(),
    captures: new Map(),
    backupCache: new Map(),
    sharedFiles: [],
    fileToPick: null,
    freeSpace: Infinity,
    documentDirectory: 'file:///container-1',
    notifications: createNotificationCenter(),
    locale: {
      languageCodes: ['en'],
      uses24HourClock: false,
      firstWeekday: 1,
      timeZone: 'Europe/Madrid',
    },
    hasCameraPermission: true,
    isCameraAvailable: true,
    hasExactAlarmSetting: false,
    // `{ name, callArguments }` of every intercepted call.
    calls: [],
    // Runs before each intercepted call. It may throw, wait, or kill the process.
    onCall: null,
    ...overrides,

    listCalls: (name) =>
      device.calls.filter((call) => call.name === name).map((call) => call.callArguments),

    /** Makes each call of `name` throw, until `clearFaults`, if `matchesCall(...arguments)`. */
    failCalls(name, matchesCall = () => true) {
      device.onCall = (callName, ...callArguments) => {
        if (callName === name && matchesCall(...callArguments)) throw new Error(`${name} failed.`);
      };
    },

    clearFaults() {
      device.onCall = null;
    },

    /** Puts a new shot in the camera's cache and returns its URI. */
    takePicture(bytes = DEFAULT_CAPTURE) {
      captureCount += 1;
      const uri = `file:///cache/Camera/${captureCount}.jpg`;
      device.captures.set(uri, Uint8Array.from(bytes));
      return uri;
    },

    killProcess() {
      currentProcessId += 1;
    },

    startProcess() {
      device.killProcess();
      const processId = currentProcessId;

      async function interceptCall(name, ...callArguments) {
        if (processId === currentProcessId) {
          device.calls.push({ name, callArguments });
          await device.onCall?.(name, ...callArguments);
        }
        if (processId !== currentProcessId) await new Promise(() => {});
      }

      const createAction =
        (name) =>
        (...callArguments) =>
          interceptCall(name, ...callArguments);
      return {
        storage: createFakeStorage(device, interceptCall),
        photoFiles: createFakePhotoFiles(device, interceptCall),
        backupFiles: createFakeBackupFiles(device, interceptCall),
        notifier: createFakeNotifier(device, interceptCall),
        haptics: { playTap: createAction('haptics.playTap') },
        splashScreen: { hide: createAction('splashScreen.hide') },
        locale: {
          getDeviceLocale: () => ({ ...device.locale }),
          restartRuntime: createAction('locale.restartRuntime'),
        },
        systemSettings: {
          hasExactAlarmSetting: () => device.hasExactAlarmSetting,
          openAppSettings: createAction('systemSettings.openAppSettings'),
          openExactAlarmSettings: createAction('systemSettings.openExactAlarmSettings'),
          setAppearance: createAction('systemSettings.setAppearance'),
        },
      };
    },
  };
  return device;
}
