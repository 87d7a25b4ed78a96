const { withEntitlementsPlist } = require("expo/config-plugins");
const { colours } = require("../src/constants/theme");
const { hasFirebase } = require("./buildSettings");

const fonts = Object.entries({ 400: "Regular", 500: "Medium", 600: "SemiBold", 700: "Bold" }).map(
  ([weight, name]) => ({
    weight: Number(weight),
    path: require.resolve(`@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`),
  }),
);

/** expo-notifications asks for Apple's push service, which we do not use. */
const withoutApplePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

const FIREBASE = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

// A permission set to false is left out of the build.
const pluginsFor = (settings) => [
  // Expo applies these changes last to first.
  withoutApplePush,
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
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Your position is used to show the developments near you. It never leaves this device.",
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    "expo-image-picker",
    {
      photosPermission: "Sales editors choose the pictures and videos that a development shows.",
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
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
