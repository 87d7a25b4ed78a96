import { latestLaunch } from "../createDevice";

const { keychain } = latestLaunch().device;

export const AFTER_FIRST_UNLOCK = "afterFirstUnlock";
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "afterFirstUnlockThisDeviceOnly";

const checked = (key) => {
  if (!/^[\w.-]+$/.test(key ?? "")) throw new Error("Invalid key provided to SecureStore");
  return key;
};

export const getItemAsync = async (key) => keychain.get(checked(key)) ?? null;
export const setItemAsync = async (key, value) => {
  if (typeof value !== "string") throw new Error("Invalid value provided to SecureStore");
  keychain.set(checked(key), value);
};
export const deleteItemAsync = async (key) => void keychain.delete(checked(key));
