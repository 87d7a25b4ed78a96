import Constants from "expo-constants";

/** Loaded on first use, and only in a build that links Firebase: importing it elsewhere throws. */
const load = () => {
  if (!Constants.expoConfig.extra.hasCrashlytics) return null;
  const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  return (error, name) => recordError(crashlytics, error, name);
};

/** Crashlytics hears of uncaught errors from here on. */
export const startCrashlytics = async () => void load();

export const sendToCrashlytics = async (error, name) => load()?.(error, name);
