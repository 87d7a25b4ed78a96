import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../server/test/server.js";
import { generateCatalogue, loadCatalogue } from "./catalogue.js";

const options = { seed: 7, developments: 9, plotsEach: 30, now: Date.now() };

test("a seed always generates the same catalogue", () => {
  assert.deepEqual(generateCatalogue(options), generateCatalogue(options));
  assert.notDeepEqual(generateCatalogue(options), generateCatalogue({ ...options, seed: 8 }));
});

test("no two of 500 generated plots share a hotspot", () => {
  const [{ plots }] = generateCatalogue({ developments: 1, plotsEach: 500 });
  assert.equal(new Set(plots.map((plot) => `${plot.hotspotX} ${plot.hotspotY}`)).size, 500);
});

test("buyers see all of a loaded catalogue", async (t) => {
  const server = await startServer(t);
  await loadCatalogue(server.db, generateCatalogue(options));
  const { plots, developments } = (await server.guest.get("/plots")).body;
  assert.equal(plots.length, 270);
  assert.equal(new Set(developments.map(({ lat }) => lat)).size, 9);
});
