const { TestEnvironment } = require('jest-environment-jsdom');

/** Adds TextEncoder, which Hermes has and jsdom lacks. */
module.exports = class JsdomEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.TextEncoder = TextEncoder;
  }
};
