/** Only the wall clock is set. Timers run as they really do, as after a correction by NTP. */
export const wallClock = (t, now = Date.now()) => {
  t.mock.timers.enable({ apis: ["Date"], now });
  return (time, offsetMs = 0) => t.mock.timers.setTime(Date.parse(time) + offsetMs);
};
