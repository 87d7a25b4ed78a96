import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS, fromNow } from "../../test/builders/catalogue.js";
import { startServer } from "../../test/server.js";

const setUp = async (t, fields) => {
  const server = await startServer(t);
  const development = await server.make.development(fields);
  const editor = await server.make.editor({ displayName: "Sales desk" });
  return { ...server, development, editor, site: `/editor/developments/${development.id}` };
};

test("the second to reserve a plot is told who was first, and a repeat of the first is not", async (t) => {
  const { editor, development } = await setUp(t);
  const [{ id, updatedAt: expectedUpdatedAt }] = development.plots;
  const reserve = (key) =>
    editor.patch(
      `/editor/plots/${id}`,
      { status: "reserved", expectedUpdatedAt },
      { headers: { "idempotency-key": key } },
    );
  const first = randomUUID();
  assert.equal((await reserve(first)).status, 200);
  await editor.patch(`/editor/plots/${id}`, { priceGbp: 440_000 });

  const [rival, repeat] = [await reserve(randomUUID()), await reserve(first)];
  assert.deepEqual(
    [rival.status, rival.body.error.fields],
    [409, { status: "Sales desk has already marked plot 1 as reserved." }],
  );
  assert.deepEqual(
    [repeat.body.error.current.status, repeat.body.error.fields],
    ["reserved", undefined],
  );
});

test("a record that a colleague has saved since is not deleted", async (t) => {
  const { editor, make, development } = await setUp(t, { status: "draft" });
  const cases = [
    ["plots", development.plots[0], { priceGbp: 440_000 }],
    ["house-types", await make.houseType(development), { bedrooms: 4 }],
    ["offers", await make.offer(development), { title: "Carpets" }],
    ["media", await make.media(development), { title: "The green" }],
    ["developments", development, { town: "Romsey" }],
  ];
  for (const [list, record, fields] of cases) {
    const path = `/editor/${list}/${record.id}`;
    const remove = ({ updatedAt }) => editor.delete(`${path}?expectedUpdatedAt=${updatedAt}`);
    const { body: saved } = await editor.patch(path, fields);
    const refused = await remove(record);
    assert.deepEqual([refused.status, refused.body.error.current], [409, saved], list);
    assert.equal((await remove(saved)).status, 204, list);
  }
});

test("a draft goes with its parts and its timed release, unless a colleague has added to it", async (t) => {
  const { editor, make, db, development, site } = await setUp(t, {
    status: "draft",
    publishAt: fromNow(DAY_MS),
  });
  await make.offer(development);
  const refused = await editor.delete(`${site}?expectedVersion=${development.version}`);
  assert.equal(refused.status, 409);

  const { version } = refused.body.error.current;
  assert.equal((await editor.delete(`${site}?expectedVersion=${version}`)).status, 204);
  assert.deepEqual((await editor.get("/editor/developments")).body, []);
  for (const table of ["plots", "houseTypes", "rooms", "offers", "salesSuites"]) {
    assert.deepEqual(await db.selectFrom(table).selectAll().execute(), [], table);
  }
  const state = await db.selectFrom("catalogueState").selectAll().executeTakeFirst();
  assert.deepEqual([state.lastDueAt, state.nextDueAt], [null, null]);
});

test("a development that was once released cannot be deleted, even as a draft again", async (t) => {
  const { editor, site } = await setUp(t);
  await editor.patch(site, { status: "draft" });
  assert.match((await editor.delete(site)).body.error.message, /can only be archived/);
});

test("moving a picture is one save, which keeps a colleague's move and edits nothing", async (t) => {
  const { editor, make, guest, app, development } = await setUp(t);
  const media = {};
  for (const title of "ABCD") media[title] = await make.media(development, { title });
  const place = (title, beforeId) =>
    editor.put(`/editor/media/${media[title].id}/place`, { beforeId });
  const shown = async () => (await guest.get(`/developments/${development.id}`)).body.media;
  const order = async () => (await shown()).map(({ title }) => title).join("");

  await Promise.all([place("B", media.A.id), place("C", null)]);
  assert.equal(await order(), "BADC");
  assert.equal((await shown())[0].updatedAt, media.B.updatedAt);
  assert.equal((await place("C", randomUUID())).status, 409);

  app.catalogue.onWrite(() => Promise.reject(new Error("The save failed at its end")));
  assert.equal((await place("C", media.B.id)).status, 500);
  assert.equal(await order(), "BADC");
});

test("a running offer can be ended now, and one that has not started cannot", async (t) => {
  const { editor, make, guest, development } = await setUp(t);
  const end = ({ id }) => editor.post(`/editor/offers/${id}/end`);
  const running = await make.offer(development);

  const { body: ended } = await end(running);
  assert.deepEqual((await guest.get("/developments")).body[0].offers, []);
  assert.deepEqual((await end(running)).body, ended);
  assert.equal(
    (await end(await make.offer(development, { startsAt: fromNow(DAY_MS) }))).status,
    409,
  );
});
