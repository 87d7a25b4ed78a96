import { openOffers } from "@new-homes/domain/catalogue/offers";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";

// Only the latest result is kept: older ones would hold on to whole catalogues.
const fromEntries = (derive) =>
  createSelector([(catalogue) => catalogue.entries], (entries) => derive(Object.values(entries)), {
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
  });

const shownSummaries = new WeakMap();

/** A development's summary, with only the offers that its plots leave open. */
export const summaryOf = (entry) => {
  if (!shownSummaries.has(entry)) {
    const { summary } = entry;
    const offers = openOffers(summary, () => entry.plots);
    const isSame = summary.offers.every((offer, index) => offer === offers[index]);
    shownSummaries.set(entry, isSame ? summary : { ...summary, offers });
  }
  return shownSummaries.get(entry);
};

export const selectSummaries = fromEntries((entries) => entries.map(summaryOf));

export const selectAllPlots = fromEntries((entries) => entries.flatMap(({ plots }) => plots ?? []));

export const selectIdsWithoutPlots = fromEntries((entries) =>
  entries.filter(({ plots }) => !plots).map(({ summary }) => summary.id),
);

export const selectHasEveryPlot = (catalogue) =>
  catalogue.cursor !== null && selectIdsWithoutPlots(catalogue).length === 0;

const indexes = new WeakMap();

/** Indexed by development, so that one change does not index the whole catalogue again. */
const indexOf = (plots) => {
  if (!indexes.has(plots)) indexes.set(plots, new Map(plots.map((plot) => [plot.id, plot])));
  return indexes.get(plots);
};

const selectIndexes = fromEntries((entries) =>
  entries.filter(({ plots }) => plots).map(({ plots }) => indexOf(plots)),
);

export const selectPlot = (catalogue, id) =>
  selectIndexes(catalogue)
    .find((index) => index.has(id))
    ?.get(id) ?? null;

export const needsDetail = (entry) =>
  !entry?.plots || !entry.detail || entry.detail.version < entry.summary.detailVersion;
