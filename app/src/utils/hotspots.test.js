import { plotAtTap } from "./hotspots";

const SIZE = { width: 1000, height: 500 };

const plotAt = (id, hotspotX, hotspotY) => ({ id, plotNumber: id, hotspotX, hotspotY });

describe("a tap", () => {
  const plots = [plotAt("1", 0.5, 0.5), plotAt("2", 0.52, 0.5), plotAt("3", 0.5, 0.53)];

  test("picks the nearest plot on screen, not the nearest in picture coordinates", () => {
    expect(plotAtTap(plots, { x: 0.511, y: 0.5 }, SIZE).id).toBe("2");
    expect(plotAtTap(plots, { x: 0.512, y: 0.53 }, SIZE).id).toBe("3");
  });

  test("out of every plot's reach picks none", () => {
    expect(plotAtTap(plots, { x: 0.6, y: 0.5 }, SIZE)).toBeNull();
  });

  test("on a block of flats goes through them in turn", () => {
    const flats = [plotAt("1", 0.2, 0.2), plotAt("2", 0.2, 0.2), plotAt("3", 0.9, 0.9)];
    const after = (selectedId) => plotAtTap(flats, { x: 0.2, y: 0.2 }, SIZE, selectedId).id;
    expect([after(null), after("1"), after("2"), after("3")]).toEqual(["1", "2", "1", "1"]);
  });
});
