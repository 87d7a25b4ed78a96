import { plotNumberSortKey, visiblePrice } from "./plots.js";

export const STATUSES_BY_INTEREST = ["available", "coming_soon", "reserved", "sold"];

/** Dearer than any home, so that one number can hold both a status and a price. */
const UNPRICED = 1e12;
const FIRST_RANKS = Object.fromEntries(
  STATUSES_BY_INTEREST.map((status, place) => [status, place * 2 * UNPRICED]),
);

const rankOf = (plot) => FIRST_RANKS[plot.status] + (visiblePrice(plot) ?? UNPRICED);

export const compareText = (a, b) => Number(a > b) - Number(a < b);

// A price change sorts its neighbours again, so each plot's key is worked out only once.
const sortKeys = new WeakMap();

const sortKeyOf = (plot) => {
  if (!sortKeys.has(plot)) {
    const place = `${plot.developmentId} ${plotNumberSortKey(plot.plotNumber)}`;
    sortKeys.set(plot, { plot, rank: rankOf(plot), place });
  }
  return sortKeys.get(plot);
};

/** Available plots first and sold ones last. Within a status, cheapest first and unpriced last. */
export const sortForSearch = (plots) =>
  plots
    .map(sortKeyOf)
    .sort((a, b) => a.rank - b.rank || compareText(a.place, b.place))
    .map(({ plot }) => plot);

/** The first `count` of `sortForSearch(plots)`. The rest are only ranked, which is far quicker. */
export const firstForSearch = (plots, count) => {
  const ranks = plots.map(rankOf);
  const lastRank = new Float64Array(ranks).sort()[count - 1] ?? Infinity;
  return sortForSearch(plots.filter((_, index) => ranks[index] <= lastRank)).slice(0, count);
};
