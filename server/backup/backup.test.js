import assert from "node:assert/strict";
import { readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { pictureAtSize } from "../../domain/pictures.js";
import { makePicture } from "../test/builders/pictures.js";
import { createClient } from "../test/client.js";
import { runCommand } from "../test/command.js";
import { temporaryFolder } from "../test/folders.js";
import { fillEveryTable, snapshot } from "../test/installation.js";
import { startServer } from "../test/server.js";
import { until } from "../test/until.js";
import { backUp } from "./backUp.js";
import { restore } from "./restore.js";

const ENGINES = { SQLite: { env: { DATABASE_URL: "" } } };
if (process.env.TEST_DATABASE_URL) ENGINES.PostgreSQL = {};

/** All but the epoch, the note of unused uploads and the mail's cursor, which a restore must change. */
const everything = async (server) => {
  const { unusedUploads, mailCursor, ...tables } = await snapshot(server);
  const state = server.db.selectFrom("catalogueState").select(["version", "nextDueAt"]);
  return { ...tables, catalogueState: await state.execute() };
};

for (const [fromName, fromEngine] of Object.entries(ENGINES)) {
  for (const [toName, toEngine] of Object.entries(ENGINES)) {
    test(`everything goes from ${fromName} to ${toName}, with both servers running`, async (t) => {
      const [from, to] = [await startServer(t, fromEngine), await startServer(t, toEngine)];
      const { development } = await fillEveryTable(from);
      await from.make.development({ plots: Array(501).fill({}) });
      const { token } = await from.make.buyer();
      const folder = path.join(await temporaryFolder(t), "nightly", "monday");

      const saved = await runCommand(from, ["backup", folder]);
      assert.equal(saved.stdout, `Saved the database and 3 media files in ${folder}.\n`);
      assert.equal((await stat(folder)).mode & 0o077, 0);
      assert.match((await runCommand(to, ["restore", folder])).stdout, /^Restored the database/);

      const original = await everything(from);
      for (const [table, rows] of Object.entries(original)) {
        assert.notEqual(rows.length, 0, `fillEveryTable leaves ${table} empty, and so untested`);
      }
      assert.deepEqual(await everything(to), original);
      const shown = ({ guest }) => guest.get(`/developments/${development.id}`);
      assert.deepEqual((await shown(to)).body, (await shown(from)).body);
      const hero = async ({ origin }) => (await fetch(origin + development.heroMediaUrl)).bytes();
      assert.deepEqual(await hero(to), await hero(from));
      const signedInBefore = createClient(to.apiUrl, token);
      await until(async () => (await signedInBefore.get("/favourites")).status === 200);
    });
  }
}

test("a backup taken under writes is of one moment", async (t) => {
  const server = await startServer(t);
  const { id, plots } = await server.make.development();
  const writer = await startServer(t, { sharing: server });
  const folder = path.join(await temporaryFolder(t), "backup");
  let isDone = false;
  const backingUp = runCommand(server, ["backup", folder]).finally(() => (isDone = true));
  for (let priceGbp = 1; !isDone; priceGbp++) {
    await writer.change.plot(plots[0].id, { priceGbp });
    await writer.guest.get("/health");
  }
  assert.equal((await backingUp).code, 0);

  await restore(server, folder, { force: true });
  const { body } = await server.guest.get(`/developments/${id}`);
  const editor = await server.make.editor();
  const [latest] = (await editor.get(`/editor/plots/${plots[0].id}/history`)).body;
  const [{ priceGbp }] = body.plots;
  assert.deepEqual([body.fromPriceGbp, latest.priceGbp], [priceGbp, priceGbp]);
});

test("a backup that lacks media is written, but lists the files and fails", async (t) => {
  const server = await startServer(t);
  const [plan, hero] = [await makePicture(server), await makePicture(server)];
  const development = await server.make.development({
    status: "draft",
    sitePlanImageUrl: plan,
    heroMediaUrl: hero,
  });
  await server.make.media(development, { kind: "video", url: "https://example.com/media/a.mp4" });
  const lost = pictureAtSize(plan, "zoom").slice(1);
  await rm(path.join(server.settings.dataDir, lost));
  const folder = path.join(await temporaryFolder(t), "backup");

  assert.deepEqual(await runCommand(server, ["backup", folder]), {
    code: 1,
    stdout: `Saved the database and 5 media files in ${folder}.\n`,
    stderr: `It lacks 1 file that records name but DATA_DIR does not hold:\n  ${lost}\n`,
  });
  assert.equal((await runCommand(await startServer(t), ["restore", folder])).code, 0);
});

test("a backup is refused where it would be empty, public or in another's place", async (t) => {
  const server = await startServer(t);
  const parent = await temporaryFolder(t);
  const refuses = (folder, message) => assert.rejects(backUp(server, folder), { message });
  await refuses(path.join(parent, "backup"), /^There is nothing to back up/);

  await server.make.development();
  await refuses(path.join(server.settings.mediaDir, "backup"), /^Anyone can read the media/);
  const notes = path.join(parent, "notes.txt");
  await writeFile(notes, "Keep me");
  for (const folder of [parent, notes]) await refuses(folder, /already exists/);
  assert.deepEqual(await readdir(parent), ["notes.txt"]);
  assert.equal(await readFile(notes, "utf8"), "Keep me");
});
