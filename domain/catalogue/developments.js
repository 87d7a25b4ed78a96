import { formatPrice } from "../formats/money.js";
import { dotted } from "../formats/words.js";

export const DEVELOPMENT_STATUSES = ["draft", "published", "sold_out", "archived"];
export const VISIBLE_STATUSES = ["published", "sold_out"];

const NEW_FOR_MS = 30 * 24 * 60 * 60 * 1000;

export const isVisibleToBuyers = (development) => VISIBLE_STATUSES.includes(development.status);

/** The figures that a development's pin, row and heading show. */
export const summarisePlots = (plots) => {
  const withStatus = (status) => plots.filter((plot) => plot.status === status);
  const available = withStatus("available");
  const prices = available.map((plot) => plot.priceGbp).filter((gbp) => gbp != null);
  return {
    fromPriceGbp: prices.length > 0 ? Math.min(...prices) : null,
    availableCount: available.length,
    reservedCount: withStatus("reserved").length,
    comingSoonCount: withStatus("coming_soon").length,
    plotCount: plots.length,
  };
};

/** Moves a visible development between published and sold out. Others keep their status. */
export const settleStatus = (status, { plotCount, availableCount, comingSoonCount }) => {
  if (!VISIBLE_STATUSES.includes(status)) return status;
  return plotCount > 0 && availableCount + comingSoonCount === 0 ? "sold_out" : "published";
};

export const fromPriceLabel = ({ fromPriceGbp, availableCount }) => {
  if (availableCount === 0) return "Register interest";
  return fromPriceGbp === null ? "Prices to be confirmed" : `From ${formatPrice(fromPriceGbp)}`;
};

/** With `isBrief`, all three counts fit one line of a list's row. */
export const availabilityLabel = (development, { isBrief } = {}) => {
  const { status, availableCount, reservedCount, comingSoonCount } = development;
  const hasOthers = availableCount + reservedCount > 0;
  if (status === "sold_out")
    return reservedCount > 0 ? `Sold out · ${reservedCount} reserved` : "Sold out";
  const counts = dotted(
    hasOthers && `${availableCount} available · ${reservedCount} reserved`,
    comingSoonCount > 0 && `${comingSoonCount} ${isBrief && hasOthers ? "soon" : "coming soon"}`,
  );
  return counts || "Coming soon";
};

export const isNewRelease = ({ releasedAt }, now) =>
  releasedAt != null && now - Date.parse(releasedAt) < NEW_FOR_MS;
