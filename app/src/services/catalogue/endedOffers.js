// The server sends only offers that have started. Ends are judged here too, for when it is away.

const hasEnded = (offer, now) => Date.parse(offer.endsAt) <= now;

/** When an offer last ended, or 0 if all are running. */
export const lastOfferEnd = (summaries, now) =>
  summaries
    .flatMap((summary) => summary.offers)
    .filter((offer) => hasEnded(offer, now))
    .reduce((latest, offer) => Math.max(latest, Date.parse(offer.endsAt)), 0);

const trimmed = new WeakMap();

/** Gives the same object for as long as the same offers are running. */
export const withoutEndedOffers = (summary, now) => {
  const offers = summary.offers.filter((offer) => !hasEnded(offer, now));
  if (offers.length === summary.offers.length) return summary;
  if (trimmed.get(summary)?.offers.length !== offers.length) {
    trimmed.set(summary, { ...summary, offers });
  }
  return trimmed.get(summary);
};
