const { hasFirebase, readBuildSettings } = require("./config/buildSettings");

const UNLINKED = { platforms: { ios: null, android: null } };

// Firebase's native code stops an app that has no service files, so it is linked only with them.
module.exports = {
  dependencies: hasFirebase(readBuildSettings())
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};
