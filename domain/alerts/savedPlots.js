import { visiblePrice } from "../catalogue/plots.js";

const isCheaper = (priceGbp, thanGbp) => priceGbp !== null && thanGbp != null && priceGbp < thanGbp;

/** What an edit means to someone who saved the plot, or null when it is no news. */
export const savedPlotNews = (before, after) => {
  if (before.status !== after.status) {
    if (after.status === "reserved") return "reserved";
    if (after.status !== "available") return null;
    return before.status === "reserved" ? "available_again" : "released";
  }
  const canBeBought = after.status === "available" || after.status === "coming_soon";
  return canBeBought && isCheaper(visiblePrice(after), before.priceGbp) ? "reduced" : null;
};

/** A price that went up by mistake and came back is no reduction to a buyer who never saw it. */
export const isNewsTo = (favourite, news, plot) =>
  news !== "reduced" ||
  favourite.savedPriceGbp === null ||
  isCheaper(visiblePrice(plot), favourite.savedPriceGbp);

/** A device may collect days later. `priceGbp` is the plot's price when the news was made. */
export const isStillTrue = ({ news, priceGbp }, plot) => {
  if (news === "reduced") return visiblePrice(plot) !== null && plot.priceGbp <= priceGbp;
  return plot.status === (news === "reserved" ? "reserved" : "available");
};
