import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { createClient } from "../test/client.js";
import { spawnServer } from "../test/command.js";
import { canSlowDisk, holdDiskSyncs } from "../test/mishaps/slowDisk.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";
import { until } from "../test/until.js";

const SLOW_MS = 600;
const isOnPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** A deferred trigger runs within the commit, and this one waits there for the test's lock. */
const holdPostgresCommits = async ({ db }) => {
  await sql`create function hold() returns trigger language plpgsql
    as 'begin perform pg_advisory_xact_lock(1); return null; end'`.execute(db);
  await sql`create constraint trigger hold after update on plots initially deferred
    for each row execute function hold()`.execute(db);
  const holder = await db.startTransaction().execute();
  await sql`select pg_advisory_xact_lock(1)`.execute(holder);
  const waiters = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event = 'advisory'`;
  return {
    untilOneIsHeld: () => until(async () => (await waiters.execute(db)).rows.length > 0),
    release: () => holder.commit().execute(),
  };
};

const canRun = isOnPostgres || canSlowDisk;
const skip = !canRun && !process.env.CI && "slowing the disk needs strace and root";

test("reads and streams go on through a slow commit, which is logged", { skip }, async (t) => {
  const setup = await startServer(t);
  const { id, plots } = await setup.make.development({ plots: [{ priceGbp: 450_000 }] });
  const server = await spawnServer(setup.env);
  setup.closeFirst(server.stop);
  const editor = createClient(server.apiUrl, (await setup.make.editor()).token);
  const price = async () => (await editor.get(`/developments/${id}`)).body.fromPriceGbp;

  const commits = await (isOnPostgres ? holdPostgresCommits(setup) : holdDiskSyncs(server));
  let isAnswered = false;
  const saving = editor
    .patch(`/editor/plots/${plots[0].id}`, { priceGbp: 440_000 })
    .finally(() => (isAnswered = true));
  let stream;
  try {
    await commits.untilOneIsHeld();
    stream = await openStream(server);
    assert.equal(await price(), 450_000, "Nobody sees a price that a power cut could take back");
    for (const url of ["/health", "/favourites", `/editor/developments/${id}`]) {
      assert.equal((await editor.get(url)).status, 200, url);
    }
    await sleep(SLOW_MS);
    assert.equal(isAnswered, false, "A save is answered only once it is on the disk");
  } finally {
    await commits.release();
  }

  assert.equal((await saving).status, 200);
  assert.equal(await price(), 440_000);
  assert.equal((await stream.next("plots")).plots[0].priceGbp, 440_000);
  await until(() => server.printed.some((line) => /"commit","ms":\d+.*slow commit/.test(line)));
});
