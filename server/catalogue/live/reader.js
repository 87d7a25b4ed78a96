import { Kysely, PostgresDialect } from "kysely";
import { openPool } from "../../db/postgres.js";

/**
 * What the mirror is kept up to date through: a `db`, and `readState()`, which every buyer's read
 * waits for. On PostgreSQL it is a connection of its own, since writes that wait for a lock can
 * take the whole pool. SQLite lends out its one connection while a write waits.
 */
export const openReader = (db, databaseUrl) => {
  const query = db.selectFrom("catalogueState").select(["epoch", "version", "nextDueAt"]).compile();
  const stateFrom = (run) => async () => (await run()).rows[0];
  if (!databaseUrl) return { db, readState: stateFrom(() => db.executeQuery(query)) };

  const pool = openPool(databaseUrl, 1);
  return {
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    // pg prepares a named statement once for each connection, and so again after losing one.
    readState: stateFrom(() => pool.query({ name: "catalogueState", text: query.sql })),
    close: () => pool.end(),
  };
};
