import {
  deviceRegistered,
  deviceUnregistered,
  selectAlertDevice,
} from "../../redux/slices/alertsSlice";
import store from "../../redux/store";
import client from "../api/client";
import { signedInId } from "../session/session";
import { getPushToken } from "./pushToken";
import { dismissAll } from "./tray";

export const thisDevice = () => selectAlertDevice(store.getState());

/** Request options for the routes that take the push token, and need nobody signed in. */
export const asDevice = async () => ({
  signedInAs: null,
  headers: { "X-Push-Token": await getPushToken() },
});

export const emptyTrayIfLeft = async () => {
  if (thisDevice().isLeaving) await dismissAll();
};

const unregister = async () => {
  await emptyTrayIfLeft();
  await client.delete("/alerts/device", await asDevice());
  store.dispatch(deviceUnregistered());
};

const register = async (userId) => {
  const device = { pushToken: await getPushToken(), lastCursor: thisDevice().cursor };
  await client.put("/alerts/device", device, { signedInAs: userId });
  if (signedInId() === userId && !thisDevice().isLeaving) store.dispatch(deviceRegistered());
};

/**
 * Tells the server of a sign-out or a sign-in. A device registers even while alerts are off, so
 * that it misses none when they are turned on from another.
 */
export const settleRegistration = async () => {
  if (thisDevice().isLeaving) await unregister();
  const userId = signedInId();
  if (userId && !thisDevice().isRegistered) await register(userId);
};
