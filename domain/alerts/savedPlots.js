const isCheaper = (priceGbp, thanGbp) => thanGbp !== null && priceGbp < thanGbp;

const isPricedToBuy = ({ status, priceGbp }) =>
  priceGbp !== null && (status === "available" || status === "coming_soon");

/** What an edit can mean to someone who saved the plot, or null when it is news to nobody. */
export const savedPlotNews = (before, after) => {
  if (before.status !== after.status) {
    if (after.status === "reserved") return "reserved";
    if (after.status !== "available") return null;
    return before.status === "reserved" ? "available_again" : "released";
  }
  const mayBeLower = before.priceGbp === null || after.priceGbp < before.priceGbp;
  return isPricedToBuy(after) && mayBeLower ? "reduced" : null;
};

/** A price that went up by mistake and came back is no reduction to a buyer who never saw it. */
export const isNewsTo = (favourite, news, { before, after }) =>
  news !== "reduced" || isCheaper(after.priceGbp, favourite.savedPriceGbp ?? before.priceGbp);

const isStillTrue = ({ news, priceThenGbp, savedPriceGbp, plot }) => {
  if (news !== "reduced") return plot.status === (news === "reserved" ? "reserved" : "available");
  const isLower = plot.priceGbp <= priceThenGbp || isCheaper(plot.priceGbp, savedPriceGbp);
  return isPricedToBuy(plot) && isLower;
};

/**
 * A device may collect days later. Each of `waiting` is its `news`, the price when that was made
 * as `priceThenGbp`, the buyer's `savedPriceGbp`, and the `plot` as it is now.
 */
export const newsThatHolds = (waiting) => {
  const freed = waiting.filter(({ news }) => news === "available_again");
  const freedIds = new Set(freed.map(({ plot }) => plot.id));
  const isOvertaken = ({ news, plot }) => news === "released" && freedIds.has(plot.id);
  return waiting.filter((item) => isStillTrue(item) && !isOvertaken(item));
};
