const { CLAIMED_PATHS } = require("@new-homes/domain/publicLinks");
const { privacyManifest, purposeStrings } = require("./config/applePrivacy");
const { hasFirebase, isHttps, readBuildSettings } = require("./config/buildSettings");
const { pluginsFor } = require("./config/plugins");
const { version } = require("./package.json");
const { colours } = require("./src/constants/theme");

const LINKS = CLAIMED_PATHS.map((path) =>
  path.endsWith("*") ? { pathPrefix: path.slice(0, -1) } : { path },
);

// Libraries and Expo's template ask for these. "Near me" needs no more than a rough position.
const UNUSED_PERMISSIONS = [
  "ACCESS_FINE_LOCATION",
  "CAMERA",
  "RECORD_AUDIO",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
];

module.exports = () => {
  const settings = readBuildSettings();
  const { serverUrl, buildNumber, ios, android } = settings;
  const hasCrashlytics = hasFirebase(settings);
  // The systems hand an app its site's links only over https.
  const host = isHttps(serverUrl) ? new URL(serverUrl).hostname : undefined;
  return {
    name: "New Homes",
    slug: "new-homes",
    scheme: "newhomes",
    version,
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: ios.id,
      appleTeamId: ios.teamId,
      buildNumber,
      userInterfaceStyle: "light",
      supportsTablet: true,
      googleServicesFile: ios.firebaseFile,
      associatedDomains: host && [`applinks:${host}`, `webcredentials:${host}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...purposeStrings },
      privacyManifests: privacyManifest({ hasCrashlytics }),
    },
    android: {
      package: android.id,
      versionCode: Number(buildNumber),
      googleServicesFile: android.firebaseFile,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        backgroundColor: colours.pine,
      },
      // A backup would carry the queue's names and phone numbers to another phone, to be sent again.
      allowBackup: false,
      // For reminders. From Android 14 the buyer must allow it too, which Account offers.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: host && [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: LINKS.map((link) => ({ scheme: "https", host, ...link })),
        },
      ],
    },
    web: { output: "single", favicon: "./assets/favicon.png" },
    extra: {
      serverUrl,
      hasMapsKey: { ios: Boolean(ios.mapsKey), android: Boolean(android.mapsKey) },
      hasCrashlytics,
    },
    plugins: pluginsFor(settings),
  };
};
