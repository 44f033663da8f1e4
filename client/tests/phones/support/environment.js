const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Skia's own mock draws with CanvasKit in place of the native library.
    this.global.CanvasKit = await initializeCanvasKit();
    // An app's timers, such as those of the query cache, end with its process. They must not keep Jest running.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
    this.global.setInterval = (...args) => setInterval(...args).unref();
  }
};
