import { randomUUID } from "node:crypto";
import { CODE_LIFETIME_MINUTES, spendCode } from "../../accounts/codes.js";
import { conflict } from "../../http/errors.js";
import { throttle } from "../../http/throttle.js";
import { queueFirst } from "../../mail/queue.js";
import { readPosition } from "../position.js";

// Anyone can register with a stranger's address, so its codes are counted across accounts.
const CODES_FOR_ONE_ADDRESS = {
  limit: 3,
  windowMs: CODE_LIFETIME_MINUTES * 60_000,
  message: "Three codes have already been sent. Ask again in half an hour.",
};

const change = (db, userId, fields) =>
  db.updateTable("mailSubscriptions").set(fields).where("userId", "=", userId).execute();

export const readEmailChoice = async (db, userId) => {
  const row = await db
    .selectFrom("mailSubscriptions")
    .selectAll()
    .where("userId", "=", userId)
    .executeTakeFirst();
  return { byEmail: Boolean(row?.consentedAt), isEmailConfirmed: Boolean(row?.confirmedAt) };
};

/** Refuses a code that cannot go, or is one too many. Call it outside any transaction. */
export const allowCode = async ({ db, outbox }, user) => {
  if (!outbox) throw conflict("Alerts cannot be sent by e-mail here.");
  await throttle(db, `alert codes to ${user.authSubject}`, CODES_FOR_ONE_ADDRESS);
};

export const queueCode = (db, userId) => queueFirst(db, { id: randomUUID(), kind: "code", userId });

const switchOn = async (trx, userId) => {
  const { version } = await readPosition(trx);
  const consent = { consentedAt: new Date().toISOString(), since: version };
  const { confirmedAt } = await trx
    .insertInto("mailSubscriptions")
    .values({ userId, unsubscribeToken: randomUUID(), ...consent })
    .onConflict((onConflict) => onConflict.column("userId").doUpdateSet(consent))
    .returning("confirmedAt")
    .executeTakeFirstOrThrow();
  if (!confirmedAt) await queueCode(trx, userId);
};

/** The address stays confirmed, so switching on again needs no code. */
export const switchOff = async (trx, userId) => {
  await change(trx, userId, { consentedAt: null });
  await trx
    .deleteFrom("mailQueue")
    .where("userId", "=", userId)
    .where("dueAt", "is not", null)
    .execute();
};

/** With `byEmail` left out, the choice stays as it is. Resolves to how it then stands. */
export const saveEmailChoice = async (trx, userId, byEmail) => {
  const before = await readEmailChoice(trx, userId);
  if (byEmail === undefined || byEmail === before.byEmail) return before;
  await (byEmail ? switchOn : switchOff)(trx, userId);
  return { ...before, byEmail };
};

/** Resolves to whether the code was good. */
export const confirmAddress = async (trx, userId, code) => {
  if (!(await spendCode(trx, "mailCodes", userId, code))) return false;
  if ((await readEmailChoice(trx, userId)).isEmailConfirmed) return true;
  const { version } = await readPosition(trx);
  await change(trx, userId, { confirmedAt: new Date().toISOString(), since: version });
  return true;
};
