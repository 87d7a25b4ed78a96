import assert from "node:assert/strict";
import { test } from "node:test";
import { DARTMOOR, loadPlaces } from "../../server/test/builders/places.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { press, see, seeNo, text } from "../support/see.js";

const setUp = async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development(DARTMOOR);
  await loadPlaces(server);
  return { server, open: () => openApp(server, `/developments/${id}/nearby`) };
};

test("acceptance check 12: with no cache and a failing source, Nearby offers Retry", async (t) => {
  const { server, open } = await setUp(t);
  const recover = server.faults.add({ path: "/api/.*/nearby", status: 503 });
  const page = await open();
  await see(page, "Local information unavailable");
  await assertAccessible(page);

  recover();
  await press(page, "Retry");
  await see(page, "St Mary’s Primary");
  await seeNo(page, "Local information unavailable");
});

test("Nearby lists places by group, nearest first, and shows them on a map", async (t) => {
  const page = await (await setUp(t)).open();
  await see(page, "Information about shops is unavailable.");
  await see(page, "Places © the parish, 2026");
  assert.deepEqual(await text(page, /^[\d,]+ m$/).allTextContents(), [
    ...["850 m", "1,250 m"],
    ...["100 m", "200 m", "300 m", "400 m", "500 m", "1,900 m"],
  ]);
  await assertAccessible(page);
  await press(page, /^Show all 9/);
  await see(page, "Stop 8");

  await press(page, "Map", "radio");
  await seeNo(page, "Moor Halt");
  await press(page, "Moor Halt, Railway station, 1,900 metres");
  await see(page, "Moor Halt");
  await assertAccessible(page);

  await press(page, "Schools only", "checkbox");
  await seeNo(page, "Moor Halt");
  await press(page, /^Moor Academy/);
  await see(page, "Secondary school");
});
