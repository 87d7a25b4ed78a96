import { PostgresAdapter, PostgresDialect } from "kysely";
import pg from "pg";

/** The system's own wait before it probes a silent connection is two hours. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

// pg reports a lost connection twice: to the query that needs it, and as an event that would end
// the process if nothing listened. The pool drops that connection and opens another when asked.
const leaveToTheQuery = () => {};

export const postgresDialect = (connectionString) => {
  const types = new pg.TypeOverrides();
  // Counts and versions arrive as numbers, as they do from SQLite.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, ...CONNECTION_OPTIONS });
  pool.on("error", leaveToTheQuery);
  pool.on("connect", (client) => client.on("error", leaveToTheQuery));
  return new PostgresDialect({ pool });
};
