import assert from "node:assert/strict";
import { cp } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { temporaryFolder } from "../test/folders.js";
import { EDITOR, RELEASE_FIXTURES, signIn } from "../test/installation.js";
import { startServer } from "../test/server.js";
import { SQLITE_FILE } from "./sqlite.js";

/** A server on the data of 1.0.1, after `statements` have added what that release could store. */
const upgrade = async (t, statements) => {
  const folder = await temporaryFolder(t);
  await cp(path.join(RELEASE_FIXTURES, "1.0.1"), folder, { recursive: true });
  new Database(path.join(folder, SQLITE_FILE)).exec(statements).close();
  const server = await startServer(t, { env: { DATA_DIR: folder, DATABASE_URL: "" } });
  const [{ id }] = (await server.guest.get("/developments")).body;
  const development = (await server.guest.get(`/developments/${id}`)).body;
  return { development, editor: await signIn(server, EDITOR) };
};

const renumber = (from, to) =>
  `update plots set plotNumber = '${to}', plotNumberKey = lower('${to}') where plotNumber = '${from}';`;

test("a plot that 1.0.1 stored as Plot 7 rules out a second 7", async (t) => {
  const { development, editor } = await upgrade(t, renumber("007", "Plot 7"));
  const [seven, other] = development.plots;
  assert.equal(seven.plotNumber, "Plot 7");
  assert.equal((await editor.patch(`/editor/plots/${other.id}`, { plotNumber: "7" })).status, 409);
});

test("Plot 7 and 7, stored side by side, both open", async (t) => {
  const { development } = await upgrade(t, renumber("007", "Plot 7") + renumber("12A", "7"));
  assert.deepEqual(development.plots.map(({ plotNumber }) => plotNumber).sort(), ["7", "Plot 7"]);
});

test("an earlier request outlives its plot, and an offer that a wrong clock ended comes back", async (t) => {
  const { development, editor } = await upgrade(
    t,
    `update viewingRequests set plotId = (select id from plots where plotNumber = '007');
     update offers set phase = 'ended', dueAt = null;`,
  );
  await editor.delete(`/editor/plots/${development.plots[0].id}`);
  assert.equal((await editor.get("/editor/viewing-requests")).body[0].plotNumber, "007");
  assert.equal(development.offers.length, 1);
});
