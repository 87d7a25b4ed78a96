const SETTLES_AFTER_MS = 24 * 60 * 60 * 1000;

/**
 * What a plot remembers when its price changes at `now`. Its settled price is the last one that
 * buyers could see for a whole day, so a typo that was soon corrected never becomes a "was".
 * `visibleSince` is when its development last came on show, or null while that is hidden.
 */
export const rememberPrice = (plot, visibleSince, now) => {
  const hasSettled = (since) => Date.parse(now) - Date.parse(since) >= SETTLES_AFTER_MS;
  if (!hasSettled(plot.priceSetAt))
    return { priceSetAt: now, settledPriceGbp: plot.settledPriceGbp };
  // Buyers may have had this price before the development was hidden, so no older one can be trusted.
  const wasOnShow = visibleSince !== null && hasSettled(visibleSince);
  return { priceSetAt: now, settledPriceGbp: wasOnShow ? plot.priceGbp : null };
};

export const lastReduction = ({ status, priceGbp, settledPriceGbp, priceSetAt }) =>
  status !== "sold" && priceGbp !== null && settledPriceGbp > priceGbp
    ? { wasPriceGbp: settledPriceGbp, reducedAt: priceSetAt }
    : { wasPriceGbp: null, reducedAt: null };
