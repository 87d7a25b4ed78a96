import { comparePlotNumbers } from "../../../domain/plots/plots.js";
import { byKey } from "./stock.js";

/** How many `accounts` and `requests` are in the first stock and not in the second. */
const countOnlyIn = (stock, other) => {
  const count = (table) => {
    const known = byKey(other[table]);
    return stock[table].filter(({ id }) => !known.has(id)).length;
  };
  return { accounts: count("users"), requests: count("viewingRequests") };
};

/** How many `accounts` and `requests` were missing with no record of a deletion, and come back. */
export function findReturns({ present, backup }, deleted) {
  const { accounts, requests } = countOnlyIn(backup, present);
  return { accounts: accounts - deleted.accounts, requests: requests - deleted.requests };
}

/** What a restore takes back: the `plots` that differ, and how many `accounts` and `requests` go. */
export function findLosses({ present, backup }) {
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
  return { plots, ...countOnlyIn(present, backup) };
}
