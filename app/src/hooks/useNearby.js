import { useQuery } from "@tanstack/react-query";
import { nearbyQuery } from "../services/nearby";

/** The places around a development. `hasFailed` only when there is no saved copy to show. */
const useNearby = (development, { isActive }) => {
  const { data, errorUpdateCount, isFetching, refetch } = useQuery({
    ...nearbyQuery(development ?? {}),
    enabled: Boolean(development) && isActive,
  });
  return {
    nearby: data,
    // `error` clears as a retry starts, which would take the button from under the finger.
    hasFailed: !data && errorUpdateCount > 0,
    isRetrying: isFetching,
    retry: () => refetch(),
  };
};

export default useNearby;
