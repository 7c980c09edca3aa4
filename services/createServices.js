import AsyncStorage from '@react-native-async-storage/async-storage';

import { backupFiles } from './backupFiles';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { locale } from './locale';
import { createNotifier } from './notifier';
import { photoFiles } from './photoFiles';
import { createSplashScreen } from './splashScreen';
import { systemSettings } from './systemSettings';

/** Returns the services of a phone. docs/architecture.md lists what each one provides. */
export function createServices() {
  return {
    storage: AsyncStorage,
    photoFiles,
    backupFiles,
    camera,
    haptics,
    locale,
    notifier: createNotifier(),
    systemSettings,
    splashScreen: createSplashScreen(),
    DateTimePicker,
  };
}
