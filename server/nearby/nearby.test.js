import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { placesAround } from "../../domain/nearby.js";
import { DAY_MS, fromNow } from "../test/builders/catalogue.js";
import { DARTMOOR, loadPlaces, placeAt } from "../test/builders/places.js";
import { startServer } from "../test/server.js";
import { placesInReach, replaceLists, toPlaceRow } from "./placeStore.js";

async function setUp(t, places, position = DARTMOOR) {
  const server = await startServer(t);
  const { id } = await server.make.development(position);
  if (places) await loadPlaces(server, places);
  const get = () => server.guest.get(`/developments/${id}/nearby`);
  const listed = async () => (await get()).body.map((place) => `${place.name} ${place.distanceM}`);
  return { server, id, get, listed };
}

test("places within 2 km come nearest first, with their sources", async (t) => {
  const school = placeAt(850, "school", "St Mary's Primary", "primary");
  const { get, listed } = await setUp(t, [
    placeAt(-1999, "school", "Edge"),
    placeAt(2001, "school", "Beyond"),
    school,
  ]);
  assert.deepEqual(await listed(), ["St Mary's Primary 850", "Edge 1999"]);
  const { body, headers } = await get();
  assert.deepEqual(body[0], { ...school, distanceM: 850 });
  assert.equal(headers.get("x-loaded-categories"), "school,transport");
  const credits = headers.get("x-credits").split(",").map(decodeURIComponent);
  assert.equal(credits[0], "Places © the parish, 2026");
});

test("railway stations need no import, and give way to imported ones", async (t) => {
  const { server, get } = await setUp(t, null, { lat: 50.989, lng: -1.499 });
  const names = async () => (await get()).body.map((place) => place.name);
  assert.deepEqual(await names(), ["Romsey"]);
  assert.equal((await get()).headers.get("x-loaded-categories"), "transport");
  assert.equal((await get()).headers.get("x-only-stations"), "true");

  const station = { category: "transport", kind: "rail", lat: 50.99253, lng: -1.49314 };
  await loadPlaces(server, [{ ...station, name: "Romsey Rail Station" }]);
  assert.deepEqual(await names(), ["Romsey Rail Station"]);
  assert.equal((await get()).headers.get("x-only-stations"), "false");
});

test("stops across a road are one row, but distant namesakes and stations are not", async (t) => {
  const { listed } = await setUp(t, [
    placeAt(130, "transport", "Mill Lane", "bus"),
    placeAt(100, "transport", "Mill Lane", "bus"),
    placeAt(150, "transport", "Mill Lane", "rail"),
    placeAt(1500, "transport", "Mill Lane", "bus"),
  ]);
  assert.deepEqual(await listed(), ["Mill Lane 100", "Mill Lane 150", "Mill Lane 1500"]);
});

test("a lookup is kept for 30 days, or until an import or a move", async (t) => {
  const { server, id, listed } = await setUp(t, [placeAt(100, "shop", "Old")]);
  const age = (days) =>
    server.db
      .updateTable("amenityLookups")
      .set({ fetchedAt: fromNow(-days * DAY_MS) })
      .execute();
  await listed();
  await server.db.updateTable("places").set({ name: "Renamed" }).execute();
  await age(29);
  assert.deepEqual(await listed(), ["Old 100"]);
  await age(31);
  assert.deepEqual(await listed(), ["Renamed 100"]);

  await loadPlaces(server, [placeAt(500, "shop", "New")]);
  assert.deepEqual(await listed(), ["New 500"]);
  await server.change.development(id, { lat: placeAt(200).lat });
  assert.deepEqual(await Promise.all([listed(), listed()]), [["New 300"], ["New 300"]]);
});

test("an import that fails while storing leaves the old places", async (t) => {
  const { server, listed } = await setUp(t, [placeAt(100, "shop", "Old")]);
  const lists = [{ id: "test", credit: null, categories: ["shop"] }];
  const batches = ["New", null].map((name) => [toPlaceRow("test", placeAt(1, "shop", name))]);
  await assert.rejects(replaceLists(server.db, lists, batches), /null/i);
  assert.deepEqual(await listed(), ["Old 100"]);
});

test("the indexed query misses nothing within the radius, from Scilly to Shetland", async (t) => {
  const server = await startServer(t);
  const offset = (reach) => fc.integer({ min: -1000, max: 1000 }).map((n) => (n / 1000) * reach);
  const offsets = fc.array(fc.tuple(offset(0.02), offset(0.04)), { minLength: 100 });
  const property = fc.asyncProperty(fc.integer({ min: 49, max: 61 }), offsets, async (lat, all) => {
    const origin = { lat, lng: 0 };
    const places = all.map(([north, lng]) => ({
      category: "shop",
      name: "A",
      lat: lat + north,
      lng,
    }));
    await loadPlaces(server, places);
    const found = await placesInReach(server.db, origin).execute();
    assert.equal(placesAround(origin, found).length, placesAround(origin, places).length);
  });
  await fc.assert(property, { seed: 6, numRuns: 15 });
});

test("drafts, archived and unknown developments have no places", async (t) => {
  const { server, id, get } = await setUp(t);
  assert.equal((await get()).status, 200);
  await server.change.development(id, { status: "archived" });
  const draft = await server.make.development({ status: "draft" });
  for (const hidden of [id, draft.id, randomUUID()]) {
    assert.equal((await server.guest.get(`/developments/${hidden}/nearby`)).status, 404);
  }
});
