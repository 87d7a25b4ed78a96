import { formatPrice } from "../formats/money.js";

/** Anything less is a price in thousands, or a figure that is no price at all. */
export const LOWEST_PRICE_GBP = 10_000;

/** A difference of over 20% is more often a slip than a decision. */
const isBigPriceChange = (fromGbp, toGbp) =>
  Boolean(fromGbp && toGbp) && Math.abs(toGbp - fromGbp) * 5 > fromGbp;

/** The middle price of these plots, or null if none has a price. */
export const usualPrice = (plots) => {
  const prices = plots.map((plot) => plot.priceGbp).filter((gbp) => gbp >= LOWEST_PRICE_GBP);
  return prices.sort((a, b) => a - b)[Math.floor(prices.length / 2)] ?? null;
};

const describeMove = (fromGbp, toGbp) => {
  const percent = Math.round((toGbp / fromGbp - 1) * 100);
  const change = percent < 0 ? `drops ${-percent}%` : `rises ${percent}%`;
  return `${change}, from ${formatPrice(fromGbp)} to ${formatPrice(toGbp)}`;
};

/**
 * Why an editor should look twice before a plot is saved as `after`, each as `{kind, message}`.
 * A new plot has no `before`. `usualGbp` is the usual price of its house type, if it has one.
 */
export const doubtsAboutPrice = (after, before, usualGbp) => {
  const [name, fromGbp, toGbp] = [`Plot ${after.plotNumber}`, before?.priceGbp, after.priceGbp];
  if (!toGbp || toGbp === fromGbp) return [];
  return [
    isBigPriceChange(fromGbp, toGbp) && {
      kind: "big_price_change",
      message: `${name} ${describeMove(fromGbp, toGbp)}.`,
    },
    !fromGbp &&
      isBigPriceChange(usualGbp, toGbp) && {
        kind: "unusual_first_price",
        message: `${name} would be ${formatPrice(toGbp)}, and others of its house type are about ${formatPrice(usualGbp)}.`,
      },
    before?.status === "reserved" &&
      after.status !== "available" && {
        kind: "reserved_price_change",
        message: `${name} is reserved, and its price would become ${formatPrice(toGbp)}.`,
      },
  ].filter(Boolean);
};
