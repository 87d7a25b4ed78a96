const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "@gorhom",
  "nativewind",
  "immer",
  "@reduxjs",
  "react-redux",
];

const SCRIPTS = "\\.[jt]sx?$";

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = transform[SCRIPTS];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testEnvironment: "<rootDir>/test/jest/environment.js",
    runtime: "<rootDir>/test/jest/runtime.js",
    setupFilesAfterEnv: ["<rootDir>/test/jest/setup.js"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      [SCRIPTS]: [
        transformer,
        { ...options, plugins: [require.resolve("./test/jest/importToRequire")] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/jest/emptyModule.js",
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts",
      // Its React Native build would "succeed" with no data, because the preset stubs the network.
      "^axios$": require.resolve("axios"),
      "^@react-native-async-storage/async-storage$": "<rootDir>/test/device/asyncStorage.js",
      "^@react-native-community/netinfo$": "<rootDir>/test/device/netInfo.js",
      "^expo-file-system$": "<rootDir>/test/device/fileSystem.js",
      "^expo-secure-store$": "<rootDir>/test/device/secureStore.js",
    },
  };
};

module.exports = {
  projects: ["ios", "android"].map(project),
  // The first test of a cold run waits for the whole app to be compiled.
  testTimeout: 240_000,
};
