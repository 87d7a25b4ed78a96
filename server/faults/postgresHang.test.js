import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { openDatabase } from "../db/index.js";
import { createClient } from "../test/client.js";
import { spawnServer } from "../test/command.js";
import { layCable } from "../test/mishaps/cable.js";
import { startServer } from "../test/server.js";
import { until } from "../test/until.js";

const serveThroughCable = async (t) => {
  const setup = await startServer(t);
  const cable = await layCable(t, setup.env.DATABASE_URL);
  const server = await spawnServer({ ...setup.env, DATABASE_URL: cable.url });
  setup.closeFirst(server.stop);
  const buyer = createClient(server.apiUrl, (await setup.make.buyer()).token);
  assert.equal((await buyer.get("/favourites")).status, 200);
  return { cable, server, buyer };
};

const refuseThenRecover = async (t) => {
  const { cable, server, buyer } = await serveThroughCable(t);
  const urls = ["/health", "/developments", "/events", "/favourites"];
  cable.cut();
  for (const { status, body } of await Promise.all(urls.map((url) => buyer.get(url)))) {
    assert.deepEqual([status, body.error.code], [503, "unavailable"]);
  }
  assert.ok(server.printed.some((line) => line.includes("PostgreSQL has not answered")));

  cable.mend();
  await until(async () => (await buyer.get("/health")).status === 200);
  assert.equal((await buyer.get("/favourites")).status, 200);
};

const stop = async (t) => {
  const { cable, server } = await serveThroughCable(t);
  cable.cut();
  assert.equal(await server.stop(), 0);
};

const dropRefusedWrite = async (t) => {
  const server = await startServer(t, { settings: { databaseWaitMs: 4000, logLevel: "silent" } });
  const other = await openDatabase(server.settings);
  server.closeFirst(() => other.destroy());
  const buyer = await server.make.buyer();
  await other.transaction().execute(async (trx) => {
    await sql`lock table users in exclusive mode`.execute(trx);
    assert.equal((await buyer.delete("/account")).status, 503);
  });
  await other.transaction().execute((trx) => sql`lock table users`.execute(trx));
  assert.equal((await buyer.get("/favourites")).status, 200);
};

if (process.env.TEST_DATABASE_URL) {
  test("with PostgreSQL hung", { concurrency: true }, (t) =>
    Promise.all([
      t.test("requests get 503, the log says why, and all recovers", refuseThenRecover),
      t.test("the server still stops", stop),
      t.test("a write that gave up waiting for a lock does not happen later", dropRefusedWrite),
    ]),
  );
}
