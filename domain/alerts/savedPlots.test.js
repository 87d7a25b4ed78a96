import assert from "node:assert/strict";
import { test } from "node:test";
import { isNewsTo, isStillTrue, savedPlotNews } from "./savedPlots.js";

const plot = (status, priceGbp = 400_000) => ({ status, priceGbp });

test("a saved plot is news when released, reduced, reserved or available again", () => {
  const cases = [
    [plot("coming_soon"), plot("available"), "released"],
    [plot("available"), plot("available", 390_000), "reduced"],
    [plot("available"), plot("reserved"), "reserved"],
    [plot("reserved"), plot("available", 390_000), "available_again"],
    [plot("available"), plot("available", 410_000), null],
    [plot("available", null), plot("available"), null],
    [plot("available"), plot("available", null), null],
    [plot("reserved"), plot("reserved", 390_000), null],
    [plot("reserved"), plot("sold", 390_000), null],
  ];
  for (const [before, after, news] of cases) {
    assert.equal(savedPlotNews(before, after), news, JSON.stringify([before, after]));
  }
});

test("a corrected typo is no reduction", () => {
  const favourite = { savedPriceGbp: 400_000 };
  assert.equal(isNewsTo(favourite, "reduced", plot("available", 400_000)), false);
  assert.equal(isNewsTo(favourite, "reduced", plot("available", 399_000)), true);
});

test("news that has been overtaken is no longer told", () => {
  const reduction = { news: "reduced", priceGbp: 390_000 };
  assert.equal(isStillTrue(reduction, plot("available", 390_000)), true);
  assert.equal(isStillTrue(reduction, plot("available", 400_000)), false);
  assert.equal(isStillTrue(reduction, plot("sold", 390_000)), false);
  assert.equal(isStillTrue({ news: "reserved" }, plot("available")), false);
  assert.equal(isStillTrue({ news: "released" }, plot("reserved")), false);
});
