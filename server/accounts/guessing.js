import pLimit from "p-limit";
import { ApiError } from "../http/errors.js";
import { networkOf } from "../http/network.js";
import { clearThrottle, refundAttempt, throttle } from "../http/throttle.js";
import { findUserByEmail } from "./users.js";

const WINDOW_MS = 15 * 60 * 1000;
const USUAL_GUESSES = 10;
const GUESSES_UNDER_ATTACK = 2;
const BUSY_ACCOUNT = 30;
const BUSY_NETWORK = 100;

/** Counts an attempt like `throttle`, but answers instead of refusing. */
export const isPastLimit = (db, key, rule) =>
  throttle(db, key, rule).then(
    () => false,
    (error) => (error instanceof ApiError ? true : Promise.reject(error)),
  );

const queues = new Map();

const inTurn = (key, work) => {
  if (!queues.has(key)) queues.set(key, pLimit(1));
  const queue = queues.get(key);
  return queue(() => work().finally(() => queue.pendingCount === 0 && queues.delete(key)));
};

const countAndGuess = async (db, { account, network }, guess) => {
  const pair = `${account}, ${network}`;
  const busy = [
    await isPastLimit(db, account, { limit: BUSY_ACCOUNT, windowMs: WINDOW_MS }),
    await isPastLimit(db, network, { limit: BUSY_NETWORK, windowMs: WINDOW_MS }),
  ];
  await throttle(db, pair, {
    limit: busy.includes(true) ? GUESSES_UNDER_ATTACK : USUAL_GUESSES,
    windowMs: WINDOW_MS,
    message: "Too many attempts. Try again in 15 minutes.",
  });
  const refund = async (keys) => {
    for (const key of keys) await refundAttempt(db, key);
  };
  const result = await guess().catch(async (neverJudged) => {
    await refund([account, network, pair]);
    throw neverJudged;
  });
  if (result) {
    await refund([account, network]);
    await clearThrottle(db, pair);
  }
  return result;
};

/**
 * Runs `guess(user)`, which resolves to something truthy when the secret is right.
 *
 * Only the pair of account and network address is ever refused, so a stranger elsewhere cannot
 * lock someone out, and one phone cannot lock out a mobile network that shares its address. When
 * an account is tried from many places, or one place tries many accounts, each pair gets fewer
 * guesses. Attempts are counted first, so that sending many at once gains nothing, and a right one
 * is taken back before that pair's next is counted.
 */
export const limitGuesses = (request, secretName, guess) => {
  const { db } = request.server;
  const { email } = request.body;
  const network = `guesses from ${networkOf(request)}`;
  return inTurn(`${email}, ${network}`, async () => {
    const user = await findUserByEmail(db, email);
    // With the hash in its key, the count starts again for a new password, however that was set.
    const account = `${secretName} of ${email} under ${user?.passwordHash}`;
    return countAndGuess(db, { account, network }, () => guess(user));
  });
};
