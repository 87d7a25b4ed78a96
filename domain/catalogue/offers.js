import { listed } from "../formats/words.js";

export const isOfferActive = (offer, now) =>
  Date.parse(offer.startsAt) <= now && now < Date.parse(offer.endsAt);

const canBeBought = ({ status }) => status === "available" || status === "coming_soon";

const isOnChosenPlots = (offer) => Boolean(offer.plotIds?.length);

/** An offer that names no plots covers them all, though only those that can still be bought. */
export const offerAppliesTo = (offer, plot) =>
  canBeBought(plot) && (!isOnChosenPlots(offer) || offer.plotIds.includes(plot.id));

/**
 * A development's offers that a buyer could still take up. One on chosen plots gains the
 * `plotNumbers` that are left, once `getPlots(plotIds)` has at least those of its plots.
 */
export const openOffers = ({ status, offers }, getPlots) => {
  if (status === "sold_out") return [];
  return offers.flatMap((offer) => {
    const plots = isOnChosenPlots(offer) && getPlots(offer.plotIds);
    if (!plots) return offer;
    const left = plots.filter((plot) => offerAppliesTo(offer, plot));
    return left.length > 0 ? { ...offer, plotNumbers: left.map((plot) => plot.plotNumber) } : [];
  });
};

/** "Plots 3, 7 and 12", naming at `most` that many. Null for an offer on every plot. */
export const offerPlotsLabel = (offer, most = Infinity) => {
  const { plotNumbers } = offer;
  if (!plotNumbers) return isOnChosenPlots(offer) ? "Selected plots" : null;
  const more = plotNumbers.length - most;
  const named = more > 0 ? [...plotNumbers.slice(0, most), `${more} more`] : plotNumbers;
  return `${plotNumbers.length === 1 ? "Plot" : "Plots"} ${listed(named)}`;
};
