import assert from "node:assert/strict";
import { test } from "node:test";
import { offerAppliesTo, offerPlotsLabel, openOffers } from "./offers.js";

const PLOTS = ["available", "coming_soon", "reserved", "sold", "available"].map(
  (status, index) => ({
    id: "abcde"[index],
    plotNumber: String(index + 1),
    status,
  }),
);

const labelsOf = (coverage, { status = "published", plots = PLOTS, most } = {}) => {
  const offers = coverage.map((ids) => ({ plotIds: ids && [...ids] }));
  return openOffers({ status, offers }, () => plots).map((offer) => offerPlotsLabel(offer, most));
};

test("an offer covers the plots it names, or all, while they can be bought", () => {
  const covered = (plotIds) => PLOTS.filter((plot) => offerAppliesTo({ plotIds }, plot));
  assert.deepEqual(covered(null), [PLOTS[0], PLOTS[1], PLOTS[4]]);
  assert.deepEqual(covered(["a", "c"]), [PLOTS[0]]);
});

test("an offer names the plots that are left", () => {
  assert.deepEqual(labelsOf([null, "ac", "edba"]), [null, "Plot 1", "Plots 1, 2 and 5"]);
  assert.deepEqual(labelsOf(["abe"], { most: 1 }), ["Plots 1 and 2 more"]);
  assert.deepEqual(labelsOf(["ab"], { plots: null }), ["Selected plots"]);
});

test("an offer that nobody could take up is left out", () => {
  assert.deepEqual(labelsOf(["cd"]), []);
  assert.deepEqual(labelsOf([null], { status: "sold_out" }), []);
});
