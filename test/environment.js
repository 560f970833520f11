const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds a `setTimeZone` global. A test cannot set TZ itself: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
