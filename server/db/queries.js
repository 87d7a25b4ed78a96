import { isPostgres } from "./postgres.js";

// Both engines limit the values in one statement, SQLite to 32,766.
const ROWS_PER_STATEMENT = 500;

export const inBatches = function* (rows, size = ROWS_PER_STATEMENT) {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
};

/** Inserts any number of rows, none included. */
export const insertAll = async (db, table, rows) => {
  for (const batch of inBatches(rows)) await db.insertInto(table).values(batch).execute();
};

/** As `insertAll`, but a row whose key is already there is left as it is. */
export const insertMissing = async (db, table, rows) => {
  for (const batch of inBatches(rows)) {
    await db
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};

/** Sets `fields` on the row with that `key`, such as `{id}`, which is added if need be. */
export const upsert = (db, table, key, fields) =>
  db
    .insertInto(table)
    .values({ ...key, ...fields })
    .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet(fields))
    .execute();

export const findById = (db, table, id) =>
  db.selectFrom(table).selectAll().where("id", "=", id).executeTakeFirst();

export const updateById = (db, table, id, fields) =>
  db.updateTable(table).set(fields).where("id", "=", id).returningAll().executeTakeFirst();

export const deleteById = (db, table, id) => db.deleteFrom(table).where("id", "=", id).execute();

/** Runs several queries against one moment of the database, without blocking writers. */
export const readTogether = (db, read) =>
  db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only").execute(read);

/** Finds a row, and keeps it from being deleted until `trx` ends. SQLite's one writer needs no lock. */
export const holdById = (trx, table, id) =>
  trx
    .selectFrom(table)
    .selectAll()
    .where("id", "=", id)
    .$if(isPostgres(trx), (query) => query.forKeyShare())
    .executeTakeFirst();

export const isForeignKeyViolation = ({ code }) =>
  ["23503", "SQLITE_CONSTRAINT_FOREIGNKEY"].includes(code);

export const isUniqueViolation = ({ code }) =>
  ["23505", "SQLITE_CONSTRAINT_UNIQUE", "SQLITE_CONSTRAINT_PRIMARYKEY"].includes(code);
