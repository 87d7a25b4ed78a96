// Config plugins for what no library's plugin changes in Expo's project template.
const {
  AndroidConfig,
  withAndroidStyles,
  withAppBuildGradle,
  withAppDelegate,
  withEntitlementsPlist,
} = require("expo/config-plugins");

/** Makes a change to a source file once, and stops the build if the template has moved on. */
const replacing = (pattern, replacement, sign) => (mod) => {
  const { contents, path } = mod.modResults;
  if (contents.includes(sign)) return mod;
  if (!pattern.test(contents)) throw new Error(`Could not find where ${sign} belongs in ${path}.`);
  mod.modResults.contents = contents.replace(pattern, replacement);
  return mod;
};

// A development build is left alone, because its launcher decides which bundle to load.
const START_WITHOUT_SCENE = `
#if !DEBUG
    // A launch for the background task connects no scene, so nothing else would run JavaScript.
    // A scene that connects later uses the same runtime.
    DispatchQueue.main.async {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif
`;

const withBackgroundLaunch = (config) =>
  withAppDelegate(
    config,
    replacing(/reactNativeFactory = factory\n/, `$&${START_WITHOUT_SCENE}`, "initializeReactHost"),
  );

/** expo-notifications asks for Apple's push service, which we do not use. */
const withoutApplePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

const SIGNING_SCRIPT = "../../config/releaseSigning.gradle";
const DEBUG_KEY_THEN_REST =
  /(?<=release \{\n)(?: *\/\/.*\n)* *signingConfig signingConfigs\.debug\n([^]*)/;

const withReleaseSigning = (config) =>
  withAppBuildGradle(
    config,
    replacing(DEBUG_KEY_THEN_REST, `$1\napply from: "${SIGNING_SCRIPT}"\n`, SIGNING_SCRIPT),
  );

/** The app is always light. The template's theme would darken its window and dialogs at night. */
const withLightAndroidTheme = (config) =>
  withAndroidStyles(config, (mod) => {
    const { Styles } = AndroidConfig;
    const theme = Styles.getStyleParent(mod.modResults, Styles.getAppThemeGroup());
    theme.$.parent = "Theme.AppCompat.Light.NoActionBar";
    return mod;
  });

module.exports = {
  templateChanges: [
    withBackgroundLaunch,
    withoutApplePush,
    withReleaseSigning,
    withLightAndroidTheme,
  ],
};
