import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";

export const SQLITE_FILE = "new-homes.sqlite";

const BUSY_TIMEOUT_MS = 15_000;
const BUSY_RETRY_MS = 2;

class Driver extends SqliteDriver {
  #database;

  constructor(database) {
    super({ database });
    this.#database = database;
  }

  // A plain "begin" takes the write lock late, and then fails at once if another process has it.
  // SQLite's own wait for the lock would freeze the whole server, so the waiting is done here.
  async beginTransaction(_connection, { accessMode }) {
    if (accessMode === "read only") return this.#database.exec("begin");
    const deadline = performance.now() + BUSY_TIMEOUT_MS;
    for (;;) {
      try {
        return this.#database.exec("pragma busy_timeout = 0; begin immediate");
      } catch (error) {
        if (!error.code.startsWith("SQLITE_BUSY") || performance.now() > deadline) throw error;
      } finally {
        this.#database.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
      }
      await sleep(BUSY_RETRY_MS);
    }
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
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver(database),
    createAdapter: () => new Adapter(),
  });
};
