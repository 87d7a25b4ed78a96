import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  activeFilters,
  filterChoices,
  matchingPlots,
  NO_FILTERS,
  readPriceRange,
  toggleChoice,
} from "./plotFilters.js";
import { firstForSearch, sortForSearch } from "./plotOrder.js";
import { PLOT_STATUSES } from "./plotStatus.js";

const plot = (fields) => ({
  developmentId: "larkfield",
  plotNumber: "1",
  status: "available",
  bedrooms: 3,
  priceGbp: 450_000,
  ...fields,
});
const only = (fields) => ({ ...NO_FILTERS, ...fields });

const anyPrice = fc.option(fc.integer({ min: 1, max: 9 }).map((n) => n * 100_000));
const anyPlot = fc
  .record({
    plotNumber: fc.nat(99).map(String),
    status: fc.constantFrom(...PLOT_STATUSES),
    bedrooms: fc.integer({ min: 1, max: 5 }),
    priceGbp: anyPrice,
  })
  .map(plot);
const anyFilters = fc.record({
  towns: fc.subarray(["Romsey", "Winchester"]),
  bedrooms: fc.subarray([1, 2, 3, 4, 5]),
  statuses: fc.subarray(PLOT_STATUSES),
  minPriceGbp: anyPrice,
  maxPriceGbp: anyPrice,
});
const holds = (...args) => fc.assert(fc.property(...args), { seed: 3 });

const matchesFilters = (one, filters, town) => matchingPlots([one], filters, () => town).length > 0;

test("a plot must pass every kind of filter, and any one choice within a kind", () => {
  const filters = only({ towns: ["Romsey"], bedrooms: [2, 3], statuses: ["available"] });
  assert.equal(matchesFilters(plot(), filters, "Romsey"), true);
  assert.equal(matchesFilters(plot(), filters, "Winchester"), false);
  assert.equal(matchesFilters(plot({ bedrooms: 4 }), filters, "Romsey"), false);
  assert.equal(matchesFilters(plot({ status: "reserved" }), filters, "Romsey"), false);
});

test("a price range includes both of its ends", () => {
  const filters = only({ minPriceGbp: 400_000, maxPriceGbp: 450_000 });
  const passes = (priceGbp) => matchesFilters(plot({ priceGbp }), filters);
  assert.deepEqual([399_999, 400_000, 450_000, 450_001].map(passes), [false, true, true, false]);
});

test("a plot without a price is outside every price filter", () => {
  assert.equal(matchesFilters(plot({ priceGbp: null }), NO_FILTERS), true);
  assert.equal(matchesFilters(plot({ priceGbp: null }), only({ minPriceGbp: 0 })), false);
  assert.equal(matchesFilters(plot({ priceGbp: null }), only({ maxPriceGbp: 900_000 })), false);
});

test("a sold plot's price decides neither a filter nor the order", () => {
  holds(fc.array(anyPlot), anyFilters, (plots, filters) => {
    const shown = (list) =>
      sortForSearch(matchingPlots(list, filters, () => "Romsey")).map((each) => each.plotNumber);
    const hidden = plots.map((each) =>
      each.status === "sold" ? { ...each, priceGbp: null } : each,
    );
    assert.deepEqual(shown(plots), shown(hidden));
  });
});

test("available plots come first, cheapest first, then as plot numbers count", () => {
  const expected = [
    plot({ priceGbp: 300_000 }),
    plot({ plotNumber: "2" }),
    plot({ plotNumber: "12" }),
    plot({ priceGbp: null }),
    plot({ status: "coming_soon", priceGbp: 200_000 }),
    plot({ status: "reserved", priceGbp: 100_000 }),
    plot({ status: "sold", priceGbp: null }),
  ];
  holds(fc.shuffledSubarray(expected, { minLength: expected.length }), (shuffled) =>
    assert.deepEqual(sortForSearch(shuffled), expected),
  );
});

test("the first rows are those that sorting every plot would give", () => {
  holds(
    fc.array(anyPlot, { maxLength: 60, size: "max" }),
    fc.integer({ min: 1, max: 70 }),
    (plots, count) =>
      assert.deepEqual(firstForSearch(plots, count), sortForSearch(plots).slice(0, count)),
  );
});

test("choices come from the data, and keep a chosen value that has left it", () => {
  const choices = filterChoices({
    plots: [plot({ bedrooms: 10, status: "sold" }), plot({ bedrooms: 2 })],
    towns: ["Winchester", "Romsey", "Winchester"],
    filters: only({ towns: ["Alton"] }),
  });
  assert.deepEqual(choices, {
    towns: ["Alton", "Romsey", "Winchester"],
    bedrooms: [2, 10],
    statuses: ["available", "sold"],
  });
});

test("each active filter has a label, and removing them one by one leaves none", () => {
  const filters = toggleChoice(only({ bedrooms: [1], maxPriceGbp: 450_000 }), "towns", "Romsey");
  assert.deepEqual(
    activeFilters(filters).map(({ label }) => label),
    ["Romsey", "1 bed", "Up to £450,000"],
  );
  holds(anyFilters, (start) => {
    const end = activeFilters(start).reduce((left) => activeFilters(left)[0].without, start);
    assert.deepEqual({ ...end }, NO_FILTERS);
  });
});

test("prices are read however they are typed, and a blank is no limit", () => {
  for (const typed of ["450000", "£450,000", "450k", " 450K "]) {
    assert.deepEqual(readPriceRange({ minPriceGbp: " ", maxPriceGbp: typed }), {
      range: { minPriceGbp: null, maxPriceGbp: 450_000 },
      errors: {},
    });
  }
});

test("an unreadable price and a minimum above the maximum are explained", () => {
  assert.deepEqual(readPriceRange({ minPriceGbp: "lots", maxPriceGbp: "" }), {
    range: { minPriceGbp: null, maxPriceGbp: null },
    errors: { minPriceGbp: "Type a price such as 450000, £450,000 or 450k" },
  });
  assert.deepEqual(readPriceRange({ minPriceGbp: "500k", maxPriceGbp: "450k" }), {
    range: { minPriceGbp: null, maxPriceGbp: null },
    errors: { maxPriceGbp: "The minimum, £500,000, is above the maximum, £450,000" },
  });
});

test("a price that cannot be used leaves the one before it in force", () => {
  const before = { minPriceGbp: 300_000, maxPriceGbp: 500_000 };
  const rangeFor = (minPriceGbp, maxPriceGbp) =>
    Object.values(readPriceRange({ minPriceGbp, maxPriceGbp }, before).range);
  assert.deepEqual(rangeFor("600k", "500k"), [300_000, 500_000]);
  assert.deepEqual(rangeFor("350k", "45o000"), [350_000, 500_000]);
  assert.deepEqual(rangeFor("lots", ""), [300_000, null]);
  assert.deepEqual(rangeFor("600k", "lots"), [300_000, 500_000]);
});

test("a town is one choice, however editors have spelt it", () => {
  const towns = ["winchester", "WINCHESTER", "Winchester", "St Ives", "St. Ives", "alton"];
  const plots = towns.map((town) => plot({ town }));
  assert.deepEqual(filterChoices({ plots, towns }).towns, ["alton", "St Ives", "Winchester"]);

  const filters = { ...NO_FILTERS, towns: ["winchester", "Winchester"] };
  assert.deepEqual(
    matchingPlots(plots, filters, ({ town }) => town),
    plots.slice(0, 3),
  );
  assert.deepEqual(activeFilters(filters), [{ label: "Winchester", without: NO_FILTERS }]);
});
