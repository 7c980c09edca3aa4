const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Provides `setTimeZone`. A test's own `process.env` is a copy, which Node's clock ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('Europe/Madrid');
  }
};
