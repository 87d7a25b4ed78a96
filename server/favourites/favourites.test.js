import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MOST_FAVOURITES } from "../../domain/favourites.js";
import { startServer } from "../test/server.js";

const SAVED = { savedPriceGbp: 400_000, savedStatus: "available" };
const SEEN = { savedPriceGbp: 390_000, savedStatus: "reserved" };

const setUp = async (t) => {
  const server = await startServer(t);
  const development = await server.make.development({ plots: [{}, {}, {}] });
  const buyer = await server.make.buyer();
  const ids = development.plots.map((plot) => plot.id);
  const savedIds = async (user = buyer) =>
    (await user.get("/favourites")).body.map((favourite) => favourite.plotId);
  return { server, development, buyer, ids, savedIds };
};

const withNewKey = () => ({ headers: { "idempotency-key": randomUUID() } });

test("a favourite is saved once, for its owner alone, and can be removed twice", async (t) => {
  const { server, buyer, ids, savedIds } = await setUp(t);
  const path = `/favourites/${ids[0]}`;
  await buyer.put(path, SAVED);
  const { createdAt, ...saved } = (await buyer.put(path, SAVED)).body;
  assert.deepEqual(saved, { userId: buyer.id, plotId: ids[0], ...SAVED });
  assert.ok(Date.parse(createdAt) <= Date.now());

  const other = await server.make.buyer();
  await other.delete(path);
  assert.deepEqual([await savedIds(), await savedIds(other)], [[ids[0]], []]);
  assert.equal((await server.guest.get("/favourites")).status, 401);

  assert.deepEqual(
    [(await buyer.delete(path)).status, (await buyer.delete(path)).status],
    [204, 204],
  );
  assert.deepEqual(await savedIds(), []);
});

test("clearing a badge moves the saved values, and never creates a favourite", async (t) => {
  const { buyer, ids, savedIds } = await setUp(t);
  await buyer.put(`/favourites/${ids[0]}`, SAVED);
  const { body } = await buyer.patch(`/favourites/${ids[0]}`, SEEN);
  assert.deepEqual([body.savedPriceGbp, body.savedStatus], [390_000, "reserved"]);
  assert.equal((await buyer.patch(`/favourites/${ids[1]}`, SEEN)).status, 404);
  assert.deepEqual(await savedIds(), [ids[0]]);
});

test("a merge drops duplicates and unknown plots, and the account's values win", async (t) => {
  const { server, buyer, ids } = await setUp(t);
  const draft = await server.make.development({ status: "draft" });
  await buyer.put(`/favourites/${ids[0]}`, SEEN);
  const plotIds = [ids[0], ids[1], ids[1], randomUUID(), draft.plots[0].id];
  const { body } = await buyer.post("/favourites/merge", {
    favourites: plotIds.map((plotId) => ({ plotId, ...SAVED })),
  });
  assert.deepEqual(Object.fromEntries(body.map((row) => [row.plotId, row.savedPriceGbp])), {
    [ids[0]]: 390_000,
    [ids[1]]: 400_000,
  });
});

test("a change sent again does not undo what another phone did in between", async (t) => {
  const { buyer, ids, savedIds } = await setUp(t);
  const path = `/favourites/${ids[0]}`;
  const guestList = { favourites: [{ plotId: ids[0], ...SAVED }] };
  const [saving, merging, removing] = [withNewKey(), withNewKey(), withNewKey()];
  await buyer.put(path, SAVED, saving);
  await buyer.post("/favourites/merge", guestList, merging);
  await buyer.delete(path, removing);

  assert.equal((await buyer.put(path, SAVED, saving)).status, 204);
  assert.deepEqual((await buyer.post("/favourites/merge", guestList, merging)).body, []);

  await buyer.put(path, SAVED, withNewKey());
  await buyer.delete(path, removing);
  assert.deepEqual(await savedIds(), [ids[0]]);
});

test("a withdrawn or deleted plot cannot be saved, but stays with those who had saved it", async (t) => {
  const { server, development, buyer, ids, savedIds } = await setUp(t);
  await buyer.put(`/favourites/${ids[0]}`, SAVED);
  await server.change.deletePlot(ids[0]);
  await server.change.development(development.id, { status: "archived" });
  assert.equal((await buyer.put(`/favourites/${ids[1]}`, SAVED)).status, 404);
  assert.deepEqual(await savedIds(), [ids[0]]);
});

test("a merge puts back a favourite whose plot is withdrawn or deleted", async (t) => {
  const { server, development, buyer, ids, savedIds } = await setUp(t);
  await server.change.deletePlot(ids[0]);
  await server.change.development(development.id, { status: "archived" });
  await buyer.post("/favourites/merge", {
    favourites: ids.map((plotId) => ({ plotId, ...SAVED })),
  });
  assert.deepEqual((await savedIds()).sort(), ids.toSorted());
});

test("values that waited in one phone's queue do not replace later ones from another", async (t) => {
  const { server, buyer, ids } = await setUp(t);
  const see = async (method, savedPriceGbp, savedStatus = "available") => {
    const { body } = await buyer[method](`/favourites/${ids[0]}`, { savedPriceGbp, savedStatus });
    return body.savedPriceGbp;
  };
  const change = (fields) => server.change.plot(ids[0], fields);
  await see("put", 450_000);
  for (const priceGbp of [440_000, 430_000, 420_000]) await change({ priceGbp });

  assert.equal(await see("patch", 430_000), 430_000);
  assert.deepEqual([await see("patch", 440_000), await see("put", 450_000)], [430_000, 430_000]);

  await change({ priceGbp: 450_000 });
  assert.equal(await see("patch", 450_000), 450_000);

  for (const status of ["reserved", "sold"]) await change({ status });
  assert.equal(await see("patch", null, "sold"), null);
  assert.deepEqual([await see("patch", 450_000), await see("patch", 123)], [null, null]);
});

test("favourites list newest first by when they were saved, never later than now", async (t) => {
  const { buyer, ids, savedIds } = await setUp(t);
  const times = ["2020-01-02T00:00:00Z", "2999-01-01T00:00:00Z", "2020-01-01T00:00:00Z"];
  const { body } = await buyer.post("/favourites/merge", {
    favourites: ids.map((plotId, i) => ({ plotId, ...SAVED, createdAt: times[i] })),
  });
  assert.deepEqual(await savedIds(), [ids[1], ids[0], ids[2]]);
  assert.ok(Date.parse(body[0].createdAt) <= Date.now());
});

test("bad input is refused by field and changes nothing", async (t) => {
  const { buyer, ids, savedIds } = await setUp(t);
  const refusedFields = ({ status, body }) => [status, ...Object.keys(body.error.fields)];
  assert.deepEqual(
    refusedFields(
      await buyer.put(`/favourites/${ids[0]}`, { savedPriceGbp: 1.5, savedStatus: "x" }),
    ),
    [400, "savedPriceGbp", "savedStatus"],
  );
  const favourites = Array(MOST_FAVOURITES + 1).fill({ plotId: ids[0], ...SAVED });
  assert.deepEqual(refusedFields(await buyer.post("/favourites/merge", { favourites })), [
    400,
    "favourites",
  ]);
  assert.deepEqual(await savedIds(), []);
});
