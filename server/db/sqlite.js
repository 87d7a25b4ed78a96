import path from "node:path";
import { SqliteAdapter, SqliteDialect } from "kysely";
import { Reader } from "./sqlite/Reader.js";
import { Session } from "./sqlite/Session.js";
import { Writer } from "./sqlite/Writer.js";

export const SQLITE_FILE = "new-homes.sqlite";

const createDriver = (file) => {
  let reader, writer;
  return {
    init: async () => {
      reader = new Reader(file);
      writer = new Writer(file);
    },
    acquireConnection: async () => new Session(reader, writer),
    releaseConnection: async () => {},
    beginTransaction: (session, { accessMode }) =>
      session.begin({ isReadOnly: accessMode === "read only" }),
    commitTransaction: (session) => session.commit(),
    rollbackTransaction: (session) => session.rollBack(),
    // The last to close copies the log into the file, so that is the writer.
    destroy: async () => {
      for (const side of [reader, writer]) await side.lock.runExclusive(() => side.close());
    },
  };
};

class Adapter extends SqliteAdapter {
  // SQLite can roll a migration back, though Kysely does not count on it.
  get supportsTransactionalDdl() {
    return true;
  }
}

export const sqliteDialect = (dataDir) =>
  Object.assign(new SqliteDialect({}), {
    createDriver: () => createDriver(path.join(dataDir, SQLITE_FILE)),
    createAdapter: () => new Adapter(),
  });
