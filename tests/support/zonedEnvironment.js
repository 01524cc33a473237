const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. Inside a test, `process.env` is a copy that the clock ignores. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }
};
