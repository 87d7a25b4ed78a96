import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { availabilityLabel, fromPriceLabel, settleStatus, summarisePlots } from "./developments.js";
import { isOfferActive } from "./offers.js";
import { heroSlides } from "../pictures.js";
import { PLOT_STATUSES } from "../plots/plotStatus.js";

fc.configureGlobal({ seed: 1 });
const anyPlots = fc.array(
  fc.record({
    status: fc.constantFrom(...PLOT_STATUSES),
    priceGbp: fc.option(fc.integer({ min: 1 })),
  }),
  { maxLength: 5 },
);
const label = (...plots) =>
  fromPriceLabel(summarisePlots(plots.map(([status, priceGbp]) => ({ status, priceGbp }))));

test("the From price is the lowest among available plots", () => {
  assert.equal(
    label(["reserved", 1], ["available", 450_000], ["available", 500_000], ["available", null]),
    "From £450,000",
  );
  assert.equal(label(["available", null], ["sold", 1]), "Prices to be confirmed");
  assert.equal(label(["coming_soon", 450_000]), "Register interest");
});

test("a visible development is sold out exactly when its plots are all reserved or sold", () => {
  fc.assert(
    fc.property(anyPlots, fc.constantFrom("published", "sold_out"), (plots, status) => {
      const isTaken =
        plots.length > 0 && plots.every((plot) => ["reserved", "sold"].includes(plot.status));
      assert.equal(settleStatus(status, summarisePlots(plots)), isTaken ? "sold_out" : "published");
      assert.equal(settleStatus("draft", summarisePlots(plots)), "draft");
    }),
  );
});

test("an offer runs from its start until, and not including, its end", () => {
  const offer = { startsAt: new Date(1000).toISOString(), endsAt: new Date(2000).toISOString() };
  assert.deepEqual(
    [999, 1000, 1999, 2000].map((now) => isOfferActive(offer, now)),
    [false, true, true, false],
  );
});

test("the hero leads the pictures, once", () => {
  const media = [
    { kind: "image", url: "/a.webp", isCgi: true },
    { kind: "tour_web", url: "https://example.com" },
    { kind: "image", url: "/b.webp" },
  ];
  const urls = (heroMediaUrl) =>
    heroSlides({ heroMediaUrl, imageUrl: "/a.webp", media }).map(({ url }) => url);
  assert.deepEqual(urls("/b.webp"), ["/b.webp", "/a.webp"]);
  assert.deepEqual(urls("/c.mp4"), ["/c.mp4", "/a.webp", "/b.webp"]);
  assert.equal(heroSlides({ imageUrl: "/a.webp", media })[0].isCgi, true);
  assert.deepEqual(heroSlides({ heroMediaUrl: null, imageUrl: null }), []);
});

test("plots that are coming soon are counted, whatever has become of the others", () => {
  const label = (...statuses) =>
    availabilityLabel({
      status: "published",
      ...summarisePlots(statuses.map((status) => ({ status }))),
    });
  assert.equal(label(), "Coming soon");
  assert.equal(label("coming_soon", "coming_soon"), "2 coming soon");
  assert.equal(label("coming_soon", "reserved"), "0 available · 1 reserved · 1 coming soon");
  assert.equal(label("available", "sold"), "1 available · 0 reserved");
});

test("a list's row shortens the coming-soon count only beside the others", () => {
  const label = (counts) => availabilityLabel({ reservedCount: 0, ...counts }, { isBrief: true });
  assert.equal(
    label({ availableCount: 13, comingSoonCount: 6 }),
    "13 available · 0 reserved · 6 soon",
  );
  assert.equal(label({ availableCount: 0, comingSoonCount: 6 }), "6 coming soon");
});
