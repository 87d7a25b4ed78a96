import { toReminder } from "@new-homes/domain/alerts/reminders";
import { remindersChanged } from "../../../redux/slices/alertsSlice";
import store, { confirmStored } from "../../../redux/store";
import { reportError } from "../../../utils/crashes/crashReports";
import { thisDevice } from "../registration";
import * as tray from "../tray";

// iOS rounds a time down to the second, and refuses one that has passed.
const LEAST_NOTICE_MS = 1500;

const isAhead = ({ at }) => Date.parse(at) - Date.now() > LEAST_NOTICE_MS;

const replaceReminders = async (upcoming) => {
  const soonest = upcoming.slice(0, tray.MOST_SCHEDULED);
  const waitingIds = await tray.listScheduledIds();
  const cancelledIds = waitingIds.filter((id) => !soonest.some((entry) => entry.id === id));
  for (const id of cancelledIds) await tray.unschedule(id);

  const setIds = [];
  const mayRing = soonest.length > 0 && (await tray.readPermission()) === "granted";
  // Even one that is waiting is set again. Android goes on listing the alarms that a force-stop
  // has dropped, and makes an alarm exact only if that was allowed when it was set.
  for (const entry of mayRing ? soonest : []) {
    if (!isAhead(entry)) continue;
    await tray.schedule(toReminder(entry), entry.at);
    setIds.push(entry.id);
  }

  if (thisDevice().isLeaving) return tray.dismissAll();
  if (setIds.length + cancelledIds.length === 0) return;
  store.dispatch(remindersChanged({ setIds, cancelledIds }));
  await confirmStored("alerts");
};

/**
 * Leaves the system with a reminder for each of the server's `upcoming` releases, and no other.
 * It never rejects, since a fault here must not hold back an alert.
 */
const setReminders = (upcoming) =>
  replaceReminders(upcoming).catch((error) => reportError(error, "setting reminders"));

export default setReminders;
