// A phone sends each worklet to its UI thread as text. A browser has no use for that second copy.
const WORKLETS_IN_BROWSER = [
  "react-native-worklets/plugin",
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

// Expo sets itself up as these are imported, so its preset never defers them either.
const SETS_UP_ON_IMPORT = ["expo", "expo-asset", "expo-task-manager"];

module.exports = (api) => {
  const isBrowser = api.caller((caller) => caller?.platform === "web");
  const isLibrary = api.caller((caller) => Boolean(caller?.isNodeModule));
  // NativeWind's JSX follows edits to the stylesheet, which a release build does not need.
  const ownJsx = api.env("production") ? "@new-homes/app/src/styling" : "nativewind";
  const options = {
    jsxImportSource: isLibrary ? "react" : ownJsx,
    // A phone evaluates a module when one of its exports is first used, so a launch pays only for
    // what it shows. Jest restarts the app by forgetting modules, which needs them loaded at once.
    lazyImports: api.env("test") ? false : (name) => !SETS_UP_ON_IMPORT.includes(name),
  };
  return {
    presets: [["babel-preset-expo", options]],
    plugins: isBrowser ? [WORKLETS_IN_BROWSER] : [],
  };
};
