import assert from "node:assert/strict";
import { test } from "node:test";
import { toNotices } from "./notices.js";
import { offerText, releaseText, savedPlotsText } from "./wording.js";

const larkfield = {
  name: "Larkfield Rise",
  town: "Winchester",
  minBedrooms: 2,
  maxBedrooms: 4,
  fromPriceGbp: 329_995,
  availableCount: 3,
};
const plot = (plotNumber) => ({
  plotNumber,
  houseTypeName: "The Alder",
  bedrooms: 3,
  status: "available",
  priceGbp: 390_000,
});

test("a release names the place, the sizes and the lowest price", () => {
  assert.deepEqual(releaseText(larkfield), {
    title: "New development: Larkfield Rise",
    body: "Winchester · 2–4 bedrooms · from £329,995",
  });
});

test("a release without prices or plots claims none", () => {
  const unpriced = { ...larkfield, fromPriceGbp: null, minBedrooms: 1, maxBedrooms: 1 };
  assert.equal(releaseText(unpriced).body, "Winchester · 1 bedroom · prices to be confirmed");
  const empty = { ...unpriced, availableCount: 0, minBedrooms: null, maxBedrooms: null };
  assert.equal(releaseText(empty).body, "Winchester · register your interest");
});

test("an offer that ends at midnight gives the day before as its last", () => {
  const offer = { title: "Stamp duty paid", endsAt: "2027-06-30T23:00:00.000Z" };
  assert.deepEqual(offerText(larkfield, offer, Date.parse("2027-06-01")), {
    title: "New offer at Larkfield Rise",
    body: "Stamp duty paid · ends 30 June",
  });
});

test("one saved plot is described, and several are listed", () => {
  assert.deepEqual(savedPlotsText(larkfield, [{ news: "reduced", plot: plot("18") }]), {
    title: "Plot 18 at Larkfield Rise has been reduced",
    body: "The Alder · 3 bedrooms · £390,000",
  });
  const items = ["reduced", "available_again", "released", "reserved"].map((news, index) => ({
    news,
    plot: plot(String(index + 1)),
  }));
  assert.deepEqual(savedPlotsText(larkfield, items), {
    title: "4 saved plots have changed at Larkfield Rise",
    body: "Plot 1 now £390,000 · Plot 2 available again · Plot 3 released · Plot 4 reserved",
  });
});

test("three alerts are shown singly, and more as one summary with releases first", () => {
  const alerts = ["new_development", "offer", "offer", "offer"].map((kind, index) => ({
    id: `a${index}`,
    kind,
    developmentId: `d${index}`,
    title: `Title ${index}`,
  }));
  assert.equal(toNotices(alerts.slice(0, 3)).length, 3);
  assert.deepEqual(toNotices(alerts), [
    {
      id: "summary-a0",
      kind: "summary",
      alertIds: ["a0", "a1", "a2", "a3"],
      title: "4 updates on new homes",
      body: "Title 0 · Title 3 · Title 2 · Title 1",
    },
  ]);
  const [{ body }] = toNotices([...alerts, { id: "a4", kind: "offer", title: "Title 4" }]);
  assert.equal(body, "Title 0 · Title 4 · Title 3 · and 2 more");
});
