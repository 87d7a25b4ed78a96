import { isVisibleToBuyers } from "../../../domain/catalogue/developments.js";
import { holdRelease } from "../../catalogue/write/developments.js";
import { writeCatalogue } from "../../catalogue/write/transaction.js";
import { byKey } from "./stock.js";

/** Whether the present data seems to have grown out of the backup's, with no restore between. */
const followsOn = (present, backup) =>
  present.epoch === backup.epoch && present.version >= backup.version;

/**
 * Holds each timed release that has passed, or has been cancelled or moved since, so that a restore
 * never publishes anything by itself. `copy` is the backup's database, before it is loaded.
 */
export async function holdReleases(copy, { present, backup }) {
  const latest = byKey(present.developments);
  const isCalledOff = ({ id, publishAt }) => {
    const now = latest.get(id);
    return now
      ? now.publishAt !== publishAt && !isVisibleToBuyers(now)
      : followsOn(present, backup);
  };
  const held = backup.developments.filter(
    (draft) => draft.publishAt && (Date.parse(draft.publishAt) <= Date.now() || isCalledOff(draft)),
  );
  for (const draft of held) await writeCatalogue(copy, (change) => holdRelease(change, draft));
  return held;
}
