import pLimit from "p-limit";
import { networkOf } from "../http/network.js";
import {
  attemptsAt,
  clearThrottle,
  countAttempt,
  refundAttempt,
  throttle,
} from "../http/throttle.js";
import { findUserByEmail } from "./users.js";

const WINDOW_MS = 15 * 60 * 1000;
const USUAL_GUESSES = 10;
const GUESSES_UNDER_ATTACK = 2;
const BUSY_ACCOUNT = 30;
const BUSY_NETWORK = 100;

const queues = new Map();

const inTurn = (key, work) => {
  if (!queues.has(key)) queues.set(key, pLimit(1));
  const queue = queues.get(key);
  return queue(() => work().finally(() => queue.pendingCount === 0 && queues.delete(key)));
};

const countAndGuess = async (db, { account, network }, guess) => {
  const pair = `${account}, ${network}`;
  const isUnderAttack =
    (await attemptsAt(db, account)) >= BUSY_ACCOUNT ||
    (await attemptsAt(db, network)) >= BUSY_NETWORK;
  await throttle(db, pair, {
    limit: isUnderAttack ? GUESSES_UNDER_ATTACK : USUAL_GUESSES,
    windowMs: WINDOW_MS,
    message: "Too many attempts. Try again in 15 minutes.",
  });
  const result = await guess().catch(async (neverJudged) => {
    await refundAttempt(db, pair);
    throw neverJudged;
  });
  if (result) await clearThrottle(db, pair);
  else for (const key of [account, network]) await countAttempt(db, key, WINDOW_MS);
  return result;
};

/**
 * Runs `guess(user)`, which resolves to something truthy when the secret is right.
 *
 * Only the pair of account and network address is ever refused, so a stranger elsewhere cannot
 * lock someone out, and one phone cannot lock out a mobile network that shares its address. When
 * an account is tried from many places, or one place tries many accounts, each pair gets fewer
 * guesses. A pair's attempts are counted first, so that sending many at once gains nothing, and
 * take turns, so that a right one is taken back before the next is counted.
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
