import { randomUUID } from "node:crypto";
import { availableParallelism } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import { tooManyRequests } from "../http/errors.js";

// Hashing shares Node's four worker threads with files and compression, and the cores with reads.
const hashing = pLimit(availableParallelism() > 4 ? 2 : 1);
// Anyone further back would be answered after the app had given up.
const LONGEST_QUEUE = 400;
const RETRY_AFTER_S = 10;
const LONGEST_REST_MS = 250;

let rest;

/** The next hash waits for twice as long as the server had other work during this one. */
const givingWay = async (work) => {
  await rest;
  const before = performance.eventLoopUtilization();
  const result = await work();
  const { active } = performance.eventLoopUtilization(before);
  rest = sleep(Math.min(2 * active, LONGEST_REST_MS));
  return result;
};

const inTurn = async (work) => {
  if (hashing.pendingCount < LONGEST_QUEUE) return hashing(givingWay, work);
  throw tooManyRequests(RETRY_AFTER_S, "Many people are signing in. Try again in a moment.");
};

// Keyboards differ in how they compose accents, and the same password must work from all of them.
const canonical = (password) => password.normalize("NFKC");

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password) => inTurn(() => hash(canonical(password)));

let decoyHash;

/** Does the same work when there is no such user, so the time taken gives nothing away. */
export const isPasswordOf = (user, password) =>
  inTurn(async () => {
    decoyHash ??= await hash(randomUUID());
    return verify(user?.passwordHash ?? decoyHash, canonical(password));
  });
