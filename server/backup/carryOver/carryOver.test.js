import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { changePassword, scopeOf, setRole } from "../../accounts/users.js";
import { optIn } from "../../test/builders/alerts.js";
import { DAY_MS, fromNow } from "../../test/builders/catalogue.js";
import { viewingRequest } from "../../test/builders/viewings.js";
import { runCommand } from "../../test/command.js";
import {
  BUYER,
  fillEveryTable,
  PASSWORD,
  signIn,
  snapshot,
  takeBackup,
} from "../../test/installation.js";
import { startServer } from "../../test/server.js";
import { restore } from "../restore.js";

const FORCE = { force: true };
const statusOf = async (request) => (await request).status;

test("a restore keeps what was deleted, ended or changed for safety, and says so", async (t) => {
  const server = await startServer(t);
  const { development, phone, viewing } = await fillEveryTable(server);
  const [leaver, signedOut, editor] = [
    await server.make.buyer(),
    await server.make.buyer(),
    await server.make.editor(),
  ];
  const folder = await takeBackup(t, server);
  await leaver.delete("/account");
  await signedOut.delete("/auth/session");
  await editor.delete(`/editor/viewing-requests/${viewing.id}`);
  await setRole(server.db, editor.id, { role: "buyer" });
  const before = await signIn(server, BUYER);
  const { id } = await server.db
    .selectFrom("users")
    .select("id")
    .where("authSubject", "=", BUYER)
    .executeTakeFirst();
  await changePassword(server.db, id, "a brand new password");
  await server.change.plot(development.plots[0].id, { priceGbp: 435_000, status: "reserved" });
  await server.guest.post("/viewing-requests", viewingRequest(development));
  const newcomer = await server.make.buyer();

  const { stdout } = await runCommand(server, ["restore", folder, "--force"]);

  assert.deepEqual(stdout.split("\n").slice(1, -1), [
    "Carried over:",
    "  1 deleted account",
    "  1 deleted viewing request",
    "  1 changed password",
    "  1 ended sign-in",
    "  1 removed or narrowed editor",
    "These plots have gone back:",
    "  Siân’s Meadow 🏡, plot 007: from Reserved at £435,000 back to Available at £440,000",
    "Lost, being newer than the backup: 1 viewing request and 1 account.",
  ]);
  const refusal = async (user) => (await user.get("/favourites")).body.error.code;
  assert.deepEqual(await Promise.all([leaver, signedOut, before, newcomer].map(refusal)), [
    "account_deleted",
    ...Array(3).fill("unauthorised"),
  ]);
  assert.equal(await statusOf(editor.get("/editor/developments")), 403);
  assert.equal(await statusOf(phone.look()), 401);
  const signInWith = (password) => server.guest.post("/auth/session", { email: BUYER, password });
  assert.equal(await statusOf(signInWith(PASSWORD)), 401);
  assert.equal(await statusOf(signInWith("a brand new password")), 200);
  await server.guest.post("/viewing-requests", viewingRequest(development, { id: viewing.id }));
  const { viewingRequests, resetCodes } = await snapshot(server);
  assert.deepEqual([viewingRequests, resetCodes], [[], []]);
});

test("an editor keeps only the rights that they had both then and now", async (t) => {
  const server = await startServer(t);
  const [a, b] = [(await server.make.development()).id, (await server.make.development()).id];
  const draft = await server.make.development({ status: "draft" });
  const moved = await server.make.editor({ developmentIds: [a, draft.id] });
  const narrowed = await server.make.editor();
  const folder = await takeBackup(t, server);
  assert.equal(await statusOf(moved.delete(`/editor/developments/${draft.id}`)), 204);
  const newer = await server.make.development();
  await setRole(server.db, moved.id, { role: "editor", developmentIds: [b] });
  await setRole(server.db, narrowed.id, { role: "editor", developmentIds: [a, newer.id] });

  await restore(server, folder, FORCE);

  assert.deepEqual(await scopeOf(server.db, moved.id), [draft.id]);
  assert.deepEqual(
    (await narrowed.get("/editor/developments")).body.map(({ id }) => id),
    [a],
  );
});

test("alerts that were switched off or narrowed, and phones that signed out, stay silent", async (t) => {
  const server = await startServer(t);
  const [near, far] = [await server.make.development(), await server.make.development()];
  const phones = [];
  for (let count = 0; count < 5; count++) phones.push(await optIn(server));
  const [, off, narrowed, toNewer, signedOut] = phones;
  const folder = await takeBackup(t, server);
  await off.choose({ enabled: false });
  await narrowed.choose({ developmentIds: [near.id] });
  await toNewer.choose({ developmentIds: [(await server.make.development()).id] });
  await signedOut.unregister();

  await restore(server, folder, FORCE);
  for (const development of [near, far]) await server.make.offer(development);

  const heard = async ({ look }) => (await look()).body.alerts?.length;
  assert.deepEqual(await Promise.all(phones.map(heard)), [2, 0, 1, 0, undefined]);
});

test("people who are only missing, after an earlier restore, come back", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development();
  const earlier = await takeBackup(t, server);
  const buyer = await server.make.buyer({ createdAt: fromNow(-DAY_MS) });
  await buyer.post("/viewing-requests", viewingRequest(development, { id: randomUUID() }));
  const later = await takeBackup(t, server);

  await restore(server, earlier, FORCE);
  await restore(server, later, FORCE);

  assert.equal(await statusOf(buyer.get("/favourites")), 200);
  assert.equal((await snapshot(server)).viewingRequests.length, 1);
});

test("a release that has passed, or was cancelled since, is held for an editor", async (t) => {
  const server = await startServer(t);
  const editor = await server.make.editor();
  const [soon, later] = [fromNow(DAY_MS), fromNow(3 * DAY_MS)];
  const timed = (name, publishAt) => server.make.development({ name, status: "draft", publishAt });
  const [passed, cancelled] = [
    await timed("A", soon),
    await timed("B", later),
    await timed("C", later),
  ];
  const folder = await takeBackup(t, server);
  await server.change.development(cancelled.id, { publishAt: null });
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 2 * DAY_MS });
  const times = async () =>
    (await editor.get("/editor/developments")).body.map((each) => [
      each.publishAt,
      each.heldPublishAt,
    ]);

  await restore(server, folder, FORCE);

  assert.deepEqual((await server.guest.get("/developments")).body, []);
  assert.deepEqual(await times(), [
    [null, soon],
    [null, later],
    [later, null],
  ]);
  await editor.patch(`/editor/developments/${passed.id}`, { town: "Romsey" });
  assert.deepEqual((await times())[0], [null, soon]);
  await editor.patch(`/editor/developments/${passed.id}`, { status: "published" });
  await editor.patch(`/editor/developments/${cancelled.id}`, { publishAt: null });
  assert.deepEqual(await times(), [
    [null, null],
    [null, null],
    [later, null],
  ]);
});

test("an empty installation has nothing to carry over, and still holds a passed release", async (t) => {
  const [from, to] = [await startServer(t), await startServer(t)];
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2020-01-06T09:00Z") });
  await from.make.development({ status: "draft", publishAt: "2020-01-07T10:00:00.000Z" });
  const folder = await takeBackup(t, from);
  t.mock.timers.reset();

  const { stdout } = await runCommand(to, ["restore", folder]);

  assert.match(stdout, /nothing to carry over.*\n.*held.*\n {2}Larkfield Rise, .* 2020.*10:00/);
  assert.deepEqual((await to.guest.get("/developments")).body, []);
});
