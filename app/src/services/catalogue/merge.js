import { groupBy } from "@new-homes/domain/groupBy";
import { plotNumberSortKey } from "@new-homes/domain/plots/plots";

// How the server's answers become the device's one copy of the catalogue. Answers can arrive in
// any order, so versions decide what is kept. Whatever did not change keeps its identity.

export const EMPTY_CATALOGUE = {
  epoch: null,
  /** Every entry is at least as new as this cursor, whose counter value is `version`. */
  cursor: null,
  version: 0,
  confirmedAt: null,
  /** False until the list of developments is known. */
  isListed: false,
  /** By development id: `{summary, detail, plots, plotsVersion}`. Parts not held are null. */
  entries: {},
  /** The developments and plots that were seen to go since launch. */
  goneIds: new Set(),
};

const EMPTY_ENTRY = { summary: null, detail: null, plots: null, plotsVersion: -1 };

const newer = (held, heard) => (held && held.version >= heard.version ? held : heard);

const inPlotOrder = (plots) =>
  plots
    .map((plot) => [plotNumberSortKey(plot.plotNumber), plot])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, plot]) => plot);

const byId = (records) => new Map(records?.map((record) => [record.id, record]));

const withSummary = (entry, heard) => {
  const summary = newer(entry.summary, heard);
  return summary === entry.summary ? entry : { ...entry, summary };
};

/** Takes `plots` as all that the development had at the summary's version. */
const withPlots = (entry, summary, plots) => {
  if (entry.plotsVersion >= summary.version) return entry;
  const held = byId(entry.plots);
  const kept = inPlotOrder(plots.map((plot) => newer(held.get(plot.id), plot)));
  const isSame = kept.length === entry.plots?.length && kept.every((p, i) => p === entry.plots[i]);
  return {
    ...withSummary(entry, summary),
    plots: isSame ? entry.plots : kept,
    plotsVersion: summary.version,
  };
};

const withChangedPlots = (entry, summary, changed, removedIds) => {
  if (entry.plotsVersion >= summary.version) return entry;
  const plots = [...byId([...(entry.plots ?? []), ...changed]).values()].filter(
    (plot) => !removedIds.has(plot.id),
  );
  // Changes alone cannot rebuild plots that were dropped from storage: those are fetched again.
  return plots.length === summary.plotCount
    ? withPlots(entry, summary, plots)
    : { ...withSummary(entry, summary), plots: null, plotsVersion: -1 };
};

/** Adds a `/plots` answer. `isWhole` says that it was asked for without a cursor. */
export const mergeSync = (catalogue, answer, { isWhole = false } = {}) => {
  // A reset may only mean that we are far behind, and then the details that we hold are still good.
  const hasGoneBack = answer.reset && answer.version <= catalogue.version;
  const startsAfresh = hasGoneBack || answer.epoch !== catalogue.epoch;
  const base = startsAfresh ? EMPTY_CATALOGUE : catalogue;
  if (base.cursor !== null && answer.version <= base.version) return catalogue;

  const entries = { ...base.entries };
  const plotsOf = groupBy(answer.plots, "developmentId");
  const removedIds = new Set(answer.removedIds);
  const isEverything = isWhole || answer.reset || startsAfresh;
  for (const summary of answer.developments) {
    const [entry, plots] = [entries[summary.id] ?? EMPTY_ENTRY, plotsOf(summary.id)];
    entries[summary.id] = isEverything
      ? withPlots(entry, summary, plots)
      : withChangedPlots(entry, summary, plots, removedIds);
  }

  const listed = byId(answer.developments);
  const withdrawnIds = isEverything
    ? Object.keys(entries).filter((id) => !listed.has(id))
    : answer.removedDevelopmentIds;
  const goneIds = new Set([...base.goneIds, ...removedIds]);
  for (const id of withdrawnIds) {
    if (!entries[id] || entries[id].summary.version > answer.version) continue;
    entries[id].plots?.forEach((plot) => goneIds.add(plot.id));
    goneIds.add(id);
    delete entries[id];
  }

  const { epoch, cursor, version } = answer;
  return { ...base, epoch, cursor, version, entries, goneIds, isListed: true };
};

const isOfEpoch = (catalogue, epoch) => (catalogue.epoch ?? epoch) === epoch;

/** Adds `/developments`, which a first visit shows while the plots are on their way. */
export const mergeList = (catalogue, summaries, epoch) => {
  if (catalogue.isListed || !isOfEpoch(catalogue, epoch)) return catalogue;
  const entries = { ...catalogue.entries };
  for (const summary of summaries) {
    entries[summary.id] = withSummary(entries[summary.id] ?? EMPTY_ENTRY, summary);
  }
  return { ...catalogue, epoch, entries, isListed: true };
};

/** Adds `/developments/:id`. */
export const mergeDetail = (catalogue, answer, epoch) => {
  const { salesSuite, houseTypes, media, plots, ...summary } = answer;
  const held = catalogue.entries[summary.id];
  const wasWithdrawnSince =
    !held && catalogue.cursor !== null && summary.version <= catalogue.version;
  if (wasWithdrawnSince || !isOfEpoch(catalogue, epoch)) return catalogue;

  let entry = held ?? EMPTY_ENTRY;
  // Plots from before the cursor would miss the changes in between for good.
  const missesChanges = catalogue.cursor !== null && summary.version < entry.summary?.version;
  if (!missesChanges) entry = withPlots(entry, summary, plots);
  const detail = newer(entry.detail, {
    version: summary.detailVersion,
    salesSuite,
    houseTypes,
    media,
  });
  if (detail !== entry.detail) entry = { ...entry, detail };
  if (entry === held) return catalogue;
  return { ...catalogue, epoch, entries: { ...catalogue.entries, [summary.id]: entry } };
};
