import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { cp, readFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { openDatabase } from "../db/index.js";
import { SQLITE_FILE } from "../db/sqlite.js";
import { alertDevice } from "../test/builders/alerts.js";
import { temporaryFolder } from "../test/folders.js";
import {
  BUYER,
  EDITOR,
  PUSH_TOKEN,
  RELEASE_FIXTURES,
  signIn,
  snapshot,
} from "../test/installation.js";
import { startServer } from "../test/server.js";
import { VERSION } from "../version.js";
import { describeRestore } from "./describeRestore.js";
import { restore } from "./restore.js";

const releases = readdirSync(RELEASE_FIXTURES);

const copyOf = async (t, release) => {
  const folder = await temporaryFolder(t);
  await cp(path.join(RELEASE_FIXTURES, release), folder, { recursive: true });
  return folder;
};

/** Each value that the release stored is still in its table. Later columns and rows may join them. */
const assertEveryValueKept = async (t, release, { db }) => {
  const old = new Database(path.join(await copyOf(t, release), SQLITE_FILE));
  const tables = old
    .prepare("select name from sqlite_schema where type = 'table' and name not like 'kysely%'")
    .pluck()
    .all();
  for (const table of tables.filter((name) => name !== "catalogueState")) {
    for (const row of old.prepare(`select * from "${table}"`).all()) {
      const same = db
        .selectFrom(table)
        .selectAll()
        .where((eb) => eb.and(row));
      assert.ok(await same.executeTakeFirst(), `${table} has lost ${JSON.stringify(row)}`);
    }
  }
  old.close();
};

const assertAllStillWorks = async (server) => {
  const [{ id, name, heroMediaUrl, offers }] = (await server.guest.get("/developments")).body;
  assert.deepEqual([name, offers[0].title], ["Siân’s Meadow 🏡", "Stamp duty paid"]);
  assert.equal((await fetch(server.origin + heroMediaUrl)).status, 200);
  const [plot] = (await server.guest.get(`/developments/${id}`)).body.plots;
  assert.deepEqual([plot.plotNumber, plot.priceGbp], ["007", 440_000]);

  const [buyer, editor] = [await signIn(server, BUYER), await signIn(server, EDITOR)];
  assert.equal((await buyer.get("/favourites")).body[0].plotId, plot.id);
  const alerts = await alertDevice(server, PUSH_TOKEN).collect();
  assert.deepEqual(
    alerts.map(({ kind }) => kind),
    ["saved_plot", "offer"],
  );
  assert.equal((await editor.get("/editor/viewing-requests")).body[0].phone, "+447700900123");
  assert.equal((await editor.patch(`/editor/plots/${plot.id}`, { priceGbp: 430_000 })).status, 200);
};

test("this release has a fixture", () => assert.ok(releases.includes(VERSION)));

// A backup is laid out as a data folder, so one fixture serves as both.
for (const release of releases) {
  test(`the data folder of ${release} opens whole`, async (t) => {
    const env = { DATA_DIR: await copyOf(t, release), DATABASE_URL: "" };
    // Before a server starts, and clears the codes and counts that have expired since.
    const db = await openDatabase({ dataDir: env.DATA_DIR });
    await assertEveryValueKept(t, release, { db }).finally(() => db.destroy());
    await assertAllStillWorks(await startServer(t, { env }));
  });

  test(`a backup of ${release} restores whole`, async (t) => {
    const server = await startServer(t);
    await restore(server, path.join(RELEASE_FIXTURES, release));
    await assertEveryValueKept(t, release, server);
    await server.stop();
    await server.start();
    await assertAllStillWorks(server);
  });

  test(`a backup of ${release} brings back what was lost, and says so`, async (t) => {
    const env = { DATA_DIR: await copyOf(t, release), DATABASE_URL: "" };
    new Database(path.join(env.DATA_DIR, SQLITE_FILE))
      .exec(`delete from users where "authSubject" = '${BUYER}'; delete from "viewingRequests"`)
      .close();
    const server = await startServer(t, { env });

    const outcome = await restore(server, path.join(RELEASE_FIXTURES, release), { force: true });

    assert.match(describeRestore(outcome).at(-1), /^Back, .*: 1 viewing request and 1 account\./);
    const { users, viewingRequests, deletedAccounts } = await snapshot(server);
    assert.deepEqual([users.length, viewingRequests.length, deletedAccounts], [2, 1, []]);
  });
}

test("a data folder from a newer version is refused, and not a byte of it changes", async (t) => {
  const dataDir = await copyOf(t, VERSION);
  const file = path.join(dataDir, SQLITE_FILE);
  new Database(file).exec("insert into kysely_migration values ('999-future', '2999')").close();
  const before = await readFile(file);
  await assert.rejects(openDatabase({ dataDir }), { message: /newer version/ });
  assert.ok(before.equals(await readFile(file)));
});
