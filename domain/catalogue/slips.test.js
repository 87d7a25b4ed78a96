import assert from "node:assert/strict";
import { test } from "node:test";
import { isInUk, isSwapped } from "./position.js";
import { doubtsAboutPrice, usualPrice } from "../plots/prices.js";
import { slipsIn } from "./slips.js";

const at = ([lat, lng]) => ({ lat, lng });

test("the UK's furthest places are in it, and its neighbours are not", () => {
  const inside = {
    scilly: [49.89, -6.34],
    ventnor: [50.59, -1.21],
    ramsgate: [51.34, 1.42],
    lowestoft: [52.48, 1.76],
    stDavids: [51.88, -5.27],
    belleek: [54.48, -8.09],
    portavogie: [54.46, -5.44],
    stKilda: [57.81, -8.57],
    unst: [60.8, -0.85],
  };
  const outside = {
    calais: [50.95, 1.85],
    dieppe: [49.92, 1.08],
    cherbourg: [49.64, -1.62],
    dublin: [53.35, -6.26],
    nowhere: [0, 0],
  };
  for (const [name, place] of Object.entries(inside)) assert.ok(isInUk(at(place)), name);
  for (const [name, place] of Object.entries(outside)) assert.ok(!isInUk(at(place)), name);
  assert.ok(isSwapped(at([-1.308, 51.06])));
});

const doubts = (after, before, usualGbp) =>
  doubtsAboutPrice({ plotNumber: "7", ...before, ...after }, before, usualGbp).map(
    ({ kind }) => kind,
  );

test("a price is doubted when it moves by over a fifth", () => {
  const moves = [400_000, 399_999, 600_000, 600_001, null].map((priceGbp) =>
    doubts({ priceGbp }, { priceGbp: 500_000, status: "available" }, 100_000),
  );
  assert.deepEqual(moves, [[], ["big_price_change"], [], ["big_price_change"], []]);
});

test("a first price is doubted when it is far from its house type's usual one", () => {
  const usualGbp = usualPrice(
    [450, null, 440_000, 2_000_000, 450_000].map((priceGbp) => ({ priceGbp })),
  );
  assert.equal(usualGbp, 450_000);
  assert.deepEqual(doubts({ priceGbp: 45_000 }, undefined, usualGbp), ["unusual_first_price"]);
  assert.deepEqual(doubts({ priceGbp: 4_500_000 }, { priceGbp: null }, usualGbp), [
    "unusual_first_price",
  ]);
  assert.deepEqual(doubts({ priceGbp: 470_000 }, undefined, usualGbp), []);
  assert.deepEqual(doubts({ priceGbp: 45_000 }, undefined, usualPrice([])), []);
});

test("any new price on a reserved plot is doubted, unless the plot goes back on sale", () => {
  const reserved = { status: "reserved", priceGbp: 450_000 };
  assert.deepEqual(doubts({ priceGbp: 451_000 }, reserved), ["reserved_price_change"]);
  assert.deepEqual(doubts({ priceGbp: 451_000, status: "available" }, reserved), []);
  assert.deepEqual(doubts({ status: "sold" }, reserved), []);
});

test("stored slips are named, each with where to correct it", () => {
  const development = {
    ...at([-1.308, 51.06]),
    houseTypes: [{ name: "The Alder" }, { name: "The Oak" }, { name: "the  alder" }],
    plots: [
      { plotNumber: "1", priceGbp: null },
      { plotNumber: "2", priceGbp: 450 },
      { plotNumber: "Plot 7", priceGbp: 10_000 },
    ],
  };
  assert.deepEqual(slipsIn(development).map(Object.values), [
    ["details", "The position is outside the UK"],
    ["houseTypes", "Two house types are called The Alder"],
    ["plots", "1 plot priced under £10,000"],
    ["plots", "1 plot shown like “Plot Plot 7”"],
  ]);
});
