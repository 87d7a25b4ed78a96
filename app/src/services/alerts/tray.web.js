import createSignal from "../../utils/createSignal";
import { showToast } from "../toast";

const taps = createSignal();
/** By notice id. A page knows only of the notifications that it made. */
const showing = new Map();

/** Also "unsupported", as in Safari on an iPhone, or on a page served without HTTPS. */
export const readPermission = async () => {
  if (!("Notification" in window) || !window.isSecureContext) return "unsupported";
  return Notification.permission === "default" ? "unasked" : Notification.permission;
};

export const askPermission = async () => {
  if ((await readPermission()) === "unasked") await Notification.requestPermission();
  return readPermission();
};

// No page may open the browser's settings.
export const openSettings = async () =>
  showToast("Press the icon beside this site’s address, then allow notifications.");

/** The tag makes the same notice from another tab replace this one. */
export const show = async (notice, { isSilent = false } = {}) => {
  const { id: tag, title, body } = notice;
  const notification = new Notification(title, { body, tag, silent: isSilent || !document.hidden });
  showing.set(tag, { notice, notification });
  notification.addEventListener("close", () => {
    if (showing.get(tag)?.notification === notification) showing.delete(tag);
  });
  notification.addEventListener("click", () => {
    window.focus();
    notification.close();
    taps.emit(notice);
  });
};

// A page cannot set a notification for later.
export const MOST_SCHEDULED = 0;
export const HAS_EXACT_ALARM_SETTING = false;
export const listScheduledIds = async () => [];

export const listShowing = async () => [...showing.values()].map(({ notice }) => notice);

export const dismiss = async (notice) => showing.get(notice.id)?.notification.close();

export const dismissAll = async () => showing.forEach(({ notification }) => notification.close());

export const onTap = taps.subscribe;
