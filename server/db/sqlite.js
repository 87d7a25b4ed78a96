import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import { LRUCache } from "lru-cache";

export const SQLITE_FILE = "new-homes.sqlite";

const BUSY_TIMEOUT_MS = 15_000;
const LONGEST_PAUSE_MS = 20;
const KEPT_SQL_LENGTH = 100_000;
// A pragma may do its work while it is prepared, so it must be prepared each time.
const REUSABLE = /^(select|insert|update|delete) /;

/** Kysely prepares every statement afresh, which takes longer than running most of them. */
const reusingStatements = (database) => {
  const statements = new LRUCache({
    maxSize: KEPT_SQL_LENGTH,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  return {
    prepare: (sql) => (REUSABLE.test(sql) ? statements.memo(sql) : database.prepare(sql)),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
};

class Driver extends SqliteDriver {
  #database;

  constructor(database) {
    super({ database: reusingStatements(database) });
    this.#database = database;
  }

  // SQLite's own wait for another process's lock would freeze the whole server, so the waiting is
  // done here. The one connection is lent out meanwhile, and buyers go on reading.
  async #onceUnlocked(attempt) {
    const deadline = performance.now() + BUSY_TIMEOUT_MS;
    for (let pauseMs = 1; ; pauseMs = Math.min(pauseMs + 1, LONGEST_PAUSE_MS)) {
      try {
        return await attempt();
      } catch (error) {
        if (!error.code?.startsWith("SQLITE_BUSY") || performance.now() > deadline) throw error;
      }
      const canLend = !this.#database.inTransaction;
      if (canLend) await this.releaseConnection();
      await sleep(pauseMs);
      if (canLend) await super.acquireConnection();
    }
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.#onceUnlocked(() => connection.executeQuery(query)),
      streamQuery: (query) => connection.streamQuery(query),
    };
  }

  // A plain "begin" takes the write lock late, and then fails at once if another process has it.
  async beginTransaction(connection, { accessMode }) {
    const begin = accessMode === "read only" ? "begin" : "begin immediate";
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  // After some failures, such as a full disk, SQLite has already rolled back. Doing it again would
  // throw, and hide the cause.
  async rollbackTransaction() {
    if (this.#database.inTransaction) this.#database.exec("rollback");
  }
}

class Adapter extends SqliteAdapter {
  // SQLite can roll a migration back, though Kysely does not count on it.
  get supportsTransactionalDdl() {
    return true;
  }
}

export const sqliteDialect = (dataDir) => {
  const database = new Database(path.join(dataDir, SQLITE_FILE), {
    timeout: BUSY_TIMEOUT_MS,
  });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  database.pragma("busy_timeout = 0");
  // 4 MB in place of 16: buyers read from the mirror, and the system caches the file as well.
  database.pragma("cache_size = -4000");
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver(database),
    createAdapter: () => new Adapter(),
  });
};
