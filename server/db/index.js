import { mkdir } from "node:fs/promises";
import { Kysely } from "kysely";
import { OperatorError } from "../OperatorError.js";
import { keepPrivate } from "./dataFolder.js";
import { migrate } from "./migrate.js";
import { assertHoldsAnyText, LONG_WAIT_MS, postgresDialect } from "./postgres.js";
import { noteIfSlow } from "./slowCommits.js";
import { sqliteDialect } from "./sqlite.js";

const connect = (dialect) => {
  const db = new Kysely({ dialect, log: (event) => noteIfSlow(db, event) });
  return db;
};

const openPostgres = async ({ databaseUrl, databaseWaitMs }) => {
  // A migration takes as long as its tables need, and other instances wait for it.
  const migrating = connect(postgresDialect(databaseUrl, LONG_WAIT_MS));
  try {
    await assertHoldsAnyText(migrating);
    await migrate(migrating);
  } finally {
    await migrating.destroy();
  }
  return connect(postgresDialect(databaseUrl, databaseWaitMs));
};

const openSqlite = async ({ dataDir }) => {
  const db = connect(sqliteDialect(dataDir));
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
};

/** PostgreSQL if `databaseUrl` is set and SQLite otherwise, migrated. Close it with `destroy()`. */
export const openDatabase = async (settings) => {
  try {
    await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
    const db = await (settings.databaseUrl ? openPostgres : openSqlite)(settings);
    await keepPrivate(settings.dataDir);
    return db;
  } catch (cause) {
    if (cause instanceof OperatorError) throw cause;
    const isPostgresFault = settings.databaseUrl && !cause.path;
    const place = isPostgresFault ? "DATABASE_URL" : `DATA_DIR (${settings.dataDir})`;
    throw new OperatorError(`Cannot open ${place}: ${cause.message || cause.code}.`, { cause });
  }
};
