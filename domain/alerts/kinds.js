import { openOffers } from "../catalogue/offers.js";
import { listed } from "../formats/words.js";
import { offerText, plotsReleasedText, releaseText } from "./wording.js";

const JOINS_WITHIN_MS = 10 * 60_000;
// About 7 KB, and web servers commonly refuse an address over 8 KB.
const MOST_PLOTS_IN_LINK = 200;

const goesOnSale = ({ before, after }) =>
  after.status === "available" && (!before || before.status === "coming_soon");

/** One alert for each timed release, and one for each development's other plots. */
const releasedPlots = ({ plotChanges, timedAlertIds }) => {
  const alerts = new Map();
  for (const { after } of plotChanges.filter(goesOnSale)) {
    const { id, developmentId } = after;
    const timedId = timedAlertIds.get(id);
    const group = timedId ?? developmentId;
    const naming = timedId
      ? { id: timedId }
      : { id: `homes-${id}`, joinsWithinMs: JOINS_WITHIN_MS };
    if (!alerts.has(group)) alerts.set(group, { ...naming, developmentId, plotIds: [] });
    alerts.get(group).plotIds.push(id);
  }
  return [...alerts.values()];
};

/** Every kind of alert, by its name in the API. docs/architecture.md explains the fields. */
export const ALERT_KINDS = {
  new_development: {
    audience: "all",
    causes: ({ released, timedAlertIds }) =>
      released.map(({ id }) => ({
        id: timedAlertIds.get(id) ?? `release-${id}`,
        developmentId: id,
      })),
    text: ({ development }) => releaseText(development),
    icon: "home",
    promise: { each: "new development" },
    leadsSummary: true,
  },
  plots_released: {
    audience: "development",
    causes: releasedPlots,
    text: ({ development, plotIds, getPlots }) => {
      const plots = getPlots(plotIds).filter(({ status }) => status === "available");
      if (plots.length === 0) return null;
      return { ...plotsReleasedText(development, plots), plotIds: plots.map(({ id }) => id) };
    },
    icon: "key",
    promise: { each: "release of homes", here: "new homes" },
    link: ({ developmentId, plotIds = [] }) => {
      const fits = plotIds.length > 0 && plotIds.length <= MOST_PLOTS_IN_LINK;
      return `/developments/${developmentId}${fits ? `?plots=${plotIds.join(",")}` : ""}`;
    },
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
