import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { updatePlot, writeCatalogue } from "../catalogue/write/index.js";
import { openDatabase } from "../db/index.js";
import { readTogether } from "../db/queries.js";
import { DAY_MS, fromNow } from "../test/builders/catalogue.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";

const isOnPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** A connection to the server's database, as a command run beside it would have. */
const otherProcess = async (server) => {
  const db = await openDatabase(server.settings);
  server.closeFirst(() => db.destroy());
  return db;
};

/** Runs `work` while `db` holds a transaction open, having begun it with `statement`. */
const whileHolding = (db, statement, work) =>
  db.transaction().execute(async (trx) => {
    await statement.execute(trx);
    return work();
  });

const WRITE_LOCK = sql`update "catalogueState" set version = version`;

/** On SQLite, a transaction that only reads takes the server's one connection for queries. */
const whileReadsHang = ({ db }, work) =>
  isOnPostgres ? whileHolding(db, sql`lock table "catalogueState"`, work) : readTogether(db, work);

test("buyers read on while a timed release waits for another process's lock", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const server = await startServer(t);
  const { id } = await server.make.development({ status: "draft", publishAt: fromNow(DAY_MS) });
  const stream = await openStream(server);
  const complain = t.mock.method(server.app.log, "error");

  await whileHolding(await otherProcess(server), WRITE_LOCK, async () => {
    t.mock.timers.setTime(Date.now() + DAY_MS);
    for (let read = 0; read < 3; read++) {
      assert.deepEqual((await server.guest.get("/developments")).body, []);
    }
    assert.equal(complain.mock.callCount(), 0, "The reads waited until the release gave up");
  });
  assert.equal((await stream.next("plots")).developments[0].id, id);
});

test("no ping vouches for prices while the database hangs", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const server = await startServer(t);
  const stream = await openStream(server);

  await whileReadsHang(server, async () => {
    t.mock.timers.tick(20_000);
    server.app.catalogue.broadcast("marker", 1);
    await stream.next("marker");
    assert.deepEqual(
      stream.events.map(({ name }) => name),
      ["hello", "marker"],
    );
  });
  assert.deepEqual(await stream.next("ping"), stream.hello);
});

const readPastFullPool = async (t) => {
  const server = await startServer(t);
  const { id, plots } = await server.make.development();
  const other = await otherProcess(server);
  const waiting = [];

  await whileHolding(other, sql`lock table favourites in exclusive mode`, async () => {
    const write = () => server.db.deleteFrom("favourites").execute();
    waiting.push(Promise.allSettled(Array.from({ length: 20 }, write)));
    await writeCatalogue(other, (change) => updatePlot(change, plots[0].id, { priceGbp: 440_000 }));

    assert.equal((await server.guest.get("/health")).status, 200);
    assert.equal((await server.guest.get(`/developments/${id}`)).body.fromPriceGbp, 440_000);
  });
  await Promise.all(waiting);
};

if (isOnPostgres) {
  test("buyers read fresh prices while waiting writes hold the whole pool", readPastFullPool);
}
