import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../test/server.js";
import { changePassword, findUserByEmail, saveAccount } from "./users.js";

const SAM = { email: "sam@example.com", password: "correct horse battery" };
const WRONG = { ...SAM, password: "a guess" };
const [HOME, ELSEWHERE] = ["192.0.2.1", "192.0.2.2"];

const withSam = async (t) => {
  const server = await startServer(t);
  await saveAccount(server.db, SAM);
  return server;
};

// Injected, because that is the only way to appear to come from different addresses.
const signIn = async ({ app }, body, remoteAddress) =>
  (await app.inject({ method: "POST", url: "/api/auth/session", body, remoteAddress })).statusCode;

const together = (count, attempt) => Promise.all(Array.from({ length: count }, attempt));
const answered = (statuses) => statuses.filter((status) => status !== 429).length;

test("ten guesses are allowed, however many are sent at once and to however many instances", async (t) => {
  const first = await withSam(t);
  const second = await startServer(t, { sharing: first });
  const statuses = await together(16, (_, n) => signIn(n % 2 ? first : second, WRONG, HOME));
  assert.equal(answered(statuses), 10);
  assert.equal(await signIn(first, SAM, HOME), 429);
});

test("an address without an account is throttled in the same way", async (t) => {
  const server = await startServer(t);
  assert.equal(answered(await together(12, () => signIn(server, WRONG, HOME))), 10);
});

test("the count starts again after the right password, and when its time is up", async (t) => {
  const server = await withSam(t);
  await together(9, () => signIn(server, WRONG, HOME));
  assert.equal(await signIn(server, SAM, HOME), 200);
  assert.equal(answered(await together(11, () => signIn(server, WRONG, HOME))), 10);

  t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 15 * 60 * 1000 });
  assert.equal(await signIn(server, SAM, HOME), 200);
});

test("guesses at one account from many places slow them all, and do not lock its owner out", async (t) => {
  const server = await withSam(t);
  await together(31, (_, n) => signIn(server, WRONG, `198.51.100.${n}`));
  assert.equal(answered(await together(5, () => signIn(server, WRONG, ELSEWHERE))), 2);
  assert.equal(await signIn(server, SAM, HOME), 200);
});

test("guesses at many accounts from one address do not lock out its other users", async (t) => {
  const server = await withSam(t);
  const guessAt = (name) => signIn(server, { ...WRONG, email: `${name}@example.com` }, HOME);
  await together(101, (_, n) => guessAt(n));
  assert.equal(answered(await together(5, () => guessAt("kim"))), 2);
  assert.equal(await signIn(server, SAM, HOME), 200);
});

test("the addresses of one IPv6 connection count as one", async (t) => {
  const server = await withSam(t);
  assert.equal(answered(await together(12, (_, n) => signIn(server, WRONG, `2001:db8::${n}`))), 10);
  assert.equal(await signIn(server, SAM, "2001:db8:0:1::1"), 200);
});

test("right passwords use up nothing, however many come at once", async (t) => {
  const server = await withSam(t);
  assert.equal(answered(await together(101, () => signIn(server, SAM, HOME))), 101);
  assert.equal(answered(await together(11, () => signIn(server, WRONG, HOME))), 10);
});

test("a new password is not refused for the guesses at the old one", async (t) => {
  const server = await withSam(t);
  await together(11, () => signIn(server, WRONG, HOME));
  const changed = { ...SAM, password: "a different sentence" };
  const { id } = await findUserByEmail(server.db, SAM.email);
  await changePassword(server.db, id, changed.password);
  assert.equal(await signIn(server, changed, HOME), 200);
});
