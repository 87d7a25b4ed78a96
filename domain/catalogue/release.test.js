import assert from "node:assert/strict";
import { test } from "node:test";
import { gapsBeforeRelease } from "./release.js";

const PLOT = { status: "available", priceGbp: 450_000, hotspotX: 0, hotspotY: 0.5 };
const COMPLETE = {
  heroMediaUrl: "/media/hero/screen.webp",
  sitePlanImageUrl: "/media/plan/screen.webp",
  salesSuite: {},
  houseTypes: [{ floorPlans: [{ imageUrl: "/media/floor/screen.webp" }] }],
  plots: [PLOT],
  media: [],
};

const gaps = (fields) => gapsBeforeRelease({ ...COMPLETE, ...fields }).map((gap) => gap.message);

test("a complete development has no gaps, and any picture can stand in for the hero", () => {
  assert.deepEqual(gaps({}), []);
  assert.deepEqual(gaps({ heroMediaUrl: null, media: [{ kind: "image" }] }), []);
});

test("a new draft lacks everything", () => {
  assert.deepEqual(
    gaps({
      heroMediaUrl: null,
      sitePlanImageUrl: null,
      salesSuite: null,
      houseTypes: [],
      plots: [],
    }),
    ["No hero picture", "No site plan", "No sales suite", "No house types", "No plots"],
  );
});

test("unfinished records are counted, though a plot that is not on sale needs no price", () => {
  const plots = [
    { ...PLOT, priceGbp: null, hotspotX: null },
    { ...PLOT, priceGbp: null, hotspotX: null, status: "coming_soon" },
  ];
  assert.deepEqual(gaps({ plots, houseTypes: [{ floorPlans: [{ imageUrl: null }] }] }), [
    "1 house type with no floor plan",
    "1 available plot with no price",
    "2 plots with no place on the site plan",
  ]);
});
