import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { isPostgres } from "../db/postgres.js";
import { startServer } from "../test/server.js";
import { until } from "../test/until.js";

/** PostgreSQL is then as a standby is. SQLite gives the error that a read-only file would. */
const setReadOnly = async ({ db }, state) => {
  if (!isPostgres(db)) return sql`pragma query_only = ${sql.raw(state)}`.execute(db);
  const [{ name }] = (await sql`select current_database() as name`.execute(db)).rows;
  const alter = sql`alter database ${sql.id(name)} set default_transaction_read_only = ${sql.raw(state)}`;
  await db.connection().execute(async (connection) => {
    await sql`set default_transaction_read_only = off`.execute(connection);
    await alter.execute(connection);
    // The setting reaches new connections only, so this one follows it and the others are ended.
    await sql`set default_transaction_read_only = ${sql.raw(state)}`.execute(connection);
    await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(connection);
  });
};

test("a read-only database is not healthy: buyers read, saves say why, and it recovers", async (t) => {
  const server = await startServer(t, { settings: { logLevel: "silent" } });
  const { plots } = await server.make.development();
  const editor = await server.make.editor();
  const health = async () => {
    const { status, body } = await server.guest.get("/health");
    return `${status} ${body.status ?? body.error.code}`;
  };
  const save = () => editor.patch(`/editor/plots/${plots[0].id}`, { priceGbp: 440_000 });
  assert.equal(await health(), "200 ok");

  await setReadOnly(server, "on");
  await until(async () => (await health()) === "503 read_only");
  assert.equal((await server.guest.get("/developments")).body.length, 1);
  const { status, body } = await save();
  assert.deepEqual([status, body.error.code], [503, "read_only"]);

  await setReadOnly(server, "off");
  await until(async () => (await health()) === "200 ok");
  assert.equal((await save()).status, 200);
});
