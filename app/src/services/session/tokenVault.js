import * as SecureStore from "expo-secure-store";

const KEY = "session-token.v1";
// By default iOS refuses to read the keychain while the phone is locked, which is when background
// tasks start the app. "This device only" keeps the token out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

export default tokenVault;
