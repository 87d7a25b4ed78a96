import { openOffers } from "@new-homes/domain/catalogue/offers";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { isPacked, packs, plotsAmong } from "./packEntry";

// Only the latest result is kept: older ones would hold on to whole catalogues.
const fromEntries = (derive, memoizeOptions) =>
  createSelector([(catalogue) => catalogue.entries], (entries) => derive(Object.values(entries)), {
    memoize: lruMemoize,
    memoizeOptions,
    argsMemoize: lruMemoize,
  });

const shownSummaries = new WeakMap();

/** A development's summary, with only the offers that its plots leave open. */
export const summaryOf = (entry) => {
  if (!shownSummaries.has(entry)) {
    const { summary } = entry;
    const offers = openOffers(summary, (ids) => plotsAmong(entry, ids));
    const isSame = summary.offers.every((offer, index) => offer === offers[index]);
    shownSummaries.set(entry, isSame ? summary : { ...summary, offers });
  }
  return shownSummaries.get(entry);
};

/** The same list while no summary changes, so that fetching a detail does not redraw the map. */
export const selectSummaries = fromEntries((entries) => entries.map(summaryOf), {
  resultEqualityCheck: shallowEqual,
});

export const selectAllPlots = fromEntries((entries) => entries.flatMap(({ plots }) => plots ?? []));

export const selectIdsWithoutPlots = fromEntries((entries) =>
  entries.filter((entry) => !isPacked(entry) && !entry.plots).map(({ summary }) => summary.id),
);

export const selectHasEveryPlot = (catalogue) =>
  catalogue.cursor !== null && selectIdsWithoutPlots(catalogue).length === 0;

const NO_PLOTS = new Map();
const indexes = new WeakMap();

/** One development's plots by id, so that one change does not index the whole catalogue again. */
export const indexOf = ({ plots }) => {
  if (!plots) return NO_PLOTS;
  if (!indexes.has(plots)) indexes.set(plots, new Map(plots.map((plot) => [plot.id, plot])));
  return indexes.get(plots);
};

const selectEntries = fromEntries((entries) => entries);

export const selectPlot = (catalogue, id) => {
  const entries = selectEntries(catalogue);
  const holder =
    entries.find((entry) => !isPacked(entry) && indexOf(entry).has(id)) ??
    entries.find((entry) => packs(entry, id));
  return (holder && indexOf(holder).get(id)) ?? null;
};

export const needsDetail = (entry) =>
  !entry?.plots || !entry.detail || entry.detail.version < entry.summary.detailVersion;
