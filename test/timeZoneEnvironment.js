const { TestEnvironment } = require('jest-environment-node');

const ORIGINAL_TIME_ZONE = process.env.TZ;

/** Provides `setTimeZone`. A test's own `process.env` is a copy, which Date does not read. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (ORIGINAL_TIME_ZONE === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = ORIGINAL_TIME_ZONE;
    }
    await super.teardown();
  }
};
