// The system's notifications. The browser has a twin.
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { permissionAsked, selectAlertDevice } from "../../redux/slices/alertsSlice";
import store from "../../redux/store";
import { withPermissionDialog } from "../permissionDialog";

const CHANNEL = "alerts";
const IS_ANDROID = Platform.OS === "android";

// Without a handler, a notification is dropped while the app is in front. There the app's own
// banner catches the eye, so this one goes quietly into the list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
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

/** Showing the same notice again replaces it. */
export const show = async (notice) => {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: notice.id,
    content: {
      title: notice.title,
      body: notice.body,
      sound: true,
      data: withoutNulls({ notice }),
    },
    trigger: { channelId: CHANNEL },
  });
};

const noticeOf = (notification) => notification.request.content.data?.notice;

export const listShowing = async () =>
  (await Notifications.getPresentedNotificationsAsync()).map(noticeOf).filter(Boolean);

export const dismiss = (notice) => Notifications.dismissNotificationAsync(notice.id);

export const dismissAll = () => Notifications.dismissAllNotificationsAsync();

/** Calls `handler(notice)` once for each tap, including the one that launched the app. */
export const onTap = (handler) => {
  let lastId;
  const take = (response) => {
    const notice = response && noticeOf(response.notification);
    if (!notice) return;
    // Left there, the tap would be found again by the next listener.
    Notifications.clearLastNotificationResponse();
    // A launching tap can arrive both ways.
    if (notice.id !== lastId) handler(notice);
    lastId = notice.id;
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};
