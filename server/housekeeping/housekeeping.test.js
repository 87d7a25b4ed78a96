import assert from "node:assert/strict";
import { readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { holdingMedia } from "../media/keeping/holds.js";
import { DAY_MS } from "../test/builders/catalogue.js";
import { makePicture } from "../test/builders/pictures.js";
import { fillEveryTable, snapshot, takeBackup } from "../test/installation.js";
import { startServer } from "../test/server.js";
import { keepHouse } from "./index.js";

async function setUp(t) {
  const server = await startServer(t);
  await server.make.editor();
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const after = (days) => {
    t.mock.timers.tick(days * DAY_MS);
    return keepHouse(server);
  };
  const isServed = async (url) => (await fetch(server.origin + url, { method: "HEAD" })).ok;
  return { server, after, isServed };
}

test("an upload goes once no record, drafts included, has named it for seven days", async (t) => {
  const { server, after, isServed } = await setUp(t);
  const urls = [];
  for (let count = 0; count < 6; count++) urls.push(await makePicture(server));
  const [replaced, hero, plan, type, floor, pasted] = urls;
  const draft = await server.make.development({
    status: "draft",
    heroMediaUrl: replaced,
    sitePlanImageUrl: plan,
    houseTypes: [{ imageUrl: type, floorPlans: [{ floorLabel: "Ground", imageUrl: floor }] }],
  });
  await server.make.media(draft, { url: `https://homes.example.com${pasted}` });
  await writeFile(path.join(server.settings.mediaDir, "notes.txt"), "The operator's own");
  await after(1);
  await server.change.development(draft.id, { heroMediaUrl: hero });
  await after(30);

  await after(6.9);
  assert.equal(await isServed(replaced), true);
  await after(0.1);

  assert.deepEqual(await Promise.all(urls.map(isServed)), [false, ...Array(5).fill(true)]);
  assert.equal(await isServed("/media/notes.txt"), true);
});

test("being named, however briefly, starts the seven days again", async (t) => {
  const { server, after, isServed } = await setUp(t);
  const [url, { id }] = [await makePicture(server), await server.make.development()];
  await after(0);
  await after(6);
  for (const heroMediaUrl of [url, null]) await server.change.development(id, { heroMediaUrl });

  await after(6);

  assert.equal(await isServed(url), true);
});

test("nothing is deleted during a backup, even by an editor", async (t) => {
  const { server, after, isServed } = await setUp(t);
  const url = await makePicture(server);
  const { id } = await server.make.media(await server.make.development(), { url });

  await holdingMedia(server.settings.mediaDir, async () => {
    await (await server.make.editor()).delete(`/editor/media/${id}`);
    await after(0);
    assert.equal(await isServed(url), true);
  });

  await takeBackup(t, server);
  await after(0);
  assert.deepEqual(await readdir(server.settings.mediaDir), []);
});

test("a file that a record names stays, at whatever moment a colleague discards it", async (t) => {
  const { server, isServed } = await setUp(t);
  const url = await makePicture(server);
  await server.make.development({ heroMediaUrl: url });
  const colleaguesFirstStep = server.db
    .insertInto("unusedUploads")
    .values({ id: url.split("/")[2], since: new Date(0).toISOString() })
    .onConflict((conflict) => conflict.doNothing());
  const db = server.db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => colleaguesFirstStep.execute().then(() => result),
  });

  await keepHouse({ db, settings: server.settings });

  assert.equal(await isServed(url), true);
});

test("a server that is started on an empty database by mistake deletes no upload", async (t) => {
  const { server, after, isServed } = await setUp(t);
  const url = await makePicture(server);
  await server.db.deleteFrom("users").execute();

  for (const days of [0, 8]) await after(days);

  assert.equal(await isServed(url), true);
});

test("a backup that was killed holds the media for a day", async (t) => {
  const { server, after } = await setUp(t);
  await makePicture(server);
  await after(0);
  await new Promise((started) =>
    holdingMedia(server.settings.mediaDir, () => new Promise(started)),
  );

  await after(7);

  assert.deepEqual(await readdir(server.settings.mediaDir), []);
});

test("a server clears what has expired, and nothing that a phone may ask for or resend", async (t) => {
  const { server, after } = await setUp(t);
  await fillEveryTable(server);
  await after(0);
  const before = await snapshot(server);
  for (const table of ["resetCodes", "mailCodes", "mailQueue", "throttles"])
    assert.notDeepEqual(before[table], []);

  await after(30);
  const cleared = { resetCodes: [], mailCodes: [], mailQueue: [], throttles: [] };
  assert.deepEqual(await snapshot(server), { ...before, ...cleared });

  await server.stop();
  t.mock.timers.tick(1000 * DAY_MS);
  await server.start();
  assert.deepEqual(await snapshot(server), { ...before, ...cleared, endedSignIns: [] });
});
