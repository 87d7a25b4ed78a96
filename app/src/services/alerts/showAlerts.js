import { toNotices } from "@new-homes/domain/alerts/notices";
import { alertsCollected, alertsShown } from "../../redux/slices/alertsSlice";
import store, { confirmStored } from "../../redux/store";
import createSignal from "../../utils/createSignal";
import { reportError } from "../../utils/crashes/crashReports";
import { thisDevice } from "./registration";
import * as tray from "./tray";

const received = createSignal();
let viewers = 0;
let followedId = null;

/** While `handler` is subscribed, it counts as a way of showing notices to the buyer. */
export const showInApp = (handler) => {
  const unsubscribe = received.subscribe(handler);
  viewers += 1;
  return () => {
    viewers -= 1;
    unsubscribe();
  };
};

/** A tapped reminder opens its homes by itself, so an open app need not show the alert with that id. */
export const setFollowedId = (id) => {
  followedId = id;
};

const isFollowed = ({ id }) => viewers > 0 && id === followedId;

const putInTray = async (notice, options) => {
  if ((await tray.readPermission()) !== "granted") return false;
  try {
    await tray.show(notice, options);
    return true;
  } catch (error) {
    // Chrome on Android grants the permission and then refuses the notification.
    reportError(error, "showing a notification");
    return false;
  }
};

/** Stored before anything shows, so that a tap on a summary always finds them. */
const listAsRecent = async (alerts) => {
  if (alerts.length === 0 || thisDevice().isLeaving) return;
  store.dispatch(alertsCollected({ alerts, collectedAt: new Date().toISOString() }));
  await confirmStored("alerts").catch((error) => reportError(error, "storing recent alerts"));
};

/** New words go wherever the old ones still show. One that was swiped away stays away. */
const reword = async (alert, showing) => {
  const [notice] = toNotices([alert]);
  const isShowing = showing.some(({ id }) => id === notice.id);
  const isInTray = isShowing && (await putInTray(notice, { isSilent: true }));
  received.emit({ ...notice, isInTray, isRewording: true });
};

/** Resolves to false if there was no way to show them, or their owner has left meanwhile. */
export const showOnce = async (alerts) => {
  // The tray is the record if the app died between showing a notice and noting it.
  const showing = await tray.listShowing();
  const shown = new Set([...thisDevice().shownIds, ...showing.flatMap(({ alertIds }) => alertIds)]);
  const reminded = new Set([...thisDevice().remindedIds, ...showing.map(({ id }) => id)]);
  const unseen = alerts.filter(({ id }) => !shown.has(id));
  const updates = alerts.filter(({ id, isUpdate }) => isUpdate && shown.has(id));
  await listAsRecent([...updates, ...unseen]);

  // One whose reminder has rung takes that reminder's place, so it joins no summary.
  const notices = [
    ...unseen.filter(({ id }) => reminded.has(id)).flatMap((alert) => toNotices([alert])),
    ...toNotices(unseen.filter(({ id }) => !reminded.has(id))),
  ];
  for (const notice of notices.filter((each) => !isFollowed(each))) {
    const isInTray = await putInTray(notice, { isSilent: reminded.has(notice.id) });
    if (thisDevice().isLeaving || (!isInTray && viewers === 0)) return false;
    store.dispatch(alertsShown(notice.alertIds));
    received.emit({ ...notice, isInTray });
  }
  for (const alert of updates) await reword(alert, showing);
  if (thisDevice().isLeaving) return false;
  store.dispatch(alertsShown(alerts.map(({ id }) => id)));
  await confirmStored("alerts");
  return true;
};
