import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { openApp } from "../support/app.js";
import { fingersOn, spread } from "../support/fingers.js";
import { eventually } from "../support/lists.js";
import { commitsDuring, countCommits } from "../support/renders.js";
import { press } from "../support/see.js";
import {
  centreOf,
  hotspotsOn,
  makeSite,
  restingBox,
  tilesOn,
  zoomedBy,
} from "../support/sitePlan.js";

const MIDDLE = { x: 170, y: 430 };
/** It fills the screen, so that a zoom is free to move it either way. */
const TALL = { shape: { width: 1400, height: 2000 } };

const openSite = async (t, plotCount, options) => {
  const server = await startServer(t);
  const site = await makeSite(server, Array(plotCount).fill({}), options);
  const page = await openApp(server, `/developments/${site.id}/site`, {
    hasTouch: true,
    prepare: countCommits,
  });
  return { site, page, opening: await restingBox(page), fingers: await fingersOn(page) };
};

const assertNear = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not near ${expected}`);

/** The clock and the stream's heartbeat commit now and then. A gesture would on every stroke. */
const assertGestureCommitsNothing = (commitsByStroke) =>
  assert.equal(Math.min(...commitsByStroke), 0);

/** Fails unless the part of the picture that was under `position` still is. */
const assertHeldAt = (position, before, after, tolerance) => {
  assertNear(
    after.x + ((position.x - before.x) / before.width) * after.width,
    position.x,
    tolerance,
  );
  assertNear(
    after.y + ((position.y - before.y) / before.height) * after.height,
    position.y,
    tolerance,
  );
};

test("a pinch zooms about the fingers, and React commits nothing until they lift", async (t) => {
  const { page, opening, fingers } = await openSite(t, 25, TALL);
  await fingers.down(spread(MIDDLE, 80));
  const commits = [];
  for (const gap of [130, 180, 240]) {
    commits.push(await commitsDuring(page, () => fingers.moveTo(spread(MIDDLE, gap))));
  }
  await fingers.up();

  const pinched = await restingBox(page);
  assertGestureCommitsNothing(commits);
  assert.ok(pinched.width > opening.width * 1.8);
  assertHeldAt(MIDDLE, opening, pinched, 12);
});

test("hotspots regain their size when a pinch ends", async (t) => {
  const { page, opening, fingers } = await openSite(t, 25);
  const hotspot = page.getByTestId("hotspot-13");
  const { width } = await hotspot.boundingBox();
  await fingers.down(spread(MIDDLE, 80));
  await fingers.moveTo(spread(MIDDLE, 240));
  await fingers.up();

  assert.ok((await restingBox(page)).width > opening.width * 1.5);
  await eventually(async () => assertNear((await hotspot.boundingBox()).width, width, 0.5));
});

test("a drag moves the plan as far as its edge, commits nothing and picks no plot", async (t) => {
  const { page, fingers } = await openSite(t, 25);
  const zoomed = await zoomedBy(page, () => press(page, "Zoom in"));
  const from = await centreOf(page.getByTestId("hotspot-13"));
  const drag = async () => {
    await fingers.down([from]);
    await fingers.moveTo([{ ...from, x: from.x + 90 }]);
    await fingers.up();
    await restingBox(page);
  };
  const commits = [];
  for (let drags = 0; drags < 5; drags++) commits.push(await commitsDuring(page, drag));

  assert.ok(zoomed.x < -100);
  assertNear((await restingBox(page)).x, 0, 0.5);
  assertGestureCommitsNothing(commits);
  assert.equal(await page.getByTestId("plot-card").count(), 0);
});

test("a double tap zooms in about the finger", async (t) => {
  const { page, opening } = await openSite(t, 25, TALL);
  // Sent from inside the page, so that a busy machine cannot part the two taps.
  const tapTwice = ({ x, y }) => {
    for (const type of ["pointerdown", "pointerup", "pointerdown", "pointerup"]) {
      const buttons = Number(type === "pointerdown");
      const init = { clientX: x, clientY: y, pointerId: 1, pointerType: "mouse", buttons };
      document
        .elementFromPoint(x, y)
        .dispatchEvent(new PointerEvent(type, { ...init, bubbles: true }));
    }
  };
  const zoomed = await zoomedBy(page, () => page.evaluate(tapTwice, MIDDLE));
  assert.ok(zoomed.width > opening.width * 2);
  assertHeldAt(MIDDLE, opening, zoomed, 1);
});

test("the wheel zooms about the pointer, and the buttons step and reset", async (t) => {
  const { page, opening } = await openSite(t, 25, TALL);
  await page.mouse.move(MIDDLE.x, MIDDLE.y);
  const wheeled = await zoomedBy(page, () => page.mouse.wheel(0, -200));
  assert.ok(wheeled.width > opening.width);
  assertHeldAt(MIDDLE, opening, wheeled, 1);

  const closer = await zoomedBy(page, () => press(page, "Zoom in"));
  const further = await zoomedBy(page, () => press(page, "Zoom out"));
  assert.ok(closer.width > wheeled.width && further.width < closer.width);

  const whole = await zoomedBy(page, () => press(page, "Show the whole plan"));
  assertNear(whole.width, 390, 0.5);
});

for (const [name, shape] of [
  ["a wide plan", { width: 2400, height: 1000 }],
  ["a tall plan", { width: 1200, height: 2000 }],
]) {
  test(`on ${name}, a hotspot keeps its house and its size through zoom and rotation`, async (t) => {
    const { site, page } = await openSite(t, 25, { shape });
    const plot = site.plots.find(({ plotNumber }) => plotNumber === "13");
    await zoomedBy(page, () => press(page, "Zoom in"));
    const hotspot = page.getByTestId("hotspot-13");
    const { width } = await hotspot.boundingBox();

    for (const move of [
      () => press(page, "Zoom in"),
      () => page.setViewportSize({ width: 844, height: 500 }),
      () => press(page, "Show the whole plan"),
    ]) {
      const plan = await zoomedBy(page, move);
      const { x, y } = await centreOf(hotspot);
      assertNear(x, plan.x + plot.hotspotX * plan.width, 1);
      assertNear(y, plan.y + plot.hotspotY * plan.height, 1);
      assertNear((await hotspot.boundingBox()).width, width, 0.5);
    }
  });
}

test("a crowded plan shows few numbers when whole, and draws only what is near when zoomed in", async (t) => {
  const { page, fingers } = await openSite(t, 900);
  assert.ok((await hotspotsOn(page).count()) < 30);

  await page.mouse.move(MIDDLE.x, MIDDLE.y);
  await zoomedBy(page, () => page.mouse.wheel(0, -1000));
  await eventually(async () => assert.ok((await hotspotsOn(page).count()) > 100));
  const drawnArea = await tilesOn(page).evaluateAll((tiles) =>
    tiles.reduce((sum, tile) => sum + tile.clientWidth * tile.clientHeight, 0),
  );
  assert.ok(drawnArea < (2400 * 1800) / 3);

  const leftmost = () =>
    hotspotsOn(page).evaluateAll((all) =>
      Math.min(...all.map((one) => one.getBoundingClientRect().x)),
    );
  await fingers.down([{ x: 5, y: 500 }]);
  await fingers.moveTo([{ x: 385, y: 500 }]);
  await eventually(async () => assert.ok((await leftmost()) < 60));
});
