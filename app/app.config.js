const inter = (weight, name) => ({
  weight,
  path: require.resolve(`@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`),
});
const fonts = [
  inter(400, "Regular"),
  inter(500, "Medium"),
  inter(600, "SemiBold"),
  inter(700, "Bold"),
];

module.exports = {
  name: "New Homes",
  slug: "new-homes",
  scheme: "newhomes",
  version: require("./package.json").version,
  userInterfaceStyle: "light",
  web: { output: "single", lang: "en-GB" },
  extra: {
    serverUrl: process.env.API_ORIGIN ?? "http://localhost:3000",
    hasMapsKey: { ios: false, android: false },
  },
  plugins: [
    [
      "expo-font",
      {
        ios: { fonts: fonts.map((font) => font.path) },
        android: { fonts: [{ fontFamily: "Inter", fontDefinitions: fonts }] },
      },
    ],
  ],
};
