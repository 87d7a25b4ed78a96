import { useSyncExternalStore } from "react";
import { getConnection, subscribeToConnection } from "../services/api/connection";
import useCatalogue from "./catalogue/useCatalogue";

/** `confirmedAt` is when the server last confirmed the prices on show, or null if it never has. */
const useConnection = () => {
  const { failure, isStreamCurrent } = useSyncExternalStore(subscribeToConnection, getConnection);
  const confirmedAt = useCatalogue((catalogue) => catalogue.confirmedAt);
  return { isOffline: failure !== null, isLive: isStreamCurrent && !failure, confirmedAt };
};

export default useConnection;
