import { wantsAnyAlerts } from "@new-homes/domain/alerts/audience";
import { deviceForgotten, inboxRead } from "../../redux/slices/alertsSlice";
import store from "../../redux/store";
import oneAtATime from "../../utils/oneAtATime";
import client from "../api/client";
import { checkForDeletions } from "../session/deletion";
import { asDevice, settleRegistration, thisDevice } from "./registration";
import setReminders from "./reminders/setReminders";
import { showOnce } from "./showAlerts";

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

/**
 * Sets the reminders, shows what is waiting, notes it on the device, and only then acknowledges it.
 * The stream and the background task take turns here. Resolves to the owner's preferences, if there is an owner.
 */
const collectAlerts = oneAtATime(async () => {
  const inbox = await readInboxOrRegister();
  // First, so that a reminder that is running late is called off and its alert rings instead.
  await setReminders(inbox?.upcoming ?? []);
  if (!inbox || thisDevice().isLeaving) return null;
  const { alerts, cursor, preferences } = inbox;
  store.dispatch(inboxRead({ cursor, isListening: wantsAnyAlerts(preferences) }));
  if (alerts.length > 0 && (await showOnce(alerts))) {
    await client.post("/alerts/ack", { cursor }, await asDevice());
  }
  return preferences;
});

export default collectAlerts;
