import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, fromNow } from "../../server/test/builders/catalogue.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { loseSignal } from "../support/network.js";
import { renderedDuring } from "../support/renders.js";
import { press, see, seeNo, text } from "../support/see.js";

const SOON = { status: "coming_soon", priceGbp: null };
const HOUR_MS = DAY_MS / 24;
const withClock = { prepare: (page) => page.clock.install() };

const setUp = async (t, inMs) => {
  const server = await startServer(t);
  const development = await server.make.development({ plots: [{}, SOON, SOON] });
  const release = await server.make.release(development, { releaseAt: fromNow(inMs) });
  return { server, development, release, path: `/developments/${development.id}` };
};

test("the time is on the map's row, the development and its waiting plots, and counts down in the last day", async (t) => {
  const { server, release } = await setUp(t, 3 * DAY_MS);
  const when = /^New homes released \w+day \d\d:\d\d$/;
  const page = await openApp(server, "/");
  await see(page.getByTestId("development-row"), when);
  await seeNo(page, /to go$/);
  await page.getByTestId("development-row").click();
  await see(page.getByTestId("release-banner"), when);
  await press(page, /^Plot 2.*New homes released/);
  await see(page.getByTestId("plot-details"), when);

  await server.change.release(release.id, { releaseAt: fromNow(HOUR_MS / 2) });
  await see(page, /^\d+ min \d\d s to go$/);
  await assertAccessible(page);
  const countdown = text(page, /to go$/);
  const tick = async () => seeNo(page, await countdown.textContent());
  const redrawn = await renderedDuring(
    page.getByTestId("plot-details").locator("[data-testid]"),
    tick,
  );
  assert.deepEqual(redrawn, ["countdown"]);
});

test("an open screen turns to the prices at the time, with the stream blocked", async (t) => {
  const { server, release, path } = await setUp(t, HOUR_MS / 2);
  server.faults.blockStream();
  const page = await openApp(server, path, withClock);
  await see(page, /to go$/);

  // The phone's clock is ahead of the server's. After this poll, the next is too late to help.
  const polled = page.waitForResponse(/\/api\/plots\?since=/);
  await page.clock.pauseAt(Date.parse(release.releaseAt));
  await polled;
  await page.clock.runFor(1000);
  await see(page, "Checking for the prices…");
  await server.change.release(release.id, { releaseAt: null });
  await page.clock.resume();
  await see(page, "From £410,000");
  await seeNo(page, /^New homes/);
});

test("offline, a release whose time has passed is only said to have been due", async (t) => {
  const { server, release, path } = await setUp(t, HOUR_MS / 2);
  const page = await openApp(server, path, withClock);
  await see(page, /to go$/);
  const regainSignal = await loseSignal(server, page);
  await page.clock.fastForward(HOUR_MS);
  await see(page, /^New homes were due/);
  await see(page, "Reconnect to see if they are on sale.");

  await server.change.release(release.id, { releaseAt: null });
  await regainSignal();
  await page.clock.fastForward(60_000);
  await see(page, "From £410,000");
});

test("an alert's link opens on its plots, and leads to them all", async (t) => {
  const { server, release, path } = await setUp(t, DAY_MS);
  await server.change.release(release.id, { releaseAt: null });
  const ids = release.plots.map(({ plotId }) => plotId);
  const page = await openApp(server, `${path}?plots=${ids}`);
  await see(page, "2 new homes");
  await see(page, "From £410,000 · Winchester");
  await seeNo(page, /^Plot 1/);
  await assertAccessible(page);
  await press(page, "See all plots");
  await see(page, "3 plots");

  await page.goto(`${path}?plots=gone`);
  await see(page, "These homes are no longer listed");
});
