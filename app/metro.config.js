const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { isHttps, readBuildSettings } = require("./config/buildSettings");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

// Every release bundle passes here, whether Xcode, Gradle or `expo export` asked for it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  if (!options.dev && options.platform !== "web" && !isHttps(readBuildSettings().serverUrl)) {
    throw new Error("A release build needs API_URL to be an https address.");
  }
  return getTransformOptions(entries, options, ...rest);
};

module.exports = withNativeWind(config, {
  input: "./global.css",
  // The default of 14 would make every size on a phone smaller than in the browser.
  inlineRem: 16,
  // Otherwise NativeWind writes type declarations and a tsconfig into the project.
  disableTypeScriptGeneration: true,
});
