import { isDeepStrictEqual } from "node:util";
import { switchOff } from "../../alerts/email/subscriptions.js";
import { saveAlertPreferences, toPreferences } from "../../alerts/preferences.js";
import { inBatches } from "../../db/queries.js";
import { byKey } from "./stock.js";

const choicesOf = (row) => {
  const { enabled, developmentIds, savedPlots } = toPreferences(row);
  return { enabled, developmentIds, savedPlots };
};

/** What a buyer agreed to both then and now. An empty scope means all developments. */
const agreedAtBoth = (then, now, isReleased) => {
  const covers = ({ developmentIds: ids }, id) => ids.length === 0 || ids.includes(id);
  const named = [...new Set([...then.developmentIds, ...now.developmentIds])];
  const developmentIds = named.filter(
    (id) => covers(then, id) && covers(now, id) && isReleased(id),
  );
  return {
    enabled: then.enabled && now.enabled && (named.length === 0 || developmentIds.length > 0),
    developmentIds,
    savedPlots: then.savedPlots && now.savedPlots,
  };
};

/** Alerts that were switched off or narrowed stay so. */
export async function carryConsent(trx, { present, backup }) {
  const [latest, developments] = [
    byKey(present.alertPreferences, "userId"),
    byKey(backup.developments),
  ];
  const isReleased = (id) => Boolean(developments.get(id)?.releasedAt);
  let count = 0;
  for (const row of backup.alertPreferences.filter(({ userId }) => latest.has(userId))) {
    const then = choicesOf(row);
    const agreed = agreedAtBoth(then, choicesOf(latest.get(row.userId)), isReleased);
    if (isDeepStrictEqual(agreed, then)) continue;
    await saveAlertPreferences(trx, row.userId, agreed);
    count += 1;
  }
  return count;
}

/** Someone who has unsubscribed gets no more e-mail. */
export async function carryUnsubscribes(trx, { present, backup }) {
  const latest = byKey(present.mailSubscriptions, "userId");
  const withdrawn = backup.mailSubscriptions.filter(
    ({ userId, consentedAt }) => consentedAt && latest.get(userId)?.consentedAt === null,
  );
  for (const { userId } of withdrawn) await switchOff(trx, userId);
  return withdrawn.length;
}

/** A device that has signed out, or passed to another account, gets no more of the first one's alerts. */
export async function carryDevices(trx, { present, backup }) {
  const [users, devices] = [byKey(present.users), byKey(present.alertDevices, "tokenHash")];
  const gone = backup.alertDevices
    .filter(
      ({ userId, tokenHash }) => users.has(userId) && devices.get(tokenHash)?.userId !== userId,
    )
    .map(({ tokenHash }) => tokenHash);
  for (const hashes of inBatches(gone)) {
    await trx.deleteFrom("alertDevices").where("tokenHash", "in", hashes).execute();
  }
}
