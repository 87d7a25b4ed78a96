import assert from "node:assert/strict";
import { test } from "node:test";
import { deleteById } from "../db/queries.js";
import { viewingRequest } from "../test/builders/viewings.js";
import { startServer } from "../test/server.js";

const SAM = { email: "sam@example.com", password: "correct horse battery" };

const isDeleted = async ({ guest }, { id }) =>
  (await guest.get(`/accounts/${id}/deletion`)).body.isDeleted;

test("deleting an account leaves only its viewing requests, and ends its token", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development();
  const [plot] = development.plots;
  const sam = await server.make.buyer({ authSubject: SAM.email });
  const saves = [
    await sam.put(`/favourites/${plot.id}`, { savedPriceGbp: 1, savedStatus: "available" }),
    await sam.put("/alert-preferences", {
      enabled: true,
      developmentIds: [],
      pushToken: "t".repeat(64),
    }),
    await sam.post("/viewing-requests", viewingRequest(development, { name: "Sam Carter" })),
  ];
  for (const { status } of saves) assert.ok(status < 300);

  assert.equal((await sam.delete("/account")).status, 204);

  for (const { name } of await server.db.introspection.getTables()) {
    const stored = JSON.stringify(await server.db.selectFrom(name).selectAll().execute());
    assert.ok(!stored.includes(sam.id) && !stored.includes(SAM.email), name);
  }
  const [kept] = (await (await server.make.editor()).get("/editor/viewing-requests")).body;
  assert.deepEqual([kept.name, kept.phone, kept.userId], ["Sam Carter", "+447700900123", null]);
  assert.equal((await server.guest.post("/auth/register", SAM)).status, 201);
  const { status, body } = await sam.get("/favourites");
  assert.deepEqual([status, body.error.code], [401, "account_deleted"]);
  assert.equal(await isDeleted(server, sam), true);
});

test("a user who is merely unknown, as after a restore, gets the ordinary 401", async (t) => {
  const server = await startServer(t);
  const [sam, kim] = [await server.make.buyer(), await server.make.buyer()];
  await deleteById(server.db, "users", sam.id);

  const { status, body } = await sam.get("/favourites");
  assert.deepEqual([status, body.error.code], [401, "unauthorised"]);
  assert.deepEqual([await isDeleted(server, sam), await isDeleted(server, kim)], [false, false]);
});

test("an editor is told what nobody else could edit", async (t) => {
  const { make } = await startServer(t);
  const shared = await make.development({ name: "Kiln Copse" });
  const own = await make.development({ name: "Withy Meadows" });
  await make.development({ name: "Someone Else’s" });
  const standing = async (user) => Object.values((await user.get("/account")).body);
  const erin = await make.editor({ developmentIds: [shared.id, own.id] });
  assert.deepEqual(await standing(await make.buyer()), [false, []]);
  assert.deepEqual(await standing(erin), [true, ["Kiln Copse", "Withy Meadows"]]);

  await make.editor({ developmentIds: [shared.id] });
  assert.deepEqual(await standing(erin), [false, ["Withy Meadows"]]);

  const head = await make.editor();
  assert.deepEqual(await standing(erin), [false, []]);
  assert.deepEqual(await standing(head), [false, ["Someone Else’s"]]);
});
