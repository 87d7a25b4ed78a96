import { useMemo } from "react";
import { lastOfferEnd, withoutEndedOffers } from "../../services/catalogue/endedOffers";
import useClock from "../useClock";

/** The summaries without their ended offers. Renders again only when one ends. */
const useRunningOffers = (summaries) => {
  const cutOff = useClock((now) => lastOfferEnd(summaries, now));
  return useMemo(
    () => summaries.map((summary) => withoutEndedOffers(summary, cutOff)),
    [summaries, cutOff],
  );
};

export default useRunningOffers;
