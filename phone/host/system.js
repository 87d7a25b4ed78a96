// What the phone itself does to a running app.
import { until } from "../../server/test/until.js";
import { emitDeviceEvent, emitExpoEvent } from "./native/events.js";
import { takeTapped, TASK_EVENT } from "./native/notifications.js";

export const createSystem = (phone) => {
  const { js, device, calls, network } = phone;

  const setAppState = (state) => {
    phone.appState = state;
    emitDeviceEvent(js, "appStateDidChange", { app_state: state });
  };

  /** Wakes a background task, and resolves with the result that it gives the system. */
  const runTask = async (taskName) => {
    const from = calls.length;
    const event = { data: {}, error: null, executionInfo: { eventId: "1", taskName } };
    emitExpoEvent(js, "ExpoTaskManager", TASK_EVENT, event);
    const { args } = await until(() =>
      calls.slice(from).find(({ method }) => method === "notifyTaskFinishedAsync"),
    );
    return args[1].result;
  };

  const tapNotification = (title) => {
    phone.lastTap = takeTapped(device, title);
    emitExpoEvent(
      js,
      "ExpoNotificationsEmitter",
      "onDidReceiveNotificationResponse",
      phone.lastTap,
    );
    setAppState("active");
  };

  return {
    ...{ setAppState, runTask, tapNotification },
    passTime: (time) => phone.passTime(time),
    openLink: (path) => emitDeviceEvent(js, "url", { url: `newhomes://${path}` }),
    goOffline: () => network.setOnline(false),
    goOnline: () => network.setOnline(true),
  };
};
