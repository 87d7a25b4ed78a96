// expo-notifications, and the background tasks that bring notifications in.
import { emitExpoEvent } from "./events.js";
import { permissionOf } from "./permissions.js";

// Android's IMPORTANCE_NONE, as Expo numbers it: the buyer has switched the channel off.
export const BLOCKED = 2;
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

export const notificationModules = (phone) => {
  const { js, os, device, notifications } = phone;
  const { tray, channels } = device;
  const isAndroid = os === "android";
  // Android holds the question back until there is a channel, and says "denied" before it has asked.
  const permission = permissionOf(phone, "notifications", () => !isAndroid || channels.size > 0);
  const asReported = (answer) =>
    isAndroid && !answer.granted ? { ...answer, status: "denied" } : answer;

  const present = (notification) => {
    const { identifier, trigger } = notification.request;
    const isBlocked = channels.get(trigger?.channelId)?.importance === BLOCKED;
    if (permission.read().granted && !isBlocked) tray.set(identifier, notification);
  };

  // In front, a notification shows only if the app's handler says so.
  const awaitingHandler = new Map();
  const deliver = (notification) => {
    if (phone.appState !== "active") return present(notification);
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
        deliver({ request, date: Date.now() });
        return id;
      },
    },
    ExpoNotificationsHandlerModule: {
      handleNotificationAsync: (id, { shouldShowList, shouldShowBanner }) => {
        const notification = awaitingHandler.get(id);
        if (!awaitingHandler.delete(id)) throw new Error(`${id} has already been handled`);
        if (shouldShowList || shouldShowBanner) present(notification);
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
