import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { lastReduction, rememberPrice } from "./reductions.js";

const atHour = (hour) => new Date(Date.UTC(2027, 0, 1, hour)).toISOString();

/** A plot listed at £465,000 at hour 0, after each `[hour, price]`. */
const repriced = (steps, visibleSince = atHour(0)) =>
  steps.reduce(
    (plot, [hour, priceGbp]) => ({
      ...plot,
      ...rememberPrice(plot, visibleSince, atHour(hour)),
      priceGbp,
    }),
    { status: "available", priceGbp: 465_000, settledPriceGbp: null, priceSetAt: atHour(0) },
  );

const wasPrice = (...history) => lastReduction(repriced(...history)).wasPriceGbp;

test("a reduction shows once the old price has been on show for a day", () => {
  assert.deepEqual(lastReduction(repriced([[24, 450_000]])), {
    wasPriceGbp: 465_000,
    reducedAt: atHour(24),
  });
  assert.equal(wasPrice([[23, 450_000]]), null);
});

test("time as a draft does not count", () => {
  assert.equal(wasPrice([[100, 450_000]], null), null);
  assert.equal(wasPrice([[100, 450_000]], atHour(90)), null);
});

test("a corrected typo is never a saving, and does not hide a real one", () => {
  assert.equal(
    wasPrice([
      [48, 4_650_000],
      [49, 465_000],
    ]),
    null,
  );
  assert.equal(
    wasPrice([
      [48, 4_500_000],
      [49, 450_000],
    ]),
    465_000,
  );
});

test("only the last reduction shows, and a rise ends it", () => {
  assert.equal(
    wasPrice([
      [48, 450_000],
      [96, 440_000],
    ]),
    450_000,
  );
  assert.equal(
    wasPrice([
      [48, 450_000],
      [96, 455_000],
    ]),
    null,
  );
});

test("a rise while hidden, or just after, does not bring back an older price", () => {
  const reduced = repriced([[48, 450_000]]);
  for (const visibleSince of [null, atHour(4799)]) {
    const memory = rememberPrice(reduced, visibleSince, atHour(4800));
    assert.equal(lastReduction({ ...reduced, ...memory, priceGbp: 460_000 }).wasPriceGbp, null);
  }
});

test("a plot that is sold or has no price shows none", () => {
  assert.equal(lastReduction({ ...repriced([[48, 450_000]]), status: "sold" }).wasPriceGbp, null);
  assert.equal(wasPrice([[48, null]]), null);
});

test("whatever is repriced, hidden or shown, a “was” is the last price on show for a day", () => {
  const step = fc.record({
    hours: fc.constantFrom(1, 12, 23, 24, 4800),
    action: fc.constantFrom("hide or show", 430_000, 450_000, 480_000, 500_000, null),
  });
  const property = fc.property(fc.array(step, { size: "medium" }), (steps) => {
    let plot = repriced([]);
    let [hour, visibleSince, hoursOnShow] = [0, atHour(0), 0];
    let [lastSeenGbp, rightWasGbp, wasEverHidden] = [null, null, false];
    for (const { hours, action } of steps) {
      hour += hours;
      if (visibleSince) hoursOnShow += hours;
      if (hoursOnShow >= 24) lastSeenGbp = plot.priceGbp;
      if (action === plot.priceGbp) continue;
      hoursOnShow = 0;
      if (action === "hide or show") {
        visibleSince = visibleSince ? null : atHour(hour);
        wasEverHidden = true;
      } else {
        plot = { ...plot, ...rememberPrice(plot, visibleSince, atHour(hour)), priceGbp: action };
        rightWasGbp = action !== null && lastSeenGbp > action ? lastSeenGbp : null;
      }
      const { wasPriceGbp } = lastReduction(plot);
      if (wasPriceGbp !== null || !wasEverHidden) assert.equal(wasPriceGbp, rightWasGbp);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
