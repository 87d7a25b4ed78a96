import { PostgresAdapter, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { OperatorError } from "../OperatorError.js";

/** The system's own wait before it probes a silent connection is two hours. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

// The catalogue's reader and listener each have one more, and operators are told to allow for 11.
const SHARED_CONNECTIONS = 9;

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Any other encoding would work until the first name or emoji that it has no letter for. */
export const assertHoldsAnyText = async (db) => {
  const [{ server_encoding: encoding }] = (await sql`show server_encoding`.execute(db)).rows;
  if (["UTF8", "SQL_ASCII"].includes(encoding)) return;
  throw new OperatorError(`DATABASE_URL must name a UTF8 database, and this one is ${encoding}.`);
};

// pg reports a lost connection twice: to the query that needs it, and as an event that would end
// the process if nothing listened. The pool drops that connection and opens another when asked.
const leaveToTheQuery = () => {};

export const openPool = (connectionString, max) => {
  const types = new pg.TypeOverrides();
  // Counts and versions arrive as numbers, as they do from SQLite.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, max, types, ...CONNECTION_OPTIONS });
  pool.on("error", leaveToTheQuery);
  pool.on("connect", (client) => client.on("error", leaveToTheQuery));
  return pool;
};

export const postgresDialect = (connectionString) =>
  new PostgresDialect({ pool: openPool(connectionString, SHARED_CONNECTIONS) });
