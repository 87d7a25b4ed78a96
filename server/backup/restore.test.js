import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { cp, rm, truncate, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { isPostgres } from "../db/postgres.js";
import { SQLITE_FILE } from "../db/sqlite.js";
import { optIn } from "../test/builders/alerts.js";
import { MAIN, runCommand } from "../test/command.js";
import { temporaryFolder } from "../test/folders.js";
import { fillEveryTable, snapshot, takeBackup } from "../test/installation.js";
import { loadPlaces, placeAt } from "../test/builders/places.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";
import { until } from "../test/until.js";
import { writeManifest } from "./manifest.js";
import { restore } from "./restore.js";

test("data is replaced only with --force, and then phones start afresh", async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development();
  const folder = await takeBackup(t, server);
  await server.change.plot(plots[0].id, { priceGbp: 1 });
  const stream = await openStream(server);
  const catchUp = async () => (await server.guest.get(`/plots?since=${stream.hello.cursor}`)).body;

  assert.deepEqual(await runCommand(server, ["restore", folder]), {
    code: 1,
    stdout: "",
    stderr: "There is data here already. Back it up, then restore with --force.\n",
  });
  assert.deepEqual((await catchUp()).plots, []);

  assert.equal((await runCommand(server, ["restore", folder, "--force"])).code, 0);
  await stream.ended;
  // The counter is back where the phone's cursor stands, with different data behind it.
  await server.make.plot({ id: plots[0].developmentId }, { priceGbp: 2 });
  const { reset, epoch, plots: now } = await catchUp();
  assert.notEqual(epoch, stream.hello.epoch);
  assert.deepEqual([reset, now.map(({ priceGbp }) => priceGbp)], [true, [450_000, 2]]);
});

test("after a restore, every alert that a phone has had keeps its id, and none is missed", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  const collectIds = async () => (await phone.collect()).map(({ id }) => id);
  const publish = ({ id }) => server.change.development(id, { status: "published" });
  await server.make.development({ name: "Collected before the backup" });
  await collectIds();
  await server.make.development({ name: "Collected after the backup" });
  const draft = await server.make.development({ name: "Released twice", status: "draft" });
  const folder = await takeBackup(t, server);
  await publish(draft);
  const shown = await collectIds();

  await restore(server, folder, { force: true });
  await publish(draft);
  const { id } = await server.make.development({ name: "New since the restore" });
  // The app drops the ids that it has shown.
  assert.deepEqual(await collectIds(), [...shown, `release-${id}`]);
  assert.deepEqual(await collectIds(), []);
});

test("a damaged backup, or a newer version's, is refused and changes nothing", async (t) => {
  const server = await startServer(t);
  const { media } = await fillEveryTable(server);
  const good = await takeBackup(t, server);
  const before = await snapshot(server);
  const withManifest = (text) => (at) => writeFile(at("backup.json"), text);
  const migrateFurther = (at) =>
    new Database(at(SQLITE_FILE))
      .exec("insert into kysely_migration values ('999-future', '2999-01-01T00:00:00Z')")
      .close() && writeManifest(at("."), new Date().toISOString());
  const cases = [
    [/is not a backup/, (at) => rm(at("backup.json"))],
    [/backup\.json cannot be read/, withManifest("{")],
    [/backup\.json cannot be read/, withManifest("null")],
    [/new-homes\.sqlite has changed/, (at) => truncate(at(SQLITE_FILE), 8192)],
    [/screen\.webp is missing/, (at) => rm(at(media.url))],
    [/newer version/, withManifest('{"format": 2}')],
    [/newer version/, migrateFurther],
  ];
  for (const [message, spoil] of cases) {
    const folder = await temporaryFolder(t);
    await cp(good, folder, { recursive: true });
    await spoil((file) => path.join(folder, file));
    await assert.rejects(restore(server, folder, { force: true }), { message });
  }
  assert.deepEqual(await snapshot(server), before);
});

/** Whether another process is part of the way through writing. */
const isBeingWritten = async ({ db, settings }) => {
  if (isPostgres(db)) {
    const { rows } = await sql`select 1 from pg_stat_activity
      where datname = current_database() and query like 'insert into "places"%'
      and xact_start is not null`.execute(db);
    return rows.length > 0;
  }
  const probe = new Database(path.join(settings.dataDir, SQLITE_FILE), { timeout: 0 });
  try {
    return !probe.exec("begin immediate; rollback");
  } catch ({ code }) {
    // Opening the database takes the lock too, but that is before the scratch copy is made.
    return code === "SQLITE_BUSY" && existsSync(path.join(settings.dataDir, "restoring"));
  } finally {
    probe.close();
  }
};

test("a restore that is killed halfway loses nothing, and can be run again", async (t) => {
  const server = await startServer(t);
  const stops = Array.from({ length: 30_000 }, (_, n) => placeAt(n, "transport", `Stop ${n}`));
  await loadPlaces(server, stops);
  const folder = await takeBackup(t, server);
  await fillEveryTable(server);
  const before = await snapshot(server);

  const child = spawn(process.execPath, [MAIN, "restore", folder, "--force"], { env: server.env });
  await until(() => isBeingWritten(server));
  child.kill("SIGKILL");
  await once(child, "exit");
  assert.deepEqual(await snapshot(server), before);

  await restore(server, folder, { force: true });
  assert.equal((await snapshot(server)).places.length, stops.length);
});
