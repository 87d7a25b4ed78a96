import { sql } from "kysely";
import { CLEAN } from "./traces.js";

// Writes wait while the file is rewritten, so it is not done for each deletion.
const SWEEP_EVERY_MS = 60 * 60 * 1000;

/** Rewrites the SQLite file if it may hold traces of someone who was deleted. */
export const sweep = async (db) => {
  const [{ user_version: state }] = (await sql`pragma user_version`.execute(db)).rows;
  if (state !== CLEAN) await sql`vacuum`.execute(db);
};

/** Sweeps as the server starts, and every hour. */
export const keepSweeping = (app) => {
  let timer, inHand;
  const run = () => {
    inHand = sweep(app.db).catch(({ message }) =>
      app.log.error({ reason: message }, "cannot sweep deleted records out of the database file"),
    );
  };
  app.addHook("onReady", async () => {
    run();
    timer = setInterval(run, SWEEP_EVERY_MS);
  });
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await inHand;
  });
};
