import { formatPrice } from "./formats/money.js";
import { visiblePrice } from "./plots/plots.js";
import { dotted } from "./formats/words.js";

export const MOST_FAVOURITES = 2000;

/** What a buyer sees of a plot now. A favourite's badge compares the plot with this. */
export const savedValuesOf = (plot) => ({
  savedPriceGbp: visiblePrice(plot),
  savedStatus: plot.status,
});

/**
 * Whether the plot last showed `values` before it last showed `others`. `shown` lists its saved
 * values through time, oldest first. Values that it never showed are not earlier than any.
 */
export const wasSeenEarlier = (values, others, shown) => {
  const lastShown = ({ savedPriceGbp, savedStatus }) =>
    shown.findLastIndex(
      (each) => each.savedPriceGbp === savedPriceGbp && each.savedStatus === savedStatus,
    );
  return lastShown(values) !== -1 && lastShown(values) < lastShown(others);
};

const STATUS_NEWS = {
  coming_soon: "Now coming soon",
  available: "Available again",
  reserved: "Now reserved",
  sold: "Sold",
};

const statusNews = (from, to) => {
  if (from === to) return null;
  return from === "coming_soon" && to === "available" ? "Now released" : STATUS_NEWS[to];
};

const priceMove = (from, to) => {
  if (from === to || from === null || to === null) return null;
  return to < from ? `Reduced by ${formatPrice(from - to)}` : `Price up ${formatPrice(to - from)}`;
};

/** The badge's words, or null if the plot is as it was when saved or last opened. */
export const describeChange = ({ savedPriceGbp, savedStatus }, plot) => {
  const priceGbp = visiblePrice(plot);
  const news = dotted(statusNews(savedStatus, plot.status), priceMove(savedPriceGbp, priceGbp));
  if (news || plot.status === "sold" || savedPriceGbp === priceGbp) return news || null;
  return priceGbp === null ? "Price under review" : "Price announced";
};
