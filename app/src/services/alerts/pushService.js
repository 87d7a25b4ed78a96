import { alertsShown } from "../../redux/slices/alertsSlice";
import store from "../../redux/store";
import { whileInFront } from "../api/foreground";
import keepCollecting from "./keepCollecting";
import { getPushToken } from "./pushToken";
import { showInApp } from "./showAlerts";
import { askPermission, onTap } from "./tray";

/**
 * The PushService that collects from our own server. Handlers get a notice, `{id, kind,
 * developmentId, plotId, title, body}`, and subscribing returns the function that stops it.
 */
const pushService = {
  /** Resolves to "granted" or "denied", or in a browser also "unasked" or "unsupported". */
  requestPermission: askPermission,

  getToken: getPushToken,

  /** Notices that arrive while the app is in front. */
  onReceive: (handler) =>
    whileInFront(() => {
      const stops = [showInApp(handler), keepCollecting()];
      return () => stops.forEach((stop) => stop());
    }),

  /** Taps on the system's notifications. */
  onOpen: (handler) =>
    onTap((notice) => {
      // The tap took it out of the tray, which may have been the only record that it was shown.
      store.dispatch(alertsShown(notice.alertIds));
      handler(notice);
    }),
};

export default pushService;
