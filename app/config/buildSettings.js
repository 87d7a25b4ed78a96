const path = require("node:path");

const readServerUrl = (address) => {
  if (!address) return undefined;
  const url = URL.parse(address);
  if (!url || !/^https?:$/.test(url.protocol) || !/^\/(api\/?)?$/.test(url.pathname)) {
    throw new Error("API_URL must be an address such as https://homes.example.com/api.");
  }
  return url.origin;
};

const file = (name) => (name ? path.resolve(name) : undefined);

/** What a phone build takes from the environment. docs/phones.md describes each setting. */
const readBuildSettings = (env = process.env) => ({
  serverUrl: readServerUrl(env.API_URL),
  buildNumber: env.BUILD_NUMBER || "1",
  ios: {
    id: env.IOS_BUNDLE_ID || "com.example.newhomes",
    mapsKey: env.GOOGLE_MAPS_IOS_KEY || undefined,
    firebaseFile: file(env.FIREBASE_IOS_FILE),
  },
  android: {
    id: env.ANDROID_PACKAGE || "com.example.newhomes",
    mapsKey: env.GOOGLE_MAPS_ANDROID_KEY || undefined,
    firebaseFile: file(env.FIREBASE_ANDROID_FILE),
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
