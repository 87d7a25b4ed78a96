/** `launchApp` points `serverUrl` at its server. Tests may change the rest before launching. */
const Constants = {
  expoConfig: {
    scheme: "newhomes",
    extra: { serverUrl: "http://server.invalid", hasMapsKey: { ios: true, android: true } },
  },
};

module.exports = { ...jest.requireActual("expo-constants"), __esModule: true, default: Constants };
