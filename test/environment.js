const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test's `process.env` is a copy, so changing the zone has to happen out here. */
module.exports = class ZonedEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setZone('UTC');
  }
};
