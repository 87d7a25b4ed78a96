const { colours } = require("../src/constants/theme");
const { hasFirebase } = require("./buildSettings");
const { templateChanges } = require("./templateChanges");

const fonts = Object.entries({ 400: "Regular", 500: "Medium", 600: "SemiBold", 700: "Bold" }).map(
  ([weight, name]) => ({
    weight: Number(weight),
    path: require.resolve(`@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`),
  }),
);

const FIREBASE = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];

const buildProperties = (settings) => ({
  ios: {
    // An app built with the iOS 27 SDK is stopped at launch without it.
    enableSceneSupport: true,
    ...(hasFirebase(settings) && { useFrameworks: "dynamic" }),
  },
});

const pluginsFor = (settings) => [
  // Expo applies these changes last to first.
  ...templateChanges,
  ["expo-build-properties", buildProperties(settings)],
  [
    "expo-font",
    {
      ios: { fonts: fonts.map((font) => font.path) },
      android: { fonts: [{ fontFamily: "Inter", fontDefinitions: fonts }] },
    },
  ],
  [
    "expo-splash-screen",
    { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: colours.paper },
  ],
  // Set to false, a purpose string is left out. This one is for systems older than iOS 11.
  ["expo-location", { locationAlwaysPermission: false }],
  "expo-image-picker",
  "expo-secure-store",
  ["expo-notifications", { icon: "./assets/notification-icon.png", color: colours.pine }],
  "expo-background-task",
  [
    "react-native-maps",
    {
      iosGoogleMapsApiKey: settings.ios.mapsKey,
      androidGoogleMapsApiKey: settings.android.mapsKey,
    },
  ],
  ...(hasFirebase(settings) ? FIREBASE : []),
];

module.exports = { pluginsFor };
