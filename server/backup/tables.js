import { sql } from "kysely";
import { isPostgres } from "../db/postgres.js";
import { insertAll } from "../db/queries.js";

const ROWS_AT_A_TIME = 500;
// An installation has rows in these before anyone has put anything in it.
const HOUSEKEEPING = ["catalogueState", "mailCursor", "secrets", "throttles", "unusedUploads"];

/** The tables of a SQLite database, each after those that it refers to. */
export const listTables = async (sqlite) => {
  const ordered = new Set();
  const visit = async (table) => {
    const { rows } = await sql`select "table" from pragma_foreign_key_list(${table})`.execute(
      sqlite,
    );
    for (const parent of rows) if (parent.table !== table) await visit(parent.table);
    ordered.add(table);
  };
  for (const { name } of await sqlite.introspection.getTables()) await visit(name);
  return [...ordered];
};

const hasRows = async (db, table) =>
  Boolean(await db.selectFrom(table).selectAll().limit(1).executeTakeFirst());

export const holdsData = async (db, tables) => {
  for (const table of tables) {
    if (!HOUSEKEEPING.includes(table) && (await hasRows(db, table))) return true;
  }
  return false;
};

async function* postgresBatches(trx, table) {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_AT_A_TIME)} from copying`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(trx);
}

async function* sqliteBatches(trx, table) {
  const rows = [];
  for await (const row of trx.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_AT_A_TIME) yield rows.splice(0);
  }
  yield rows;
}

/** Makes `tables` the same in `to` as in `from`. Both are transactions, on either engine. */
export const copyTables = async (tables, { from, to }) => {
  const batches = isPostgres(from) ? postgresBatches : sqliteBatches;
  for (const table of tables.toReversed()) await to.deleteFrom(table).execute();
  for (const table of tables) {
    for await (const rows of batches(from, table)) await insertAll(to, table, rows);
  }
};
