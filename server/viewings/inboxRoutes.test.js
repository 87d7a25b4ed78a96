import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startServer } from "../test/server.js";
import { viewingRequest } from "../test/builders/viewings.js";

const INBOX = "/editor/viewing-requests";

const setUp = async (t) => {
  const server = await startServer(t);
  const [mine, theirs] = [await server.make.development(), await server.make.development()];
  const editor = await server.make.editor({ developmentIds: [mine.id] });
  const receive = async (development = mine) => {
    const body = viewingRequest(development, { id: randomUUID() });
    return (await server.guest.post("/viewing-requests", body)).body.id;
  };
  const ids = async (query = "") => (await editor.get(INBOX + query)).body.map(({ id }) => id);
  return { server, theirs, editor, receive, ids };
};

test("an editor reads, counts and changes only their own developments' requests", async (t) => {
  const { server, theirs, editor, receive, ids } = await setUp(t);
  const [own, other] = [await receive(), await receive(theirs)];

  assert.deepEqual(await ids(), [own]);
  assert.deepEqual((await editor.get(`${INBOX}/count`)).body, { newCount: 1 });
  assert.equal((await editor.get(`${INBOX}?developmentId=${theirs.id}`)).status, 403);
  assert.equal((await editor.patch(`${INBOX}/${other}`, { state: "closed" })).status, 403);
  assert.equal((await editor.delete(`${INBOX}/${other}`)).status, 403);
  assert.equal((await (await server.make.buyer()).get(INBOX)).status, 403);
  assert.equal((await server.guest.get(INBOX)).status, 401);
});

test("a request is marked, filtered by its state and deleted", async (t) => {
  const { editor, receive, ids } = await setUp(t);
  const [called, untouched] = [await receive(), await receive()];

  const { body } = await editor.patch(`${INBOX}/${called}`, { state: "contacted" });
  assert.equal(body.state, "contacted");
  assert.deepEqual(await ids("?state=new"), [untouched]);
  assert.deepEqual((await editor.get(`${INBOX}/count`)).body, { newCount: 1 });
  assert.equal((await editor.patch(`${INBOX}/${called}`, { state: "done" })).status, 400);

  assert.equal((await editor.delete(`${INBOX}/${called}`)).status, 204);
  assert.deepEqual(await ids(), [untouched]);
  assert.equal((await editor.delete(`${INBOX}/${called}`)).status, 404);
});

test("paging misses and repeats nothing, though times tie and more requests arrive", async (t) => {
  const { editor, receive, ids } = await setUp(t);
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  for (let count = 0; count < 6; count++) await receive();
  const all = await ids();

  const pages = [];
  for (let query = "?limit=2"; query;) {
    const { body, headers } = await editor.get(INBOX + query);
    pages.push(body.map(({ id }) => id));
    t.mock.timers.tick(1000);
    const newest = await receive();
    assert.equal((await ids())[0], newest);
    query = headers.has("x-next-cursor") && `?limit=2&before=${headers.get("x-next-cursor")}`;
  }

  assert.deepEqual(pages, [all.slice(0, 2), all.slice(2, 4), all.slice(4)]);
  assert.equal((await editor.get(`${INBOX}?before=yesterday`)).status, 400);
});

test("an editor with no developments has an empty inbox", async (t) => {
  const { make, guest } = await startServer(t);
  await guest.post("/viewing-requests", viewingRequest(await make.development()));
  const editor = await make.editor({ developmentIds: [] });
  assert.deepEqual((await editor.get("/editor/viewing-requests")).body, []);
  assert.deepEqual((await editor.get("/editor/viewing-requests/count")).body, { newCount: 0 });
});

test("no cache may keep buyers' names and phone numbers", async (t) => {
  const { editor, receive } = await setUp(t);
  await receive();
  assert.equal((await editor.get(INBOX)).headers.get("cache-control"), "no-store");
});
