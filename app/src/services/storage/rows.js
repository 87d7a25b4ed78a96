import AsyncStorage from "@react-native-async-storage/async-storage";
import { reportError } from "../../utils/crashes/crashReports";

const readRow = async (key) => {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch (error) {
    reportError(error, "reading the cache");
    return null;
  }
};

/**
 * The cached rows whose keys start with `prefix`, as a Map from the rest of the key. They are read
 * one by one, because on Android one unreadable row fails a whole `multiGet`. Such a row is null.
 */
export const readRows = async (prefix) => {
  const keys = await AsyncStorage.getAllKeys().catch((error) => {
    reportError(error, "listing the cache");
    return [];
  });
  const read = async (key) => [key.slice(prefix.length), await readRow(key)];
  return new Map(await Promise.all(keys.filter((key) => key.startsWith(prefix)).map(read)));
};

/** Android's limits count UTF-8 bytes. This takes the worst case for each character past ASCII. */
export const sizeOf = (text) => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);
