import { execFileSync } from "node:child_process";
import path from "node:path";
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";

/** The CSS that Tailwind makes for a platform, from the files that a phone runs. */
export const compileCss = (platform) =>
  execFileSync(
    process.execPath,
    [
      require.resolve("tailwindcss/lib/cli"),
      ...["--input", "global.css", "--no-autoprefixer"],
      ...["--content", "App.js,src/**/*.js,!src/**/*.web.js,!src/**/*.test.js"],
    ],
    {
      cwd: path.resolve(__dirname, ".."),
      env: { ...process.env, NATIVEWIND_OS: platform },
      encoding: "utf8",
      stdio: "pipe",
    },
  );

export const toNativeStyles = (css) =>
  cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });

/** NativeWind is idle under Jest. This makes it turn classes into styles, as it does on a phone. */
export const applyStylesheet = (css) => {
  require("react-native-css-interop/dist/runtime/components");
  require("react-native-css-interop/dist/runtime/native/styles").injectData(toNativeStyles(css));
};
