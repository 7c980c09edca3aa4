import { Platform } from 'react-native';

/** The mocks of setUpNativeModules.js, by native module name. */
export const nativeModules = globalThis.expo.modules;

/** Calls `defineTests` only under the Jest preset of `platform`. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
