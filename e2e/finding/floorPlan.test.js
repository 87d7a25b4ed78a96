import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { press, see } from "../support/see.js";
import { drawPicture, restingBox, zoomedBy } from "../support/sitePlan.js";

test("a floor plan opens whole, zooms on its largest copy, and switches floors", async (t) => {
  const server = await startServer(t);
  const imageUrl = await drawPicture(server, { width: 2400, height: 2400 });
  const floorPlans = ["Ground floor", "First floor"].map((floorLabel) => ({
    floorLabel,
    imageUrl,
    rooms: [],
  }));
  const { plots } = await server.make.development({ houseTypes: [{ floorPlans }] });
  const page = await openApp(server, `/plots/${plots[0].id}/floor-plan`);

  assert.equal((await restingBox(page)).width, 390);
  assert.ok((await zoomedBy(page, () => press(page, "Zoom in"))).width > 600);
  await page.waitForFunction(() => [...document.images].some((one) => one.naturalWidth === 2400));
  await assertAccessible(page);

  await press(page, "First floor", "radio");
  await page.getByRole("img", { name: "First floor plan" }).waitFor();
});

test("opening a plot keeps every floor, for when the signal goes", async (t) => {
  const server = await startServer(t);
  const floorPlans = [];
  for (const [floorLabel, width] of [
    ["Ground floor", 900],
    ["First floor", 800],
  ]) {
    floorPlans.push({ floorLabel, imageUrl: await drawPicture(server, { width, height: 600 }) });
  }
  const { plots } = await server.make.development({ houseTypes: [{ floorPlans }] });
  const page = await openApp(server, `/plots/${plots[0].id}`);
  const upstairs = server.origin + floorPlans[1].imageUrl;
  await page.waitForFunction((url) => performance.getEntriesByName(url).length > 0, upstairs);

  await page.context().setOffline(true);
  await see(page, /^Offline – /);
  await press(page, "First floor", "radio");
  await page.waitForFunction(() => [...document.images].some((one) => one.naturalWidth === 800));
});
