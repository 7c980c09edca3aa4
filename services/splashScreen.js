import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { logError } from '../utils/logError';

/** Keeps the splash screen visible until `hide` is called. */
export function createSplashScreen() {
  preventAutoHideAsync().catch(logError);
  return { hide };
}
