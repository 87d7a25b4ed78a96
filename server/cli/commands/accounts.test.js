import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createClient } from "../../test/client.js";
import { runCommand as run } from "../../test/command.js";
import { startServer } from "../../test/server.js";

const EMAIL = "erin@example.com";
const PASSWORD = "correct horse battery";

const signIn = async (server, password = PASSWORD) => {
  const { body } = await server.guest.post("/auth/session", { email: EMAIL, password });
  return createClient(server.apiUrl, body.token);
};

const editable = async (editor) =>
  (await editor.get("/editor/developments")).body.map(({ name }) => name).sort();

test("an editor is added, widened and removed while the server runs", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development({ name: "Alder Row" });
  await server.make.development({ name: "Birch Walk" });

  await run(server, ["add-editor", " Erin@Example.com", "--development", id], `${PASSWORD}\r\n`);
  const erin = await signIn(server);
  assert.deepEqual(await editable(erin), ["Alder Row"]);

  await run(server, ["add-editor", EMAIL], `${PASSWORD}\n`);
  assert.deepEqual(await editable(erin), ["Alder Row"]);

  const { stdout } = await run(server, ["add-editor", EMAIL, "--all"]);
  assert.equal(stdout, `${EMAIL} can edit every development.\n`);
  assert.deepEqual(await editable(erin), ["Alder Row", "Birch Walk"]);

  await run(server, ["remove-editor", EMAIL]);
  assert.equal((await erin.get("/editor/developments")).status, 403);
});

test("whoever registered an editor's address first does not become the editor", async (t) => {
  const server = await startServer(t);
  await server.guest.post("/auth/register", { email: EMAIL, password: "somebody else's" });
  const stranger = await signIn(server, "somebody else's");

  assert.equal((await run(server, ["add-editor", EMAIL, "--all"])).code, 1);
  await run(server, ["add-editor", EMAIL, "--all"], PASSWORD);

  assert.equal((await stranger.get("/editor/developments")).status, 401);
  assert.deepEqual(await editable(await signIn(server)), []);
});

test("reset-password signs the account out everywhere", async (t) => {
  const server = await startServer(t);
  await server.guest.post("/auth/register", { email: EMAIL, password: PASSWORD });
  const before = await signIn(server);

  await run(server, ["reset-password", EMAIL], "a different sentence\n");

  assert.equal((await before.post("/auth/renew")).status, 401);
  const after = await signIn(server, "a different sentence");
  assert.equal((await after.post("/auth/renew")).status, 200);
});

test("a mistake gets one line and changes nothing", async (t) => {
  const server = await startServer(t);
  const mistakes = [
    [["add-editor", "erin"], PASSWORD, /address "erin" will not do/],
    [["add-editor", EMAIL], "short", /at least 8 characters/],
    [["add-editor", EMAIL, "--development", randomUUID()], PASSWORD, /no development with the id/],
    [["remove-editor", EMAIL], "", /no account for erin/],
  ];
  for (const [args, input, message] of mistakes) {
    const { code, stderr } = await run(server, args, input);
    assert.deepEqual([code, stderr.trim().split("\n").length], [1, 1]);
    assert.match(stderr, message);
  }
  assert.deepEqual(await server.db.selectFrom("users").selectAll().execute(), []);
});
