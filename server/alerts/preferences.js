import { nextListeningSince } from "../../domain/alerts/audience.js";
import { invalid } from "../http/errors.js";
import { registerDevice } from "./devices.js";
import { readEmailChoice, saveEmailChoice } from "./email/subscriptions.js";
import { readPosition } from "./position.js";

export const NEVER_SET = {
  developmentIds: "[]",
  consentedAt: null,
  savedPlotsConsentedAt: null,
  listeningSince: "{}",
};

export const toPreferences = ({ developmentIds, consentedAt, savedPlotsConsentedAt }) => ({
  enabled: consentedAt !== null,
  developmentIds: JSON.parse(developmentIds),
  savedPlots: savedPlotsConsentedAt !== null,
  consentedAt,
  savedPlotsConsentedAt,
});

const findRow = async (db, userId) =>
  (await db
    .selectFrom("alertPreferences")
    .selectAll()
    .where("userId", "=", userId)
    .executeTakeFirst()) ?? NEVER_SET;

export const readAlertPreferences = async (db, userId) => ({
  ...toPreferences(await findRow(db, userId)),
  ...(await readEmailChoice(db, userId)),
});

/** One that has since been withdrawn may stay in a scope. A draft counts as unknown. */
const assertReleased = async (db, developmentIds) => {
  if (developmentIds.length === 0) return;
  const released = await db
    .selectFrom("developments")
    .select("id")
    .where("id", "in", developmentIds)
    .where("releasedAt", "is not", null)
    .execute();
  if (released.length < developmentIds.length) {
    throw invalid({ developmentIds: "Choose from the listed developments." });
  }
};

/** With `savedPlots` left out, that switch stays as it is, except that "off" means both. */
export const saveAlertPreferences = async (trx, userId, { pushToken, byEmail, ...choices }) => {
  const { enabled, developmentIds } = choices;
  await assertReleased(trx, developmentIds);
  const before = await findRow(trx, userId);
  const savedPlots = choices.savedPlots ?? (enabled && toPreferences(before).savedPlots);
  const { version } = await readPosition(trx);
  const now = new Date().toISOString();
  const row = {
    developmentIds: JSON.stringify(developmentIds),
    consentedAt: enabled ? (before.consentedAt ?? now) : null,
    savedPlotsConsentedAt: savedPlots ? (before.savedPlotsConsentedAt ?? now) : null,
    listeningSince: JSON.stringify(
      nextListeningSince(JSON.parse(before.listeningSince), { ...choices, savedPlots }, version),
    ),
  };
  await trx
    .insertInto("alertPreferences")
    .values({ userId, ...row })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(row))
    .execute();
  if (pushToken) await registerDevice(trx, userId, pushToken);
  return { ...toPreferences(row), ...(await saveEmailChoice(trx, userId, byEmail)) };
};
