import { readPosition } from "./position.js";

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
