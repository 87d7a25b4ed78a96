// Follows the library's source for each system. `notificationCentre(device)` is the test's side.
import { AppState, Platform } from "react-native";
import { latestLaunch } from "../createDevice";

const IS_ANDROID = Platform.OS === "android";

export const AndroidImportance = { NONE: 2, HIGH: 6 };

const centres = new WeakMap();

const createCentre = () => {
  const centre = {
    /** "undetermined", "granted" or "denied", and what the buyer will `answer` when asked. */
    permission: "undetermined",
    answer: "granted",
    timesAsked: 0,
    channels: new Map(),
    /** What is in the list now, and the content of everything that was ever put there. */
    tray: new Map(),
    delivered: [],
    /** What is set for later, by id. Nothing here rings: phone/ passes the time. */
    scheduled: new Map(),
    /** Runs just after a notification appears, which is when a test may kill the app. */
    afterShowing: () => {},
    listeners: new Set(),
    lastResponse: null,
    tap: (title) => {
      const notification = [...centre.tray.values()].find((n) => n.request.content.title === title);
      centre.tray.delete(notification.request.identifier);
      centre.lastResponse = { notification };
      centre.listeners.forEach((listener) => listener({ notification }));
    },
  };
  return centre;
};

export const notificationCentre = (device = latestLaunch().device) => {
  if (!centres.has(device)) centres.set(device, createCentre());
  return centres.get(device);
};

let handler = null;
export const setNotificationHandler = (next) => (handler = next);

export const getPermissionsAsync = async () => {
  const { permission, timesAsked } = notificationCentre();
  const granted = permission === "granted";
  // Android 13 says "denied" before it has asked, and will ask twice.
  if (IS_ANDROID)
    return { status: granted ? "granted" : "denied", granted, canAskAgain: timesAsked < 2 };
  return { status: permission, granted, canAskAgain: permission !== "denied" };
};

export const requestPermissionsAsync = jest.fn(async () => {
  const centre = notificationCentre();
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain && (!IS_ANDROID || centre.channels.size > 0)) {
    centre.timesAsked += 1;
    centre.permission = centre.answer;
  }
  return getPermissionsAsync();
});

export const setNotificationChannelAsync = async (id, channel) => {
  const { channels } = notificationCentre();
  // Once made, a channel's importance is the buyer's to change.
  if (!channels.has(id)) channels.set(id, channel);
};

export const getNotificationChannelAsync = async (id) =>
  notificationCentre().channels.get(id) ?? null;

const holdsNull = (value) =>
  value === null || (typeof value === "object" && Object.values(value).some(holdsNull));

export const scheduleNotificationAsync = async ({ identifier, content, trigger }) => {
  if (!IS_ANDROID && holdsNull(content.data)) throw new Error("A property list cannot hold null.");
  const centre = notificationCentre();
  const notification = { request: { identifier, content: JSON.parse(JSON.stringify(content)) } };
  if (trigger?.type === "date") {
    centre.scheduled.set(identifier, notification.request);
    return identifier;
  }
  const isAllowed =
    centre.permission === "granted" &&
    (!IS_ANDROID || centre.channels.get(trigger?.channelId)?.importance > AndroidImportance.NONE) &&
    (AppState.currentState !== "active" ||
      (await handler?.handleNotification(notification))?.shouldShowList);
  if (isAllowed) {
    centre.tray.set(identifier, notification);
    centre.delivered.push(content);
    await centre.afterShowing();
  }
  return identifier;
};

export const getAllScheduledNotificationsAsync = async () => [
  ...notificationCentre().scheduled.values(),
];
export const cancelScheduledNotificationAsync = async (id) =>
  void notificationCentre().scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () =>
  notificationCentre().scheduled.clear();

export const getPresentedNotificationsAsync = async () => [...notificationCentre().tray.values()];
export const dismissNotificationAsync = async (id) => void notificationCentre().tray.delete(id);
export const dismissAllNotificationsAsync = async () => notificationCentre().tray.clear();

export const getLastNotificationResponse = () => notificationCentre().lastResponse;
export const clearLastNotificationResponse = () => void (notificationCentre().lastResponse = null);

export const addNotificationResponseReceivedListener = (listener) => {
  const { listeners } = notificationCentre();
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
