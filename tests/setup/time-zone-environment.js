const { TestEnvironment } = require("jest-environment-node");

const ORIGINAL_TIME_ZONE = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds the global `setTimeZone`. A test's own `process.env` is a copy, which Node's Date ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = ORIGINAL_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
  }
};
