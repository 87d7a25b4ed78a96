import { wantsAnyAlerts } from "@new-homes/domain/alerts/audience";
import { toNotices } from "@new-homes/domain/alerts/notices";
import { alertsShown, deviceForgotten, inboxRead } from "../../redux/slices/alertsSlice";
import store, { confirmStored } from "../../redux/store";
import createSignal from "../../utils/createSignal";
import oneAtATime from "../../utils/oneAtATime";
import client from "../api/client";
import { reportError } from "../crashReports";
import { asDevice, settleRegistration, thisDevice } from "./registration";
import * as tray from "./tray";

const received = createSignal();
let viewers = 0;

/** While `handler` is subscribed, it counts as a way of showing notices to the buyer. */
export const showInApp = (handler) => {
  const unsubscribe = received.subscribe(handler);
  viewers += 1;
  return () => {
    viewers -= 1;
    unsubscribe();
  };
};

/** Null when this device is nobody's, or became so while it was asking. */
const readInbox = async () => {
  const { ownerId } = thisDevice();
  if (ownerId === null) return null;
  const { data } = await client.get("/alerts", await asDevice());
  return thisDevice().ownerId === ownerId ? data : null;
};

const readInboxOrRegister = async () => {
  await settleRegistration();
  try {
    return await readInbox();
  } catch (error) {
    if (error.code !== "unknown_device") throw error;
    // The server was restored from a backup, or the account is gone.
    store.dispatch(deviceForgotten());
    await settleRegistration();
    return readInbox();
  }
};

const putInTray = async (notice) => {
  if ((await tray.readPermission()) !== "granted") return false;
  try {
    await tray.show(notice);
    return true;
  } catch (error) {
    // Chrome on Android grants the permission and then refuses the notification.
    reportError(error, "showing a notification");
    return false;
  }
};

/** Resolves to false if there was no way to show them, so that they wait on the server. */
const showOnce = async (alerts) => {
  // The tray is the record if the app died between showing a notice and noting it.
  const inTray = (await tray.listShowing()).flatMap((notice) => notice.alertIds);
  const shown = new Set([...thisDevice().shownIds, ...inTray]);
  for (const notice of toNotices(alerts.filter(({ id }) => !shown.has(id)))) {
    const isInTray = await putInTray(notice);
    if (!isInTray && viewers === 0) return false;
    store.dispatch(alertsShown(notice.alertIds));
    received.emit({ ...notice, isInTray });
  }
  store.dispatch(alertsShown(alerts.map(({ id }) => id)));
  await confirmStored("alerts");
  return true;
};

/**
 * Shows what is waiting, notes it on the device, and only then acknowledges it. The stream and
 * the background task take turns here. Resolves to the owner's preferences, if there is an owner.
 */
const collectAlerts = oneAtATime(async () => {
  const inbox = await readInboxOrRegister();
  if (!inbox) return null;
  const { alerts, cursor, preferences } = inbox;
  store.dispatch(inboxRead({ cursor, isListening: wantsAnyAlerts(preferences) }));
  if (alerts.length > 0 && (await showOnce(alerts))) {
    await client.post("/alerts/ack", { cursor }, await asDevice());
  }
  return preferences;
});

export default collectAlerts;
