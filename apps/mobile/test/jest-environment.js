const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;

    // jest-expo replaces fetch with a function that sends nothing, and its module resolution cannot
    // load the server. A test that needs a real server gets both from Node, outside the sandbox.
    const { tsImport } = await import('tsx/esm/api');
    this.global.nodeRuntime = {
      fetch,
      importModule: (pathFromRoot) => tsImport(`../../../${pathFromRoot}`, __filename),
    };
  }
};
