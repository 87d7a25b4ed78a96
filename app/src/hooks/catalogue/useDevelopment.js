import { useMemo } from "react";
import { needsDetail, summaryOf } from "../../services/catalogue/selectors";
import useEntry from "./useEntry";
import useRunningOffers from "./useRunningOffers";
import useWaiting from "./useWaiting";

/**
 * The summary at once, joined by `salesSuite`, `houseTypes` and `media` once `hasDetail`.
 * `detailError` says why those have not come. Without an id, nothing is fetched.
 */
const useDevelopment = (id) => {
  const { entry, isWithdrawn } = useEntry(id, needsDetail);
  const [held, detail] = [entry && summaryOf(entry), entry?.detail];
  const [summary] = useRunningOffers(useMemo(() => (held ? [held] : []), [held]));
  const development = useMemo(
    () => (summary ? { ...detail, ...summary } : null),
    [summary, detail],
  );
  const isExpected = Boolean(id) && !isWithdrawn;
  return {
    development,
    hasDetail: Boolean(detail),
    detailError: useWaiting(isExpected && !detail).error,
    isWithdrawn,
    ...useWaiting(isExpected && !development),
  };
};

export default useDevelopment;
