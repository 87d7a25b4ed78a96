// A phone sends each worklet to its UI thread as text. A browser has no use for that second copy.
const WORKLETS_IN_BROWSER = [
  "react-native-worklets/plugin",
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

module.exports = (api) => ({
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  plugins: api.caller((caller) => caller?.platform === "web") ? [WORKLETS_IN_BROWSER] : [],
});
