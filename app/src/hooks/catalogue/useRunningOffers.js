import { useMemo, useSyncExternalStore } from "react";
import { lastOfferEnd, withoutEndedOffers } from "../../services/catalogue/endedOffers";
import { subscribeToClock } from "../../services/clock";

/** The summaries without their ended offers. Renders again only when one ends. */
const useRunningOffers = (summaries) => {
  const cutOff = useSyncExternalStore(subscribeToClock, () => lastOfferEnd(summaries, Date.now()));
  return useMemo(
    () => summaries.map((summary) => withoutEndedOffers(summary, cutOff)),
    [summaries, cutOff],
  );
};

export default useRunningOffers;
