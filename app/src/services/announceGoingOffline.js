import { announceOnIos } from "./screenReader/announceOnIos";
import { getConnection, subscribeToConnection } from "./api/connection";

/** Every mounted screen has its own offline banner, so the news is spoken once, from here. */
const announceGoingOffline = () => {
  let wasOffline = false;
  return subscribeToConnection(() => {
    const isOffline = getConnection().failure !== null;
    if (isOffline && !wasOffline) announceOnIos("Offline. Prices may be out of date.");
    wasOffline = isOffline;
  });
};

export default announceGoingOffline;
