// expo-notifications, and the background tasks that bring notifications in.
import { emitExpoEvent } from "./events.js";
import { permissionOf } from "./permissions.js";

// Android's IMPORTANCE_NONE, as Expo numbers it: the buyer has switched the channel off.
export const BLOCKED = 2;
const MOST_PENDING_ON_IOS = 64;
export const TASK_EVENT = "TaskManager.executeTask";

// A notification's data is a property list on iOS, which has no null.
const withoutNulls = (value) =>
  JSON.parse(JSON.stringify(value, (_key, inner) => inner ?? undefined));

/** Takes a notification out of the tray, and gives what the app is told of the tap. */
export const takeTapped = ({ tray }, title) => {
  const notification = [...tray.values()].find(({ request }) => request.content.title === title);
  if (!notification) throw new Error(`No notification is titled "${title}".`);
  tray.delete(notification.request.identifier);
  return { notification, actionIdentifier: "expo.modules.notifications.actions.DEFAULT" };
};

/** Android rings for any notification with a sound. Without one, iOS still lights the screen. */
const disturbs = (os, { sound, interruptionLevel }) =>
  sound !== false || (os === "ios" && interruptionLevel !== "passive");

const present = (os, device, notification, isHushed = false) => {
  const { identifier, trigger, content } = notification.request;
  const isBlocked = device.channels.get(trigger?.channelId)?.importance === BLOCKED;
  if (device.permissions.notifications.status !== "granted" || isBlocked) return;
  device.tray.set(identifier, notification);
  if (!isHushed && disturbs(os, content)) device.rung.push(content.title);
};

const takeDue = ({ scheduled }, time) => {
  const due = [...scheduled.values()].filter(
    ({ trigger }) => trigger.timestamp <= Date.parse(time),
  );
  for (const { identifier } of due) scheduled.delete(identifier);
  return due.map((request) => ({ request, date: request.trigger.timestamp }));
};

/** Shows what was set for `time` or before, with the app stopped. A running app has its own. */
export const passTime = (os, device, time) =>
  takeDue(device, time).forEach((notification) => present(os, device, notification));

export const notificationModules = (phone) => {
  const { js, os, device, notifications } = phone;
  const { tray, channels, scheduled } = device;
  const isAndroid = os === "android";
  // Android holds the question back until there is a channel, and says "denied" before it has asked.
  const permission = permissionOf(phone, "notifications", () => !isAndroid || channels.size > 0);
  const asReported = (answer) =>
    isAndroid && !answer.granted ? { ...answer, status: "denied" } : answer;

  const setForLater = (request) => {
    const hasPassed = request.trigger.timestamp <= Date.now();
    if (hasPassed && !isAndroid) throw new Error("time interval must be greater than 0");
    if (!hasPassed) scheduled.set(request.identifier, request);
    if (!isAndroid && scheduled.size > MOST_PENDING_ON_IOS) throw new Error("iOS would drop one.");
  };

  // In front, a notification shows only if the app's handler says so.
  const awaitingHandler = new Map();
  const deliver = (notification) => {
    if (phone.appState !== "active") return present(os, device, notification);
    const id = notification.request.identifier;
    awaitingHandler.set(id, notification);
    const event = { id, notification };
    setImmediate(
      emitExpoEvent,
      js,
      "ExpoNotificationsHandlerModule",
      "onHandleNotification",
      event,
    );
  };

  phone.passTime = (time) => takeDue(device, time).forEach(deliver);

  return {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: () => asReported(permission.read()),
      requestPermissionsAsync: async () => asReported(await permission.ask()),
    },
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: (id) => channels.get(id) ?? null,
      setNotificationChannelAsync: (id, options) => {
        // Once made, a channel's importance is the buyer's to change.
        if (!channels.has(id)) channels.set(id, { id, ...options });
        return channels.get(id);
      },
    },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: (id, content, trigger) => {
        notifications.push({ id, content, trigger });
        const request = { identifier: id, content: withoutNulls(content), trigger };
        if (trigger?.type === "date") setForLater(request);
        else deliver({ request, date: Date.now() });
        return id;
      },
      getAllScheduledNotificationsAsync: () => [...scheduled.values()],
      cancelScheduledNotificationAsync: (id) => void scheduled.delete(id),
      cancelAllScheduledNotificationsAsync: () => scheduled.clear(),
    },
    ExpoNotificationsHandlerModule: {
      handleNotificationAsync: (id, { shouldShowList, shouldShowBanner, shouldPlaySound }) => {
        const notification = awaitingHandler.get(id);
        if (!awaitingHandler.delete(id)) throw new Error(`${id} has already been handled`);
        if (shouldShowList || shouldShowBanner) present(os, device, notification, !shouldPlaySound);
      },
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: () => [...tray.values()],
      dismissNotificationAsync: (id) => void tray.delete(id),
      dismissAllNotificationsAsync: () => tray.clear(),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => phone.lastTap,
      clearLastNotificationResponse: () => void (phone.lastTap = null),
    },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: () => null },
  };
};

export const taskModules = ({ device: { tasks } }) => {
  const AVAILABLE = 2;
  const unregisterTaskAsync = (name) => {
    if (!tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  };
  return {
    ExpoBackgroundTask: {
      getStatusAsync: () => AVAILABLE,
      registerTaskAsync: (name, options) => void tasks.set(name, { ...options }),
      unregisterTaskAsync,
    },
    ExpoTaskManager: {
      EVENT_NAME: TASK_EVENT,
      isTaskRegisteredAsync: (name) => tasks.has(name),
      notifyTaskFinishedAsync() {},
      unregisterTaskAsync,
    },
  };
};
