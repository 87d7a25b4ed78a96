import { readPosition } from "./position.js";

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
      catalogue.broadcast("alerts", { ...alert, plotIds: JSON.parse(alert.plotIds) });
    }
  };
};
