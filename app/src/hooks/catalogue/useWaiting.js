import { useSyncExternalStore } from "react";
import { getConnection, subscribeToConnection } from "../../services/api/connection";

/** With nothing to show, a screen is loading or has failed. An error stays up through retries. */
const useWaiting = (isWaiting) => {
  const error = useSyncExternalStore(subscribeToConnection, () =>
    isWaiting ? getConnection().failure : null,
  );
  return { isLoading: isWaiting && !error, error };
};

export default useWaiting;
