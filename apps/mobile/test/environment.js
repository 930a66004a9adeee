const { testEnvironment } = require('jest-expo/ios/jest-preset');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const ReactNativeEnvironment = require(testEnvironment);
let canvasKit;

/** Skia's Jest mock draws with CanvasKit. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= await initializeCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
