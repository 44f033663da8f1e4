const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // Skia's own mock draws with CanvasKit in place of the native library.
    this.global.CanvasKit = await initializeCanvasKit();
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  /** An app's timers, such as those of the query cache, end with its process. Here they would keep Jest running. */
  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
