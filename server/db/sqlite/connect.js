import Database from "better-sqlite3";
import { LRUCache } from "lru-cache";

export const BUSY_TIMEOUT_MS = 15_000;

const KEPT_SQL_LENGTH = 100_000;
// A pragma may do its work while it is prepared, so it must be prepared each time.
const REUSABLE = /^(select|insert|update|delete) /;

/** One connection, which blocks the thread that uses it. `run` answers as Kysely expects. */
export const connect = (file) => {
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  database.pragma("secure_delete = ON");
  database.pragma("busy_timeout = 0");
  // 4 MB in place of 16: buyers read from the mirror, and the system caches the file as well.
  database.pragma("cache_size = -4000");

  // Preparing a statement takes longer than running most of them.
  const statements = new LRUCache({
    maxSize: KEPT_SQL_LENGTH,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });

  const run = ({ sql, parameters }) => {
    const statement = REUSABLE.test(sql) ? statements.memo(sql) : database.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  };
  return { database, run };
};
