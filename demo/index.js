import { stableId } from "./random.js";
import { DEVELOPMENTS } from "./sample/developments.js";
import { addAccounts } from "./seed/accounts.js";
import { addPlaces } from "./seed/places.js";
import { reducePrices, renewOffer } from "./seed/prices.js";
import { schedulePhase } from "./seed/releases.js";

/** Adds whatever is missing of the sample data, and leaves alone what has been edited since. */
export async function seedDemo({
  db,
  settings,
  onProgress = () => {},
  developments = DEVELOPMENTS,
}) {
  const now = Date.now();
  const stored = await db.selectFrom("developments").select("id").execute();
  const missing = developments.filter(
    ({ name }) => !stored.some(({ id }) => id === stableId(name)),
  );
  if (missing.length > 0) {
    const { addDevelopments } = await import("./seed/developments.js");
    await addDevelopments(missing, { db, settings, onProgress, now });
  }
  for (const development of developments) {
    await reducePrices(db, development, now);
    await renewOffer(db, development, now);
    await schedulePhase(db, development, now);
  }
  await addPlaces(db, developments);
  return { accounts: await addAccounts(db) };
}
