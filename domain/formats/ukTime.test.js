import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatMoment, fromUkClock, toUkClock } from "./ukTime.js";

const HOUR_MS = 3_600_000;
const london = new Intl.DateTimeFormat("sv", {
  timeZone: "Europe/London",
  dateStyle: "short",
  timeStyle: "short",
});

// Half the samples fall on the nights when the clocks can change.
const instants = fc.oneof(
  fc
    .integer({ min: Date.UTC(2000, 0) / HOUR_MS, max: Date.UTC(2060, 0) / HOUR_MS })
    .map((hours) => hours * HOUR_MS),
  fc
    .tuple(
      fc.integer({ min: 2000, max: 2060 }),
      fc.constantFrom(2, 9),
      fc.integer({ min: 24, max: 31 }),
      fc.nat(2),
      fc.constantFrom(0, 59),
    )
    .map((parts) => Date.UTC(...parts)),
);

test("the UK clock agrees with the time zone database, both ways", () => {
  fc.assert(
    fc.property(instants, (ms) => {
      const clock = toUkClock(ms);
      assert.equal(`${clock.day} ${clock.time}`, london.format(ms));
      assert.deepEqual(toUkClock(fromUkClock(clock)), clock);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test("a moment carries its date unless it is today in the UK", () => {
  const now = "2027-06-30T10:00:00Z";
  assert.equal(formatMoment("2027-06-29T23:15:00Z", now), "00:15");
  assert.equal(formatMoment("2027-06-29T22:15:00Z", now), "29 June, 23:15");
  assert.equal(formatMoment("2026-12-01T09:12:00Z", now), "1 December 2026, 09:12");
});
