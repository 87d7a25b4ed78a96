export const isOfferActive = (offer, now) =>
  Date.parse(offer.startsAt) <= now && now < Date.parse(offer.endsAt);

/** An offer that names no plots covers them all, though none applies to a home already sold. */
export const offerAppliesTo = (offer, plot) =>
  plot.status !== "sold" && (!offer.plotIds?.length || offer.plotIds.includes(plot.id));
