import { prepareData } from './prepareData';
import { createBackupFiles } from './services/backupFiles';
import { createCamera } from './services/camera';
import { DateTimePicker } from './services/DateTimePicker';
import { locale } from './services/locale';
import { createNotifier } from './services/notifier';
import { createPhotoFiles } from './services/photoFiles';
import { createStorage } from './services/storage';

async function describeSystemSettings() {
  window.alert('On a phone, this opens the system settings.');
}

export async function createPreviewServices(url) {
  const options = Object.fromEntries(url.searchParams);
  if (options.data) {
    await prepareData(options.data, createStorage(), await createPhotoFiles());
    // A reload must keep what the user has changed since.
    url.searchParams.delete('data');
    window.history.replaceState(null, '', url);
  }

  const isStorageFull = options.storage === 'full';
  return {
    storage: createStorage(options.storage),
    photoFiles: await createPhotoFiles(isStorageFull),
    backupFiles: createBackupFiles(isStorageFull),
    camera: createCamera(options.camera),
    haptics: { playTap() {} },
    locale,
    notifier: createNotifier(options.notifications),
    systemSettings: {
      openAppSettings: describeSystemSettings,
      openExactAlarmSettings: describeSystemSettings,
      hasExactAlarmSetting: () => options.exactAlarm === 'available',
      setAppearance() {},
    },
    splashScreen: { hide() {} },
    DateTimePicker,
  };
}
