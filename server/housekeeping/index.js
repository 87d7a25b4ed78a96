import pLimit from "p-limit";
import { TOKEN_LIFETIME_DAYS } from "../accounts/tokens.js";
import { sweep } from "../db/sqlite/sweep.js";
import { MAIL_KEPT_MS } from "../mail/queue.js";
import { pruneUploads } from "../media/keeping/unusedUploads.js";

const EVERY_MS = 60 * 60 * 1000;
const DAY_MS = 24 * EVERY_MS;

/*
 * Each table with the column that dates its rows, and how long after that a row is kept. The records
 * of deleted accounts, requests and plots are not here: a phone may ask or resend years later.
 */
const EXPIRING = [
  ["resetCodes", "expiresAt", 0],
  ["mailCodes", "expiresAt", 0],
  ["mailQueue", "createdAt", MAIL_KEPT_MS],
  ["throttles", "resetAt", 0],
  // By then its last token has expired.
  ["endedSignIns", "endedAt", (TOKEN_LIFETIME_DAYS + 1) * DAY_MS],
];

export async function keepHouse(app) {
  for (const [table, column, keptMs] of EXPIRING) {
    const cutOff = new Date(Date.now() - keptMs).toISOString();
    await app.db.deleteFrom(table).where(column, "<=", cutOff).execute();
  }
  await pruneUploads(app);
}

/** Clears away what has expired, at the start and then hourly. Instances may do so together. */
export default async function housekeeping(app) {
  const inTurn = pLimit(1);
  const attempt = (chore, failure) =>
    inTurn(chore).catch(({ message }) => app.log.error({ reason: message }, failure));
  const run = async () => {
    const clearing = attempt(() => keepHouse(app), "cannot clear expired data");
    // Not waited for: a large file takes a while, and buyers can read meanwhile.
    if (!app.settings.databaseUrl) {
      attempt(() => sweep(app.db), "cannot sweep deleted records out of the database file");
    }
    await clearing;
  };
  let timer;
  app.addHook("onReady", async () => {
    await run();
    timer = setInterval(run, EVERY_MS);
  });
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await inTurn(() => {});
  });
}
