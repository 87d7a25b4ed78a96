const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** The preset stubs `fetch`, so Node's is kept for the event stream to reach a real server. */
module.exports = class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
