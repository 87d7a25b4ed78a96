import { isVisibleToBuyers } from "../../../domain/catalogue/developments.js";
import { holdRelease } from "../../catalogue/write/developments.js";
import { holdPhase } from "../../catalogue/write/releases.js";
import { writeCatalogue } from "../../catalogue/write/transaction.js";
import { byKey } from "./stock.js";

/** Whether the present data seems to have grown out of the backup's, with no restore between. */
const followsOn = (present, backup) =>
  present.epoch === backup.epoch && present.version >= backup.version;

const hasPassed = (time) => Date.parse(time) <= Date.now();

const draftsToHold = ({ present, backup }) => {
  const latest = byKey(present.developments);
  const isCalledOff = ({ id, publishAt }) => {
    const now = latest.get(id);
    return now
      ? now.publishAt !== publishAt && !isVisibleToBuyers(now)
      : followsOn(present, backup);
  };
  return backup.developments.filter(
    (draft) => draft.publishAt && (hasPassed(draft.publishAt) || isCalledOff(draft)),
  );
};

const phasesToHold = ({ present, backup }) => {
  const latest = byKey(present.releases);
  // Any edit counts, since the backup has the plots and prices from before it.
  const hasChanged = ({ id, updatedAt }) =>
    latest.has(id) ? latest.get(id).updatedAt !== updatedAt : followsOn(present, backup);
  return backup.releases.filter(
    (phase) => phase.state === "waiting" && (hasPassed(phase.releaseAt) || hasChanged(phase)),
  );
};

/**
 * Holds each timed release that has passed, or has been cancelled or changed since, so that a restore
 * never publishes anything by itself. `copy` is the backup's database, before it is loaded.
 */
export async function holdReleases(copy, stocks) {
  const [drafts, phases] = [draftsToHold(stocks), phasesToHold(stocks)];
  for (const draft of drafts) await writeCatalogue(copy, (change) => holdRelease(change, draft));
  for (const phase of phases) await writeCatalogue(copy, (change) => holdPhase(change, phase));
  const developments = byKey(stocks.backup.developments);
  return [
    ...drafts.map(({ name, publishAt }) => ({ name, at: publishAt })),
    ...phases.map(({ developmentId, releaseAt }) => ({
      name: `A phase at ${developments.get(developmentId).name}`,
      at: releaseAt,
    })),
  ];
}
