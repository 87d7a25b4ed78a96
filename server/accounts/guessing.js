import { ApiError } from "../http/errors.js";
import { networkOf } from "../http/network.js";
import { clearThrottle, throttle } from "../http/throttle.js";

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

/**
 * Runs `guess`, which resolves to something truthy when the secret is right.
 *
 * Only the pair of account and network address is ever refused, so a stranger elsewhere cannot
 * lock someone out, and one phone cannot lock out a mobile network that shares its address. When
 * an account is tried from many places, or one place tries many accounts, each pair gets fewer
 * guesses. Attempts are counted first, so that sending many at once gains nothing.
 */
export const limitGuesses = async (request, secretName, guess) => {
  const { db } = request.server;
  const account = `${secretName} of ${request.body.email}`;
  const network = `guesses from ${networkOf(request)}`;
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
  const result = await guess();
  if (result) await clearThrottle(db, pair);
  return result;
};
