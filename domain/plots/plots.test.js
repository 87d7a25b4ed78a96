import assert from "node:assert/strict";
import { test } from "node:test";
import { describeFacts, factsForPlot } from "../catalogue/listingFacts.js";
import { barePlotNumber, comparePlotNumbers, plotPriceLabel } from "./plots.js";
import { canMoveStatus, PLOT_STATUSES } from "./plotStatus.js";

const legalMoves = (options) =>
  PLOT_STATUSES.flatMap((from) =>
    PLOT_STATUSES.filter((to) => to !== from && canMoveStatus(from, to, options)).map(
      (to) => `${from} → ${to}`,
    ),
  );

test("a plot moves one step forward, or back from reserved", () => {
  assert.deepEqual(legalMoves(), [
    "coming_soon → available",
    "available → reserved",
    "reserved → available",
    "reserved → sold",
  ]);
});

test("a price list may also skip forward", () => {
  const skips = legalMoves({ skipForward: true }).filter((move) => !legalMoves().includes(move));
  assert.deepEqual(skips, ["coming_soon → reserved", "coming_soon → sold", "available → sold"]);
});

test("a sold plot hides its price, and an unpriced one says so", () => {
  assert.equal(plotPriceLabel({ status: "sold", priceGbp: 450_000 }), "Sold");
  assert.equal(plotPriceLabel({ status: "available", priceGbp: null }), "Price to be confirmed");
  assert.equal(plotPriceLabel({ status: "reserved", priceGbp: 450_000 }), "£450,000");
});

test("plot numbers sort as people count", () => {
  assert.deepEqual(["100", "12b", "2", "12A", "12"].sort(comparePlotNumbers), [
    "2",
    "12",
    "12A",
    "12b",
    "100",
  ]);
});

test("the word Plot is no part of a number", () => {
  const sevens = ["7", " Plot 7", "PLOT7", "plot no. 7", "Plot number 7", "Plot #7", "Plot Plot 7"];
  for (const typed of sevens) assert.equal(barePlotNumber(typed), "7", typed);
  for (const kept of ["Plotter 1", "Flat 7", "North 2"]) assert.equal(barePlotNumber(kept), kept);
  assert.equal(barePlotNumber("Plot North 2"), "North 2");
});

test("a plot's own facts outrank its development's", () => {
  const development = { tenure: "leasehold", leaseYears: 999, serviceChargeGbp: 250 };
  const rows = (plot) => describeFacts(factsForPlot(plot, development)).map(({ value }) => value);
  assert.deepEqual(rows({}), ["Leasehold, 999 years", "£250 a year"]);
  assert.deepEqual(rows({ tenure: "commonhold", serviceChargeGbp: 0 }), ["Commonhold", "None"]);
});
