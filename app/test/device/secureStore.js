import { latestLaunch } from "../createDevice";

const { keychain } = latestLaunch().device;

export const AFTER_FIRST_UNLOCK = "afterFirstUnlock";
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "afterFirstUnlockThisDeviceOnly";

export const getItemAsync = async (key) => keychain.get(key) ?? null;
export const setItemAsync = async (key, value) => void keychain.set(key, value);
export const deleteItemAsync = async (key) => void keychain.delete(key);
