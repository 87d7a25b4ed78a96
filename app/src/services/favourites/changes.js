import { FAVOURITES } from "../../redux/slices/outboxSlice";

// A change is `{type: "save" | "seen" | "remove", plotId, values?}` or `{type: "merge", favourites}`.
// These are the server's rules too, so the device can show a change before the server has it.

const APPLY = {
  save: (byPlot, { plotId, values }) => byPlot.set(plotId, { plotId, ...values }),
  seen: (byPlot, { plotId, values }) =>
    byPlot.has(plotId) && byPlot.set(plotId, { ...byPlot.get(plotId), ...values }),
  remove: (byPlot, { plotId }) => byPlot.delete(plotId),
  merge: (byPlot, { favourites }) =>
    favourites.forEach((one) => byPlot.has(one.plotId) || byPlot.set(one.plotId, one)),
};

/** The favourites after the changes, as a Map by plot id. */
export const applyChanges = (favourites, changes) => {
  const byPlot = new Map(favourites.map((favourite) => [favourite.plotId, favourite]));
  for (const change of changes) APPLY[change.type](byPlot, change);
  return byPlot;
};

export const listAfter = (favourites, change) => [...applyChanges(favourites, [change]).values()];

export const queuedFor = (ownerId, entries) =>
  entries.filter((entry) => entry.kind === FAVOURITES && entry.ownerId === ownerId);
