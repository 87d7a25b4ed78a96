// Times are shown as the sales suite's clock has them, wherever the phone is. Hermes's time zone
// support differs by system, so the summer time rule is applied here and tested against Node's.

const HOUR_MS = 60 * 60 * 1000;
const MARCH = 2;
const OCTOBER = 9;
const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

/** The clocks change at 01:00 UTC on the month's last Sunday. */
const clockChange = (year, month) =>
  Date.UTC(year, month, 31 - new Date(Date.UTC(year, month, 31)).getUTCDay(), 1);

const offsetAt = (ms) => {
  const year = new Date(ms).getUTCFullYear();
  return ms >= clockChange(year, MARCH) && ms < clockChange(year, OCTOBER) ? HOUR_MS : 0;
};

/** An instant (Date, ISO text or milliseconds) as `{day: "2027-06-30", time: "00:15"}`. */
export const toUkClock = (instant) => {
  const ms = new Date(instant).getTime();
  const iso = new Date(ms + offsetAt(ms)).toISOString();
  return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
};

/** The reverse, as ISO text. A repeated autumn hour means its first pass. */
export const fromUkClock = ({ day, time }) => {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  return new Date(asUtc - offsetAt(asUtc - HOUR_MS)).toISOString();
};

export const ukDay = (instant) => toUkClock(instant).day;

/** "2027-02-28" is "28 February", with the year when it is not the present one. */
export const formatDay = (day, now) => {
  const [year, month, date] = day.split("-");
  const dayAndMonth = `${Number(date)} ${MONTHS[month - 1]}`;
  return ukDay(now).startsWith(year) ? dayAndMonth : `${dayAndMonth} ${year}`;
};

/** "09:12" today, and "3 January, 09:12" on any other day. */
export const formatMoment = (instant, now) => {
  const { day, time } = toUkClock(instant);
  return day === ukDay(now) ? time : `${formatDay(day, now)}, ${time}`;
};
