import path from "node:path";
import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";

const BUSY_TIMEOUT_MS = 15_000;

class Driver extends SqliteDriver {
  // A plain "begin" takes the write lock late, and then fails at once if another process has it.
  async beginTransaction(connection, { accessMode }) {
    const begin = accessMode === "read only" ? "begin" : "begin immediate";
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

class Adapter extends SqliteAdapter {
  // SQLite can roll a migration back, though Kysely does not count on it.
  get supportsTransactionalDdl() {
    return true;
  }
}

export const sqliteDialect = (dataDir) => {
  const database = new Database(path.join(dataDir, "new-homes.sqlite"), {
    timeout: BUSY_TIMEOUT_MS,
  });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver({ database }),
    createAdapter: () => new Adapter(),
  });
};
