import assert from "node:assert/strict";
import { test } from "node:test";
import { formatCountdown, formatDayAndTime } from "./countdown.js";

// Saturday 10:00 in summer time, a week after the clocks went forward.
const SATURDAY = "2027-04-03T09:00:00.000Z";

test("a time is named by the UK's calendar, and a weekday only in the week ahead", () => {
  for (const [now, words] of [
    ["2027-03-27T23:59:00Z", "3 April, 10:00"],
    ["2027-03-28T00:00:00Z", "Saturday 10:00"],
    ["2027-04-01T22:59:00Z", "Saturday 10:00"],
    ["2027-04-01T23:00:00Z", "tomorrow 10:00"],
    ["2027-04-02T23:00:00Z", "today 10:00"],
    ["2027-04-04T12:00:00Z", "yesterday 10:00"],
    ["2027-04-05T12:00:00Z", "3 April, 10:00"],
    ["2026-12-01T12:00:00Z", "3 April 2027, 10:00"],
  ]) {
    assert.equal(formatDayAndTime(SATURDAY, Date.parse(now)), words, now);
  }
});

test("the countdown runs only in the last day, and never reads zero", () => {
  for (const [secondsLeft, words] of [
    [86_400, null],
    [86_399, "23 h 59 min"],
    [3600, "1 h 0 min"],
    [3599, "59 min 59 s"],
    [65, "1 min 05 s"],
    [0.2, "1 s"],
    [0, null],
    [-5, null],
  ]) {
    assert.equal(formatCountdown(SATURDAY, Date.parse(SATURDAY) - secondsLeft * 1000), words);
  }
});
