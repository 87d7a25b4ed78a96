const path = require("node:path");
const { parseEnvFiles } = require("@expo/env");

const APP_FOLDER = path.dirname(__dirname);

// Xcode, CocoaPods and Gradle each ask for the settings again, often without the shell's variables.
const fileAndEnvironment = () => ({
  ...parseEnvFiles([path.join(APP_FOLDER, ".env")]).env,
  ...process.env,
});

const readServerUrl = (address) => {
  if (!address) return undefined;
  const url = URL.parse(address);
  if (!url || !/^https?:$/.test(url.protocol) || !/^\/(api\/?)?$/.test(url.pathname)) {
    throw new Error("API_URL must be an address such as https://homes.example.com/api.");
  }
  return url.origin;
};

const readBuildNumber = (text) => {
  if (!/^[1-9]\d*$/.test(text)) throw new Error("BUILD_NUMBER must be a whole number above 0.");
  return text;
};

const file = (name) => (name ? path.resolve(APP_FOLDER, name) : undefined);

/** Null until all that signing needs has been given. */
const readKeystore = (env) => {
  const keystore = {
    file: file(env.ANDROID_KEYSTORE_FILE),
    password: env.ANDROID_KEYSTORE_PASSWORD,
    keyAlias: env.ANDROID_KEY_ALIAS,
    keyPassword: env.ANDROID_KEY_PASSWORD || env.ANDROID_KEYSTORE_PASSWORD,
  };
  return Object.values(keystore).every(Boolean) ? keystore : null;
};

/** What a phone build takes from app/.env and the environment. docs/phones.md describes each. */
const readBuildSettings = (env = fileAndEnvironment()) => ({
  serverUrl: readServerUrl(env.API_URL),
  buildNumber: readBuildNumber(env.BUILD_NUMBER || "1"),
  ios: {
    id: env.IOS_BUNDLE_ID || "com.example.newhomes",
    teamId: env.IOS_TEAM_ID || undefined,
    mapsKey: env.GOOGLE_MAPS_IOS_KEY || undefined,
    firebaseFile: file(env.FIREBASE_IOS_FILE),
  },
  android: {
    id: env.ANDROID_PACKAGE || "com.example.newhomes",
    mapsKey: env.GOOGLE_MAPS_ANDROID_KEY || undefined,
    firebaseFile: file(env.FIREBASE_ANDROID_FILE),
    keystore: readKeystore(env),
  },
});

/** Firebase's config plugins work on both projects at once, and fail without either file. */
const hasFirebase = ({ ios, android }) => {
  if (Boolean(ios.firebaseFile) !== Boolean(android.firebaseFile)) {
    throw new Error("Set both FIREBASE_IOS_FILE and FIREBASE_ANDROID_FILE, or neither.");
  }
  return Boolean(ios.firebaseFile);
};

const isHttps = (url) => Boolean(url?.startsWith("https://"));

module.exports = { readBuildSettings, hasFirebase, isHttps };
