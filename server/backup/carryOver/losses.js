import { comparePlotNumbers } from "../../../domain/plots/plots.js";
import { byKey } from "./stock.js";

/** What a restore takes back: the `plots` that differ, and how many `accounts` and `requests` go. */
export function findLosses({ present, backup }) {
  const countNewer = (table) => {
    const known = byKey(backup[table]);
    return present[table].filter(({ id }) => !known.has(id)).length;
  };
  const [latest, developments] = [byKey(present.plots), byKey(backup.developments)];
  const plots = backup.plots
    .map((then) => ({
      place: developments.get(then.developmentId).name,
      then,
      now: latest.get(then.id),
    }))
    .filter(
      ({ then, now }) => now && (now.priceGbp !== then.priceGbp || now.status !== then.status),
    )
    .sort(
      (a, b) =>
        a.place.localeCompare(b.place) || comparePlotNumbers(a.then.plotNumber, b.then.plotNumber),
    );
  return { plots, accounts: countNewer("users"), requests: countNewer("viewingRequests") };
}
