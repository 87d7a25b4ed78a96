import * as Location from "expo-location";
import { withPermissionDialog } from "./permissionDialog";

// A browser answers the permission request only once it also has a position, which may be never.
const PERMISSION_TIMEOUT_MS = 45_000;
const POSITION_TIMEOUT_MS = 10_000;

const within = (ms, promise) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("No position arrived in time")), ms);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });

// On Android even a request with nothing to ask can pause the app.
const obtainPermission = async () => {
  const held = await Location.getForegroundPermissionsAsync();
  if (held.status === "granted") return held;
  return withPermissionDialog(Location.requestForegroundPermissionsAsync);
};

/**
 * Asks for permission if need be. Gives `{position}`, or a `{problem}` of "denied", "off" or
 * "unavailable". The position is for the map alone: nothing stores or sends it.
 */
export const findMyPosition = async () => {
  try {
    if (!(await Location.hasServicesEnabledAsync())) return { problem: "off" };
    const { status } = await within(PERMISSION_TIMEOUT_MS, obtainPermission());
    if (status !== "granted") return { problem: "denied" };
    const fix = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
      // Read in a browser only, where any old position would otherwise do.
      maximumAge: 60_000,
    });
    const { coords } = await within(POSITION_TIMEOUT_MS, fix);
    return { position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: "unavailable" };
  }
};
