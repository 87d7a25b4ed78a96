import { formatDay, toUkClock, ukDay } from "./ukTime.js";

const [MINUTE_S, HOUR_S, DAY_S] = [60, 60 * 60, 24 * 60 * 60];
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const NEAR_DAYS = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

/** "today 10:00", "Saturday 10:00" in the week ahead, and otherwise "16 January, 10:00". */
export const formatDayAndTime = (instant, now) => {
  const { day, time } = toUkClock(instant);
  const daysAhead = (Date.parse(day) - Date.parse(ukDay(now))) / (DAY_S * 1000);
  if (daysAhead < -1 || daysAhead > 6) return `${formatDay(day, now)}, ${time}`;
  return `${NEAR_DAYS[daysAhead] ?? WEEKDAYS[new Date(day).getUTCDay()]} ${time}`;
};

/** "3 h 20 min", then "12 min 05 s" in the last hour. Null outside the last day. */
export const formatCountdown = (instant, now) => {
  const seconds = Math.ceil((Date.parse(instant) - now) / 1000);
  if (seconds <= 0 || seconds >= DAY_S) return null;
  if (seconds < MINUTE_S) return `${seconds} s`;
  const minutes = Math.floor((seconds % HOUR_S) / MINUTE_S);
  return seconds < HOUR_S
    ? `${minutes} min ${String(seconds % MINUTE_S).padStart(2, "0")} s`
    : `${Math.floor(seconds / HOUR_S)} h ${minutes} min`;
};
