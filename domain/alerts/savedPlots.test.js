import assert from "node:assert/strict";
import { test } from "node:test";
import { isNewsTo, newsThatHolds, savedPlotNews } from "./savedPlots.js";

const plot = (status, priceGbp = 400_000) => ({ status, priceGbp });

test("a saved plot is news when released, reduced, reserved or available again", () => {
  const cases = [
    [plot("coming_soon"), plot("available"), "released"],
    [plot("available"), plot("available", 390_000), "reduced"],
    [plot("available"), plot("reserved"), "reserved"],
    [plot("reserved"), plot("available", 390_000), "available_again"],
    [plot("available"), plot("available", 410_000), null],
    [plot("available"), plot("available", null), null],
    [plot("reserved"), plot("reserved", 390_000), null],
    [plot("reserved"), plot("sold", 390_000), null],
  ];
  for (const [before, after, news] of cases) {
    assert.equal(savedPlotNews(before, after), news, JSON.stringify([before, after]));
  }
});

test("a reduction is news only below the price that the buyer last saw", () => {
  const isTold = (savedPriceGbp, fromGbp, toGbp) => {
    const [before, after] = [plot("available", fromGbp), plot("available", toGbp)];
    return isNewsTo({ savedPriceGbp }, savedPlotNews(before, after), { before, after });
  };
  assert.equal(isTold(400_000, 4_000_000, 400_000), false);
  assert.equal(isTold(400_000, 4_000_000, 399_000), true);
  assert.equal(isTold(400_000, null, 399_000), true);
  assert.equal(isTold(null, null, 399_000), false);
  assert.equal(isTold(null, 400_000, 399_000), true);
});

test("news that has been overtaken is no longer told", () => {
  const holds = (news, now) =>
    newsThatHolds([{ news, priceThenGbp: 390_000, savedPriceGbp: 400_000, plot: now }]).length > 0;
  assert.equal(holds("reduced", plot("available", 390_000)), true);
  assert.equal(holds("reduced", plot("available", 395_000)), true);
  assert.equal(holds("reduced", plot("available", 400_000)), false);
  assert.equal(holds("reduced", plot("available", null)), false);
  assert.equal(holds("reduced", plot("reserved", 390_000)), false);
  assert.equal(holds("reduced", plot("sold", 390_000)), false);
  assert.equal(holds("reserved", plot("available")), false);
  assert.equal(holds("released", plot("reserved")), false);
});
