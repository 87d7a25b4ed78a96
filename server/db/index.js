import { mkdir } from "node:fs/promises";
import { Kysely } from "kysely";
import { OperatorError } from "../OperatorError.js";
import { migrate } from "./migrate.js";
import { assertHoldsAnyText, postgresDialect } from "./postgres.js";
import { sqliteDialect } from "./sqlite.js";

const connect = async ({ databaseUrl, dataDir }) => {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir);
  const db = new Kysely({ dialect });
  try {
    if (databaseUrl) await assertHoldsAnyText(db);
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
    return await connect(settings);
  } catch (cause) {
    if (cause instanceof OperatorError) throw cause;
    const isPostgresFault = settings.databaseUrl && cause.syscall !== "mkdir";
    const place = isPostgresFault ? "DATABASE_URL" : `DATA_DIR (${settings.dataDir})`;
    throw new OperatorError(`Cannot open ${place}: ${cause.message || cause.code}.`, { cause });
  }
};
