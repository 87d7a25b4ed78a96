import fc from "fast-check";
import { cameraToFit, MAX_ZOOM, MIN_ZOOM, project, unproject } from "./camera";
import { cameraToOpen, clusterPlaces, overlaps } from "./clusters";

const view = { width: 390, height: 440 };
const sizeOf = (members) => ({ width: members.length === 1 ? 68 : 36, height: 36 });
const holds = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 60 });

// A coarse grid, so that some places share a position, at the scale of a street or of a region.
const anyPlaces = fc
  .tuple(
    fc.constantFrom(0.0001, 0.1),
    fc.array(fc.tuple(fc.nat(12), fc.nat(12)), { minLength: 1, maxLength: 60, size: "max" }),
  )
  .map(([step, cells]) =>
    cells.map(([row, column], id) => ({ id, lat: 50.6 + row * step, lng: -2 + column * step })),
  );
const anyZoom = fc.integer({ min: MIN_ZOOM * 2, max: MAX_ZOOM * 2 }).map((halves) => halves / 2);

test("the projection is the one in Google's documentation, and reverses", () => {
  const chicago = { lat: 41.85, lng: -87.65 };
  const { x, y } = project(chicago, 3);
  expect([Math.floor(x), Math.floor(y)]).toEqual([525, 761]);
  expect(unproject({ x, y }, 3).lat).toBeCloseTo(chicago.lat, 9);
});

test("a fitted camera shows every place with room for its pin", () => {
  holds(anyPlaces, (places) => {
    const camera = cameraToFit(places, view);
    const inner = { ...project(camera, camera.zoom), width: 390 - 68, height: 440 - 36 };
    return places.every((place) =>
      overlaps({ ...project(place, camera.zoom), width: 0, height: 0 }, inner),
    );
  });
});

test("every place is in exactly one pin, and no pin hides another", () => {
  holds(anyPlaces, fc.oneof(anyZoom, fc.constant(MAX_ZOOM)), (places, zoom) => {
    const pins = clusterPlaces(places, zoom, sizeOf);
    const members = pins.flatMap((pin) => pin.members).sort((a, b) => a.id - b.id);
    expect(members).toEqual(places);
    expect(pins.some((a) => pins.some((b) => a !== b && overlaps(a, b)))).toBe(false);
  });
});

test("tapping clusters always ends at a place's own pin, even where places share a position", () => {
  holds(anyPlaces, (places) => {
    let zoom = MIN_ZOOM;
    const pinOfFirst = () =>
      clusterPlaces(places, zoom, sizeOf).find(({ members }) => members.includes(places[0]));
    for (let taps = 0; pinOfFirst().members.length > 1; taps += 1) {
      expect(taps).toBeLessThan(8);
      ({ zoom } = cameraToOpen(pinOfFirst().members, { zoom, view, sizeOf }));
    }
  });
});
