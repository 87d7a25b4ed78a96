import {
  deviceForgotten,
  deviceRegistered,
  selectAlertDevice,
} from "../../redux/slices/alertsSlice";
import { selectUser } from "../../redux/slices/sessionSlice";
import store from "../../redux/store";
import client from "../api/client";
import queryClient from "../api/queryClient";
import { preferencesQuery } from "./preferences";
import { getPushToken } from "./pushToken";
import { dismissAll } from "./tray";

export const thisDevice = () => selectAlertDevice(store.getState());

const signedInId = () => selectUser(store.getState())?.id;

/** Request options for the routes that take the push token, and need nobody signed in. */
export const asDevice = async () => ({
  signedInAs: null,
  headers: { "X-Push-Token": await getPushToken() },
});

const unregister = async () => {
  await dismissAll();
  await client.delete("/alerts/device", await asDevice());
  if (thisDevice().isLeaving) store.dispatch(deviceForgotten());
};

const register = async (userId) => {
  // So that Account can show the choices without a signal.
  await queryClient.prefetchQuery(preferencesQuery(userId));
  const device = { pushToken: await getPushToken(), lastCursor: thisDevice().cursor };
  await client.put("/alerts/device", device, { signedInAs: userId });
  if (signedInId() === userId) store.dispatch(deviceRegistered(userId));
};

/**
 * Tells the server of a sign-out or a sign-in. A device registers even while alerts are off, so
 * that it misses none when they are turned on from another.
 */
export const settleRegistration = async () => {
  if (thisDevice().isLeaving) await unregister();
  const userId = signedInId();
  if (userId && thisDevice().ownerId !== userId) await register(userId);
};
