import { TOKEN_LIFETIME_DAYS } from "../accounts/tokens.js";
import { pruneUploads } from "../media/keeping/unusedUploads.js";

const EVERY_MS = 60 * 60 * 1000;
const DAY_MS = 24 * EVERY_MS;

/*
 * Each table with the column that dates its rows, and how long after that a row is kept. The records
 * of deleted accounts, requests and plots are not here: a phone may ask or resend years later.
 */
const EXPIRING = [
  ["resetCodes", "expiresAt", 0],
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
  let timer, inHand;
  const run = () =>
    (inHand ??= keepHouse(app)
      .catch(({ message }) => app.log.error({ reason: message }, "cannot clear expired data"))
      .finally(() => (inHand = null)));
  app.addHook("onReady", async () => {
    await run();
    timer = setInterval(run, EVERY_MS);
  });
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await inHand;
  });
}
