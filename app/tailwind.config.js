const defaultTheme = require("tailwindcss/defaultTheme");
const { colours, PAGE_WIDTH } = require("./src/constants/theme");

const rem = (points) => `${points / 16}rem`;
const type = (size, lineHeight) => [rem(size), rem(lineHeight)];

// In points, so that a browser's larger text leaves the gaps alone, as a phone's does.
const spacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing)
    .filter(Number)
    .map((step) => [step, `${step * 4}px`]),
);

module.exports = {
  content: ["./App.js", "./src/**/*.js"],
  // A value of the fontVariant style, which would be taken for a class that phones cannot draw.
  blocklist: ["tabular-nums"],
  presets: [require("nativewind/preset")],
  // The app is always light; with the default, NativeWind refuses Expo's attempt to say so.
  darkMode: "class",
  // Otherwise a browser sets 50 variables on every element each time it restyles one.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    extend: {
      colors: colours,
      spacing,
      fontFamily: {
        inter:
          process.env.NATIVEWIND_OS === "web" ? ["Inter", "system-ui", "sans-serif"] : ["Inter"],
      },
      fontSize: {
        title: type(25, 31),
        heading: type(18, 24),
        strong: type(16, 22),
        body: type(15, 22),
        label: type(14, 20),
        caption: type(13, 18),
        tag: type(12, 16),
      },
      // On phones NativeWind has a width of this name, which would outline every divided row.
      borderWidth: { hairline: undefined },
      borderRadius: { picture: "24px", sheet: "30px" },
      maxWidth: { page: `${PAGE_WIDTH}px` },
    },
  },
};
