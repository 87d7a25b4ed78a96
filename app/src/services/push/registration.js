import { wantsAnyAlerts } from "@new-homes/domain/alerts/audience";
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

const registerIfWanted = async (userId) => {
  if (!wantsAnyAlerts(await queryClient.fetchQuery(preferencesQuery(userId)))) return;
  const device = { pushToken: await getPushToken(), lastCursor: thisDevice().cursor };
  await client.put("/alerts/device", device, { signedInAs: userId });
  if (signedInId() === userId) store.dispatch(deviceRegistered(userId));
};

/** Tells the server of a sign-out, and joins the alerts of a buyer who has them on elsewhere. */
export const settleRegistration = async () => {
  if (thisDevice().isLeaving) await unregister();
  const userId = signedInId();
  if (userId && thisDevice().ownerId !== userId) await registerIfWanted(userId);
};
