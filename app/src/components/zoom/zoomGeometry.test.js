import fc from "fast-check";
import {
  areaInView,
  centreOf,
  clampView,
  frameOf,
  pointAt,
  positionOf,
  reframe,
  viewPlacing,
  viewRevealing,
  viewShowing,
  zoomAbout,
} from "./zoomGeometry";

const SEEDED = { seed: 3, numRuns: 200 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, reserve: 0 };

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const sizes = (min, max) => fc.record({ width: between(min, max), height: between(min, max) });
const points = fc.record({ x: between(0, 1), y: between(0, 1) });
const views = fc.record({ scale: between(0, 20), x: between(-9e3, 9e3), y: between(-9e3, 9e3) });
const frames = (insets) =>
  fc
    .record({ viewport: sizes(320, 1200), picture: sizes(200, 4000) })
    .map((shape) => frameOf({ ...shape, insets, maxSide: 2400 }));

const phone = frameOf({
  viewport: { width: 400, height: 600 },
  picture: { width: 2000, height: 1500 },
  insets: NO_INSETS,
  maxSide: 2400,
});

const expectNear = (actual, expected) => {
  expect(actual.x).toBeCloseTo(expected.x, 5);
  expect(actual.y).toBeCloseTo(expected.y, 5);
};

test("a wide picture fits a phone's width", () => {
  expect(phone).toMatchObject({ width: 400, height: 300, maxScale: 6 });
});

test("a tap on a point reports that point, whatever the zoom and the picture's shape", () => {
  fc.assert(
    fc.property(frames(NO_INSETS), views, points, (frame, wanted, point) => {
      const view = clampView(frame, wanted);
      expectNear(pointAt(frame, view, positionOf(frame, view, point)), point);
    }),
    SEEDED,
  );
});

test("no move leaves a gap at an edge that the picture could cover", () => {
  fc.assert(
    fc.property(frames(NO_INSETS), views, (frame, wanted) => {
      const view = clampView(frame, wanted);
      const start = positionOf(frame, view, { x: 0, y: 0 });
      const end = positionOf(frame, view, { x: 1, y: 1 });
      for (const [axis, side] of [
        ["x", frame.viewport.width],
        ["y", frame.viewport.height],
      ]) {
        const spare = Math.max(0, side - (end[axis] - start[axis])) / 2 + 1e-6;
        expect(start[axis]).toBeLessThanOrEqual(spare);
        expect(side - end[axis]).toBeLessThanOrEqual(spare);
      }
    }),
    SEEDED,
  );
});

test("zooming in keeps what is under the fingers there, up to the largest scale", () => {
  fc.assert(
    fc.property(views, points, between(1, 9), (wanted, share, factor) => {
      const view = clampView(phone, { ...wanted, scale: wanted.scale + 2 });
      const fingers = { x: share.x * 400, y: share.y * 600 };
      const zoomed = zoomAbout(phone, view, fingers, factor);
      expectNear(pointAt(phone, zoomed, fingers), pointAt(phone, view, fingers));
      expect(zoomed.scale).toBeCloseTo(Math.min(view.scale * factor, phone.maxScale));
    }),
    SEEDED,
  );
});

test("any point can be brought out from under the controls", () => {
  const insets = { top: 60, bottom: 40, left: 0, reserve: 140 };
  fc.assert(
    fc.property(frames(insets), views, points, (frame, wanted, point) => {
      const view = viewRevealing(frame, clampView(frame, wanted), point);
      const { y } = positionOf(frame, view, point);
      expect(y).toBeGreaterThan(insets.top - 1e-6);
      expect(y).toBeLessThan(frame.viewport.height - insets.bottom - insets.reserve + 1e-6);
    }),
    SEEDED,
  );
});

test("any points can be shown together, clear of the controls", () => {
  const insets = { top: 100, bottom: 50, left: 80, reserve: 160 };
  fc.assert(
    fc.property(frames(insets), fc.array(points, { minLength: 1 }), (frame, wanted) => {
      const view = viewShowing(frame, wanted);
      for (const { x, y } of wanted.map((point) => positionOf(frame, view, point))) {
        expect(x).toBeGreaterThan(insets.left - 1e-6);
        expect(x).toBeLessThan(frame.viewport.width + 1e-6);
        expect(y).toBeGreaterThan(insets.top - 1e-6);
        expect(y).toBeLessThan(frame.viewport.height - insets.bottom + 1e-6);
      }
    }),
    SEEDED,
  );
});

test("the area in view is the viewport and its margin, as far as the picture reaches", () => {
  const area = areaInView(phone, { scale: 4, x: 600, y: 0 }, 100);
  expect(area).toEqual({
    left: 0,
    top: expect.closeTo(1 / 6),
    right: 0.3125,
    bottom: expect.closeTo(5 / 6),
  });
});

test("a point already in the clear is not moved", () => {
  const view = { scale: 3, x: 20, y: -10 };
  expectNear(viewRevealing(phone, view, { x: 0.5, y: 0.5 }), view);
});

test("turning the phone keeps the same house in the middle", () => {
  const turned = frameOf({
    viewport: { width: 600, height: 400 },
    picture: { width: 2000, height: 1500 },
    insets: NO_INSETS,
    maxSide: 2400,
  });
  const house = { x: 0.3, y: 0.6 };
  const view = reframe(phone, turned, viewPlacing(phone, house, centreOf(phone), 4));
  expectNear(positionOf(turned, view, house), { x: 300, y: 200 });
});
