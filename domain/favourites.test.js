import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { describeChange, savedValuesOf } from "./favourites.js";
import { PLOT_STATUSES } from "./plots/plotStatus.js";

const badge = ([savedStatus, savedPriceGbp], [status, priceGbp]) =>
  describeChange({ savedStatus, savedPriceGbp }, { status, priceGbp });

for (const [saved, now, words] of [
  [["available", 400_000], ["available", 390_000], "Reduced by £10,000"],
  [["available", 400_000], ["available", 405_000], "Price up £5,000"],
  [["available", 400_000], ["reserved", 400_000], "Now reserved"],
  [["reserved", 400_000], ["available", 400_000], "Available again"],
  [["reserved", 400_000], ["available", 390_000], "Available again · Reduced by £10,000"],
  [["coming_soon", null], ["available", 400_000], "Now released"],
  [["coming_soon", null], ["coming_soon", 400_000], "Price announced"],
  [["available", 400_000], ["available", null], "Price under review"],
  [["reserved", 400_000], ["sold", 380_000], "Sold"],
  [["sold", 400_000], ["sold", null], null],
]) {
  test(`saved as ${saved} and now ${now} reads ${words}`, () =>
    assert.equal(badge(saved, now), words));
}

test("a badge shows exactly when what the buyer can see has changed", () => {
  const plot = fc.record({
    status: fc.constantFrom(...PLOT_STATUSES),
    priceGbp: fc.constantFrom(null, 390_000, 400_000),
  });
  const property = fc.property(plot, plot, (before, after) => {
    const isSame = JSON.stringify(savedValuesOf(before)) === JSON.stringify(savedValuesOf(after));
    assert.equal(describeChange(savedValuesOf(before), after) === null, isSame);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
