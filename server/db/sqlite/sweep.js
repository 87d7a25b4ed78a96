import { sql } from "kysely";
import { CLEAN } from "./traces.js";

/** Rewrites the SQLite file if it may hold traces of someone who was deleted. Writes wait for it. */
export const sweep = async (db) => {
  const [{ user_version: state }] = (await sql`pragma user_version`.execute(db)).rows;
  if (state !== CLEAN) await sql`vacuum`.execute(db);
};
