import { hash } from "node:crypto";
import pLimit from "p-limit";
import { gather } from "../alerts/gather.js";
import { CLAIM_MS, dropMails, markDone, putOff, retryLater } from "./queue.js";
import { faultOf, safeToLog } from "./smtp.js";

// Mails that go within this time share a commit. A kill in between sends those few again.
const SETTLE_WAIT_MS = 40;
// Enough worded ahead that no connection waits for the next few to be looked up.
const READY_PER_CONNECTION = 8;

/**
 * Sends the claimed `mails` through `pool`. `compose(mail)` words each shortly before its turn, or
 * gives nothing if it is no longer true. Resolves to false if the mail server cannot be used.
 */
export const sendBatch = async ({ db, log }, mails, { pool, compose, signal }) => {
  const inHand = new Set(mails.map(({ id }) => id));
  const finish = gather(SETTLE_WAIT_MS, (ids) => markDone(db, ids));
  const drop = gather(SETTLE_WAIT_MS, (ids) => dropMails(db, ids));
  let isServerUp = true;

  /** Resolves to the function that records how it went, so the next need not wait for a commit. */
  const attempt = async (mail) => {
    if (!isServerUp || signal.aborted) return null;
    const letter = await compose(mail);
    if (!letter) return () => drop(mail.id);
    try {
      // The same at every attempt, so that a mailbox knows a repeat.
      await pool.send(letter.to, { ...letter, key: hash("sha256", mail.id).slice(0, 32) });
      return () => finish(mail.id);
    } catch (failure) {
      const fault = faultOf(failure);
      if (isServerUp) log.error({ ...safeToLog(failure), fault }, "a mail could not be sent");
      if (fault === "server") isServerUp = false;
      return () => (fault === "refused" ? finish(mail.id) : retryLater(db, mail));
    }
  };

  const inTurn = pLimit(pool.connections * READY_PER_CONNECTION);
  const deliver = async (mail) => {
    const settle = await inTurn(attempt, mail).catch(({ stack }) => {
      log.error({ stack }, "a mail could not be worded");
      return () => retryLater(db, mail);
    });
    if (!settle) return;
    inHand.delete(mail.id);
    await settle();
  };

  const holdFor = async (ms) => inHand.size > 0 && putOff(db, [...inHand], ms);
  const renewal = setInterval(
    () => holdFor(CLAIM_MS).catch(({ message }) => log.error({ reason: message }, "claim lapsing")),
    CLAIM_MS / 5,
  );
  const outcomes = await Promise.allSettled(mails.map(deliver));
  clearInterval(renewal);
  await holdFor(0);
  const failed = outcomes.find(({ status }) => status === "rejected");
  if (failed) throw failed.reason;
  return isServerUp;
};
