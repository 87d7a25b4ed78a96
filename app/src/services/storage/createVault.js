import * as SecureStore from "expo-secure-store";

// By default iOS refuses to read the keychain while the phone is locked, which is when background
// tasks start the app. "This device only" keeps a secret out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A place for one secret. */
const createVault = (key) => ({
  read: () => SecureStore.getItemAsync(key, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(key, secret, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(key, OPTIONS),
  // Only a browser has other tabs.
  onErasedElsewhere: () => {},
});

export default createVault;
