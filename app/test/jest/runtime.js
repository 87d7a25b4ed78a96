const path = require("node:path");
const Runtime = require("jest-runtime").default;

const LOADED_PER_LAUNCH = ["App.js", "src", "test/device"].map((name) =>
  path.resolve(__dirname, "../..", name),
);

/**
 * Makes `jest.resetModules()` forget the app's own modules and nothing else. That is a true restart
 * of the app, while React, the test library and the fakes stay the ones that the test imported.
 * Jest has no public way to forget some modules only.
 */
module.exports = class AppRuntime extends Runtime {
  resetModules() {
    for (const file of this._moduleRegistry.keys()) {
      if (LOADED_PER_LAUNCH.some((start) => file.startsWith(start))) {
        this._moduleRegistry.delete(file);
      }
    }
  }

  teardown() {
    super.resetModules();
    super.teardown();
  }
};
