import { wantsAnyAlerts } from "@new-homes/domain/alerts/audience";
import { toNotices } from "@new-homes/domain/alerts/notices";
import {
  alertsShown,
  alertsSummarised,
  deviceForgotten,
  inboxRead,
} from "../../redux/slices/alertsSlice";
import store, { confirmStored } from "../../redux/store";
import createSignal from "../../utils/createSignal";
import oneAtATime from "../../utils/oneAtATime";
import client from "../api/client";
import { reportError } from "../../utils/crashes/crashReports";
import { checkForDeletions } from "../session/deletion";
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
  if (!thisDevice().isRegistered) return null;
  const { data } = await client.get("/alerts", await asDevice());
  return thisDevice().isLeaving ? null : data;
};

const readInboxOrRegister = async () => {
  await settleRegistration();
  try {
    return await readInbox();
  } catch (error) {
    if (error.code !== "unknown_device") throw error;
    // The server was restored from a backup, the password has changed, or the account is gone.
    await checkForDeletions();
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

/** Resolves to false if there was no way to show them, or their owner has left meanwhile. */
const showOnce = async (alerts) => {
  // The tray is the record if the app died between showing a notice and noting it.
  const inTray = (await tray.listShowing()).flatMap((notice) => notice.alertIds);
  const shown = new Set([...thisDevice().shownIds, ...inTray]);
  const unseen = alerts.filter(({ id }) => !shown.has(id));
  const notices = toNotices(unseen);
  if (notices.length < unseen.length && !thisDevice().isLeaving) {
    // Stored first, so that a tap on the summary always finds them.
    store.dispatch(alertsSummarised({ alerts: unseen, collectedAt: new Date().toISOString() }));
    await confirmStored("alerts").catch((error) => reportError(error, "storing a summary"));
  }
  for (const notice of notices) {
    const isInTray = await putInTray(notice);
    if (thisDevice().isLeaving || (!isInTray && viewers === 0)) return false;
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
