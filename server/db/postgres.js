import { PostgresAdapter, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { OperatorError } from "../OperatorError.js";

/** For work that no request waits for: a migration, or a command such as a restore. */
export const LONG_WAIT_MS = 30 * 60 * 1000;

const LONGEST_CONNECTING_MS = 5000;
const GOODBYE_MS = 1000;

export const connectionOptions = (connectionString, waitMs) => ({
  connectionString,
  waitMs,
  connectionTimeoutMillis: Math.min(waitMs, LONGEST_CONNECTING_MS),
  // The system's own wait before it probes a silent connection is two hours.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

/**
 * Hangs up on a server that leaves a query unanswered for `waitMs`. pg's own `query_timeout` would
 * put the connection back in the pool, still hung and perhaps inside a transaction.
 */
export class ImpatientClient extends pg.Client {
  #waitMs;

  constructor(options) {
    super(options);
    this.#waitMs = options.waitMs;
  }

  #hangUpAfter(ms) {
    const hangUp = () =>
      this.connection.stream.destroy(
        Object.assign(new Error(`PostgreSQL has not answered for ${ms} ms`), { code: "HUNG" }),
      );
    return setTimeout(hangUp, ms).unref();
  }

  query(...args) {
    const timer = this.#hangUpAfter(this.#waitMs);
    this.once("drain", () => clearTimeout(timer));
    return super.query(...args);
  }

  end(callback) {
    this.#hangUpAfter(GOODBYE_MS);
    return super.end(callback);
  }
}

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

export const openPool = (connectionString, { max, waitMs }) => {
  const types = new pg.TypeOverrides();
  // Counts and versions arrive as numbers, as they do from SQLite.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connectionOptions(connectionString, waitMs),
    Client: ImpatientClient,
    max,
    types,
    // PostgreSQL gives up first, or a write that waited for a lock would happen after its refusal.
    onConnect: (client) => client.query(`set statement_timeout = ${Math.ceil(waitMs * 0.9)}`),
  });
  pool.on("error", leaveToTheQuery);
  pool.on("connect", (client) => client.on("error", leaveToTheQuery));
  return pool;
};

export const postgresDialect = (connectionString, waitMs) =>
  new PostgresDialect({ pool: openPool(connectionString, { max: SHARED_CONNECTIONS, waitMs }) });
