import { readPosition } from "./position.js";
import { readUpcoming } from "./upcoming.js";

// About 10 KB. Past it each stream is greeted afresh, on which every device asks for its alerts.
const MOST_PLOTS_NAMED = 250;

/**
 * Returns the function to call after any commit. It names each new alert on this instance's
 * streams, whichever instance recorded it, and the devices concerned then ask for their alerts.
 */
export const announceOnStream = async ({ db, catalogue }) => {
  let announced = await readPosition(db);
  return async () => {
    const position = await readPosition(db);
    const since = position.epoch === announced.epoch ? announced.version : -1;
    const alerts = await db
      .selectFrom("alerts")
      .select(["kind", "developmentId", "plotIds"])
      .where("epoch", "=", position.epoch)
      .where("version", ">", since)
      .where("version", "<=", position.version)
      .orderBy("version")
      .execute();
    announced = position;
    for (const alert of alerts) {
      const plotIds = JSON.parse(alert.plotIds);
      if (plotIds.length <= MOST_PLOTS_NAMED) catalogue.broadcast("alerts", { ...alert, plotIds });
      else catalogue.broadcast("hello", (await catalogue.current()).position);
    }
  };
};

const missingFrom = (others) => (release) =>
  !others.some(({ id, updatedAt }) => id === release.id && updatedAt === release.updatedAt);

/** The same for a timed release that is set, changed or called off, so that reminders follow it. */
export const announceUpcoming = async ({ db, catalogue }) => {
  let known = await readUpcoming(db);
  return async () => {
    const upcoming = await readUpcoming(db);
    const changed = [...upcoming.filter(missingFrom(known)), ...known.filter(missingFrom(upcoming))]
      // One whose time has come has its alert to bring the devices.
      .filter(({ at }) => Date.parse(at) > Date.now());
    known = upcoming;
    const kinds = new Map(changed.map(({ developmentId, kind }) => [developmentId, kind]));
    for (const [developmentId, kind] of kinds)
      catalogue.broadcast("upcoming", { kind, developmentId });
  };
};
