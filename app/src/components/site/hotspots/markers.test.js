import fc from "fast-check";
import { gapBetween, hotspotAtTap, layOutMarkers } from "./markers";
import { hotspotOf, placesOf } from "./places";

const SEEDED = { seed: 3, numRuns: 50 };

const plotAt = (id, hotspotX, hotspotY, status = "available") => ({
  id,
  plotNumber: id,
  hotspotX,
  hotspotY,
  status,
});
const square = (side) => ({ width: side, height: side });
const hotspotsOf = (plots, matching) =>
  placesOf(plots).map((place) => hotspotOf(place, matching ? new Set(matching) : null));
const labels = (plots, side, matching) =>
  layOutMarkers(hotspotsOf(plots, matching), square(side)).flatMap(({ label }) => label ?? []);
const tapped = (plots, point, matching) =>
  hotspotAtTap(hotspotsOf(plots, matching), point, { width: 1000, height: 500 })?.plot.id;

const terrace = ["1", "2", "3", "4"].map((id, index) => plotAt(id, 0.1 + index * 0.02, 0.5));
const flats = [plotAt("1", 0.2, 0.2, "sold"), plotAt("2", 0.2, 0.2), plotAt("3", 0.2005, 0.2)];

const share = fc.integer({ min: 0, max: 200 }).map((n) => n / 1000);
const sites = fc
  .array(fc.tuple(share, share, fc.integer({ min: 0, max: 6 }), fc.boolean()), {
    minLength: 20,
    maxLength: 60,
  })
  .map((site) => {
    const plots = site.map(([x, y, length], index) => plotAt(index + "A".repeat(length), x, y));
    const matching = plots.filter((_, index) => site[index][3]).map(({ id }) => id);
    return hotspotsOf(plots, matching);
  });

describe("plot numbers", () => {
  test("appear as the plan grows", () => {
    expect(labels(terrace, 600)).toEqual([]);
    expect(labels(terrace, 1000)).toEqual(["1", "3"]);
    expect(labels(terrace, 1400)).toEqual(["1", "2", "3", "4"]);
  });

  test("stay as landmarks on an overview with room for none", () => {
    expect(labels(terrace, 400)).toEqual(["1"]);
  });

  test("go to a filter's matches before the rest", () => {
    expect(labels(terrace, 1000, ["2"])).toEqual(["2", "4"]);
    expect(labels(terrace, 600, ["2"])).toEqual(["2"]);
  });

  test("never overlap, however long they are, and hide no match", () => {
    fc.assert(
      fc.property(sites, (hotspots) => {
        const markers = layOutMarkers(hotspots, square(1500));
        const badges = markers.filter(({ label }) => label !== null);
        expect(badges.filter((a) => badges.some((b) => a !== b && gapBetween(a, b) < 0))).toEqual(
          [],
        );
        const matches = (all) => all.filter(({ isDimmed }) => !isDimmed);
        expect(matches(markers)).toHaveLength(matches(hotspots).length);
      }),
      SEEDED,
    );
  });
});

test("a block of flats counts its matches, and names a single one", () => {
  expect(labels(flats, 400)).toEqual(["3 flats"]);
  expect(labels(flats, 400, ["1", "3"])).toEqual(["2 flats"]);
  expect(labels(flats, 400, ["3"])).toEqual(["3"]);
});

describe("a tap", () => {
  const plots = [plotAt("1", 0.5, 0.5), plotAt("2", 0.512, 0.5), plotAt("3", 0.5, 0.516)];

  test("picks the nearest plot on screen, not the nearest in picture coordinates", () => {
    expect(tapped(plots, { x: 0.507, y: 0.5 })).toBe("2");
    expect(tapped(plots, { x: 0.507, y: 0.516 })).toBe("3");
  });

  test("out of every plot's reach picks none", () => {
    expect(tapped(plots, { x: 0.6, y: 0.5 })).toBeUndefined();
  });

  test("goes to a match before a nearer dimmed plot, and to that with no match in reach", () => {
    expect(tapped(terrace, { x: 0.1, y: 0.5 }, ["2"])).toBe("2");
    expect(tapped(terrace, { x: 0.1, y: 0.5 }, ["4"])).toBe("1");
  });

  test("on a block picks a flat that matches, and one for sale before a sold one", () => {
    expect(tapped(flats, { x: 0.2, y: 0.2 })).toBe("2");
    expect(tapped(flats, { x: 0.2, y: 0.2 }, ["3"])).toBe("3");
  });

  test("on the middle of a match always picks it", () => {
    const size = square(1500);
    fc.assert(
      fc.property(sites, (hotspots) => {
        for (const hotspot of hotspots.filter(({ isDimmed }) => !isDimmed)) {
          expect(hotspotAtTap(hotspots, hotspot, size)).toBe(hotspot);
        }
      }),
      SEEDED,
    );
  });
});
