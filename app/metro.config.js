const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

module.exports = withNativeWind(config, {
  input: "./global.css",
  // The default of 14 would make every size on a phone smaller than in the browser.
  inlineRem: 16,
  // Otherwise NativeWind writes type declarations and a tsconfig into the project.
  disableTypeScriptGeneration: true,
});
