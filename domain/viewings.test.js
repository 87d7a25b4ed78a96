import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { viewingFormSchema } from "./schemas/viewings.js";
import { secondsUntilResend, viewingDays } from "./viewings.js";

const VALID = { name: "Jo", phone: "07700 900123", preferredDate: "2027-07-01", message: "" };

test("at 00:15 in summer, today is the UK's day and not UTC's", () => {
  assert.deepEqual(viewingDays("2027-06-30T23:15:00Z"), {
    first: "2027-07-01",
    last: "2027-09-29",
  });
});

test("the last day is always 90 calendar days after the first, across clock changes", () => {
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2040, 0) });
  const spansNinetyDays = (instant) => {
    const { first, last } = viewingDays(instant);
    assert.equal((Date.parse(last) - Date.parse(first)) / 86_400_000, 90);
  };
  fc.assert(fc.property(instants, spansNinetyDays), { seed: 1 });
});

test("the form takes each limit itself, and nothing past it", (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2027-06-30T23:15:00Z") });
  const limits = {
    name: { good: ["Jo", "x".repeat(80), "Siân O'Neill-Đặng"], bad: [" J ", "x".repeat(81)] },
    phone: { good: ["+44 (0)20 7946 0123"], bad: ["12345", "", "+33 1 23 45 67 89", null] },
    preferredDate: {
      good: ["2027-07-01", "2027-09-29"],
      bad: ["2027-06-30", "2027-09-30", "2027-07-32", "01/07/2027", ""],
    },
    message: { good: ["x".repeat(500), undefined], bad: ["x".repeat(501)] },
  };
  for (const [field, { good, bad }] of Object.entries(limits)) {
    const faultAt = (value) =>
      viewingFormSchema.safeParse({ ...VALID, [field]: value }).error?.issues[0].path[0];
    for (const value of good) assert.equal(faultAt(value), undefined, `${field} ${value}`);
    for (const value of bad) assert.equal(faultAt(value), field, `${field} ${value}`);
  }
});

test("the guard counts down from 30 seconds, and ignores a clock that was put back", () => {
  const sentAt = "2027-01-06T09:00:00.000Z";
  const after = (ms) => secondsUntilResend(sentAt, Date.parse(sentAt) + ms);
  assert.deepEqual([0, 29_001, 30_000, -3_600_000].map(after), [30, 1, 0, 0]);
  assert.equal(secondsUntilResend(null, Date.parse(sentAt)), 0);
});
