import { Kysely, PostgresDialect } from "kysely";
import { openPool } from "../../db/postgres.js";

/**
 * What the mirror is kept up to date through: a `db`, and `readState()`, which every buyer's read
 * waits for. On PostgreSQL it is a connection of its own, since writes that wait for a lock can
 * take the whole pool. On SQLite no query ever waits for a write.
 */
export const openReader = (db, { databaseUrl, databaseWaitMs }) => {
  const query = db
    .selectFrom("catalogueState")
    .select(["epoch", "version", "lastDueAt", "nextDueAt"])
    .compile();
  const stateFrom = (run) => async () => (await run()).rows[0];
  if (!databaseUrl) return { db, readState: stateFrom(() => db.executeQuery(query)) };

  // A read may wait for the look in hand and then for its own.
  const pool = openPool(databaseUrl, { max: 1, waitMs: databaseWaitMs / 2 });
  return {
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    // pg prepares a named statement once for each connection, and so again after losing one.
    readState: stateFrom(() => pool.query({ name: "catalogueState", text: query.sql })),
    close: () => pool.end(),
  };
};
