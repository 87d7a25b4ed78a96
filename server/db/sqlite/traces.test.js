import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cp, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { viewingRequest } from "../../test/builders/viewings.js";
import { temporaryFolder } from "../../test/folders.js";
import { RELEASE_FIXTURES } from "../../test/installation.js";
import { mountSmallDisk } from "../../test/mishaps/smallDisk.js";
import { startServer } from "../../test/server.js";
import { until } from "../../test/until.js";
import { openDatabase } from "../index.js";
import { SQLITE_FILE } from "../sqlite.js";
import { sweep } from "./sweep.js";

const ON_SQLITE = { DATABASE_URL: "" };

// In another process: closing the file in this one would drop the server's locks on it.
const isOnDisk = ({ dataDir }, text) =>
  promisify(execFile)("grep", ["-rqF", text, dataDir]).then(
    () => true,
    (error) => (error.code === 1 ? false : Promise.reject(error)),
  );

const withRequest = async (t) => {
  const server = await startServer(t, { env: ON_SQLITE });
  const body = viewingRequest(await server.make.development(), { name: "Zebedee Quill" });
  const { id } = (await server.guest.post("/viewing-requests", body)).body;
  const editor = await server.make.editor();
  assert.ok(await isOnDisk(server.settings, body.name));
  const remove = async () =>
    assert.equal((await editor.delete(`/editor/viewing-requests/${id}`)).status, 204);
  return { server, remove };
};

test("a deleted request has left the file and its log by the time of the answer", async (t) => {
  const { server, remove } = await withRequest(t);
  await remove();
  assert.equal(await isOnDisk(server.settings, "Zebedee Quill"), false);
  assert.equal(await isOnDisk(server.settings, "7700900123"), false);
});

test("so has a deleted account", async (t) => {
  const server = await startServer(t, { env: ON_SQLITE });
  const buyer = await server.make.buyer({ authSubject: "zebedee@example.com" });
  assert.ok(await isOnDisk(server.settings, "zebedee@"));
  assert.equal((await buyer.delete("/account")).status, 204);
  assert.equal(await isOnDisk(server.settings, "zebedee@"), false);
});

test("what a backup was still reading goes in the first sweep after it", async (t) => {
  const { server, remove } = await withRequest(t);
  const backup = new Database(path.join(server.settings.dataDir, SQLITE_FILE));
  backup.exec("begin; select * from viewingRequests");
  await remove();
  await sweep(server.db);
  assert.ok(await isOnDisk(server.settings, "Zebedee Quill"));

  backup.close();
  await sweep(server.db);
  assert.equal(await isOnDisk(server.settings, "Zebedee Quill"), false);
});

test("what was deleted under 1.0.1 goes when the server starts", async (t) => {
  const dataDir = await temporaryFolder(t);
  await cp(path.join(RELEASE_FIXTURES, "1.0.1"), dataDir, { recursive: true });
  new Database(path.join(dataDir, SQLITE_FILE)).exec("delete from viewingRequests").close();
  assert.ok(await isOnDisk({ dataDir }, "7700900123"));

  await startServer(t, { env: { ...ON_SQLITE, DATA_DIR: dataDir } });
  await until(async () => !(await isOnDisk({ dataDir }, "7700900123")));
});

test("a sweep that fills the disk gives the room back", async (t) => {
  const disk = mountSmallDisk(12);
  if (!disk && !process.env.CI) return t.skip("mounting a small disk needs root, on Linux");
  t.after(disk.unmount);
  const MB = 2 ** 20;
  const db = await openDatabase({ dataDir: disk.folder });
  try {
    await sql`create table ballast as select zeroblob(${4 * MB})`.execute(db);
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
    await writeFile(path.join(disk.folder, "other"), Buffer.alloc(5 * MB));

    await assert.rejects(sweep(db), { code: "SQLITE_FULL" });

    assert.equal((await stat(path.join(disk.folder, `${SQLITE_FILE}-wal`))).size, 0);
    await db.deleteFrom("secrets").execute();
  } finally {
    await db.destroy();
  }
});
