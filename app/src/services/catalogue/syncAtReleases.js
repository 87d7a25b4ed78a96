import { getConnection } from "../api/connection";
import { subscribeToClock } from "../clock";
import { getCatalogue } from "./cache";
import { syncCatalogue } from "./queries";

/** The server releases within this time, and a working stream has by then brought the prices. */
const GRACE_MS = 1000;

const timesToAsk = () =>
  Object.values(getCatalogue().entries).flatMap(({ summary: { nextReleaseAt } }) =>
    nextReleaseAt ? Date.parse(nextReleaseAt) + GRACE_MS : [],
  );

/**
 * Asks for the prices of a release that is due and has not come by the stream. The gaps double,
 * because the phone's clock may be hours fast. An outage has retries of its own.
 */
const syncAtReleases = () => {
  let askedAt = Date.now();
  return subscribeToClock(() => {
    const now = Date.now();
    const isTimeToAsk = (at) => at <= now && now - askedAt >= askedAt - at;
    if (getConnection().failure || !timesToAsk().some(isTimeToAsk)) return;
    askedAt = now;
    syncCatalogue();
  });
};

export default syncAtReleases;
