import { openOffers } from "../catalogue/offers.js";
import { listed } from "../formats/words.js";
import { offerText, releaseText } from "./wording.js";

/** Every kind of alert, by its name in the API. docs/architecture.md explains the fields. */
export const ALERT_KINDS = {
  new_development: {
    audience: "all",
    causes: ({ released }) =>
      released.map(({ id }) => ({ id: `release-${id}`, developmentId: id })),
    text: ({ development }) => releaseText(development),
    icon: "home",
    promise: { each: "new development" },
    leadsSummary: true,
  },
  offer: {
    audience: "development",
    causes: ({ startedOffers }) =>
      startedOffers.map(({ id, developmentId }) => ({
        id: `offer-${id}`,
        developmentId,
        offerId: id,
      })),
    text: ({ development, offerId, getPlots, now }) => {
      const offer = openOffers(development, getPlots).find(({ id }) => id === offerId);
      // Only its end is checked, since the instance that started it may have a clock that is ahead.
      return offer && now < Date.parse(offer.endsAt) ? offerText(development, offer, now) : null;
    },
    icon: "pricetag",
    promise: { each: "special offer", here: "offers" },
  },
  // It differs for each buyer, so the server records and words it from their favourites.
  saved_plot: {
    audience: "savedPlots",
    icon: "heart",
    link: ({ plotId }) => (plotId ? `/plots/${plotId}` : "/favourites"),
  },
};

/** The kinds that are one row, with one wording, for everyone who hears them. */
export const SHARED_KINDS = Object.keys(ALERT_KINDS).filter((kind) => ALERT_KINDS[kind].causes);

/** What a prompt says will come: of "each" thing anywhere, or "here" at one development. */
export const promised = (where) =>
  listed(Object.values(ALERT_KINDS).flatMap(({ promise }) => promise?.[where] ?? []));
