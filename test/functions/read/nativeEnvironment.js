const { TestEnvironment } = require("jest-environment-node");

/** onnxruntime checks its native outputs with `instanceof`, which fails across Jest's realms. */
module.exports = class NativeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.Float32Array = Float32Array;
  }
};
