import fc from "fast-check";
import { BADGE_SIZE, badgeCandidates, badgeWidth, numberedPlotIds } from "./badges";

const plotAt = (id, hotspotX, hotspotY) => ({ id, plotNumber: id, hotspotX, hotspotY });

describe("plot numbers", () => {
  const terrace = ["1", "2", "3", "4"].map((id, index) => plotAt(id, 0.1 + index * 0.025, 0.5));
  const numbered = (plots, width, preferredIds) => [
    ...numberedPlotIds(badgeCandidates(plots, { width, height: width }), preferredIds),
  ];

  test("appear as the plan grows", () => {
    expect(numbered(terrace, 400)).toEqual([]);
    expect(numbered(terrace, 1000)).toEqual(["1", "3"]);
    expect(numbered(terrace, 1400)).toEqual(["1", "2", "3", "4"]);
  });

  test("go to the plots that come first", () => {
    expect(numbered(terrace.toReversed(), 1000)).toEqual(["4", "2"]);
  });

  test("go to a filter's matches before the rest", () => {
    expect(numbered(terrace, 1000, new Set(["2"]))).toEqual(["2", "4"]);
  });

  test("show once on a block of flats", () => {
    expect(numbered([plotAt("1", 0.2, 0.2), plotAt("2", 0.2, 0.2)], 400)).toEqual(["1"]);
  });

  test("never overlap, however long they are", () => {
    const share = fc.integer({ min: 0, max: 1000 }).map((n) => n / 1000);
    const sites = fc.array(fc.tuple(share, share, fc.integer({ min: 1, max: 8 })), {
      minLength: 40,
      maxLength: 80,
    });
    fc.assert(
      fc.property(sites, (site) => {
        const plots = site.map(([x, y, length], index) => ({
          ...plotAt(String(index), x, y),
          plotNumber: "8".repeat(length),
        }));
        const ids = new Set(numbered(plots, 400));
        const badges = plots.filter((plot) => ids.has(plot.id));
        const overlap = (a, b) => {
          const stretch = (badgeWidth(a.plotNumber) + badgeWidth(b.plotNumber)) / 2 - BADGE_SIZE;
          const across = Math.max(0, Math.abs(a.hotspotX - b.hotspotX) * 400 - stretch);
          return a !== b && Math.hypot(across, (a.hotspotY - b.hotspotY) * 400) < BADGE_SIZE - 1e-6;
        };
        expect(badges.filter((a) => badges.some((b) => overlap(a, b)))).toEqual([]);
      }),
      { seed: 3, numRuns: 50 },
    );
  });
});
