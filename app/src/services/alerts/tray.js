// The system's notifications. The browser has a twin.
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { permissionAsked, selectAlertDevice } from "../../redux/slices/alertsSlice";
import store from "../../redux/store";
import { withPermissionDialog } from "../permissionDialog";

const CHANNEL = "alerts";
const IS_ANDROID = Platform.OS === "android";

const noticeOf = (notification) => notification.request.content.data?.notice;

// Without a handler, a notification is dropped while the app is in front. There the app's own
// banner catches the eye, so an alert goes quietly into the list. A reminder has no such banner.
Notifications.setNotificationHandler({
  handleNotification: async (notification) => {
    const isReminder = Boolean(noticeOf(notification)?.isReminder);
    return {
      shouldShowList: true,
      shouldShowBanner: isReminder,
      shouldPlaySound: isReminder,
      shouldSetBadge: false,
    };
  },
});

const openChannel = async () =>
  IS_ANDROID &&
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "New developments, offers and saved plots",
    importance: Notifications.AndroidImportance.HIGH,
  });

const isChannelBlocked = async () =>
  IS_ANDROID &&
  (await Notifications.getNotificationChannelAsync(CHANNEL))?.importance ===
    Notifications.AndroidImportance.NONE;

/** "granted", "denied" or "unasked". It never asks. */
export const readPermission = async () => {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return (await isChannelBlocked()) ? "denied" : "granted";
  // Android 13 gives the same answer before the question as after a first refusal.
  const wasRefused = IS_ANDROID && selectAlertDevice(store.getState()).hasAskedPermission;
  return canAskAgain && !wasRefused ? "unasked" : "denied";
};

export const askPermission = async () => {
  // Android may not show the question until there is a channel.
  await openChannel();
  await withPermissionDialog(Notifications.requestPermissionsAsync);
  store.dispatch(permissionAsked());
  return readPermission();
};

export const openSettings = async () => Linking.openSettings();

/** iOS keeps a notification's data as a property list, which has no null. */
const withoutNulls = (data) =>
  JSON.parse(JSON.stringify(data, (_key, value) => value ?? undefined));

// The library silences Android's channel for a notification with no sound. iOS also needs to be
// told not to light the screen.
const SILENT = { sound: false, interruptionLevel: "passive" };

const request = async (notice, { isSilent, when }) => {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: notice.id,
    content: {
      title: notice.title,
      body: notice.body,
      ...(isSilent ? SILENT : { sound: true }),
      data: withoutNulls({ notice }),
    },
    trigger: { channelId: CHANNEL, ...when },
  });
};

/** It replaces whatever is on show under the notice's id. */
export const show = (notice, { isSilent = false } = {}) => request(notice, { isSilent });

/** iOS keeps 64 requests, and an alert needs room for its own. */
export const MOST_SCHEDULED = 60;

/** The system shows it at `at`, without the app. It replaces one that is waiting under that id. */
export const schedule = (notice, at) =>
  request(notice, { when: { type: "date", date: Date.parse(at) } });

export const listScheduledIds = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

export const unschedule = (id) => Notifications.cancelScheduledNotificationAsync(id);

/** From Android 14 exact alarms start off. The library cannot say whether they have been allowed. */
export const HAS_EXACT_ALARM_SETTING = IS_ANDROID && Platform.Version >= 34;

export const openExactAlarmSetting = async () =>
  Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");

export const listShowing = async () =>
  (await Notifications.getPresentedNotificationsAsync()).map(noticeOf).filter(Boolean);

export const dismiss = (notice) => Notifications.dismissNotificationAsync(notice.id);

/** Removes what is waiting as well as what is on show. */
export const dismissAll = async () => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
};

/** Calls `handler(notice)` once for each tap, including the one that launched the app. */
export const onTap = (handler) => {
  let lastTap;
  const take = (response) => {
    const notice = response && noticeOf(response.notification);
    if (!notice) return;
    // Left there, the tap would be found again by the next listener.
    Notifications.clearLastNotificationResponse();
    // A launching tap can arrive both ways. An alert has its reminder's id, but its own date.
    const tap = `${notice.id} ${response.notification.date}`;
    if (tap !== lastTap) handler(notice);
    lastTap = tap;
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};
