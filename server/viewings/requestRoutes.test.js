import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS, fromNow } from "../test/builders/catalogue.js";
import { snapshot } from "../test/installation.js";
import { startServer } from "../test/server.js";
import { dayFromToday, viewingRequest } from "../test/builders/viewings.js";

const setUp = async (t) => {
  const server = await startServer(t);
  const development = await server.make.development();
  const editor = await server.make.editor();
  return {
    server,
    development,
    send: (fields, sender = server.guest) =>
      sender.post("/viewing-requests", viewingRequest(development, fields)),
    inbox: async () => (await editor.get("/editor/viewing-requests")).body,
  };
};

test("a request reaches the inbox as new, with its plot and sender", async (t) => {
  const { server, development, send, inbox } = await setUp(t);
  const buyer = await server.make.buyer();
  const plotId = development.plots[0].id;
  const message = "<b>Saturday</b>; '=1+1'\n🏠";

  const { status, body } = await send({ plotId, message, state: "closed" }, buyer);

  assert.equal(status, 201);
  assert.deepEqual(await inbox(), [
    {
      ...viewingRequest(development, { plotId, message, phone: "+447700900123" }),
      id: body.id,
      createdAt: body.createdAt,
      state: "new",
      userId: buyer.id,
      developmentName: "Larkfield Rise",
      plotNumber: "1",
    },
  ]);
});

test("a resend does not bring a deleted request back, and only its id is kept", async (t) => {
  const { server, send, inbox } = await setUp(t);
  const editor = await server.make.editor();
  const id = randomUUID();
  const first = await send({ id });
  await editor.delete(`/editor/viewing-requests/${id}`);

  const { status, body } = await send({ id });

  assert.deepEqual([status, body], [200, { ...first.body, createdAt: body.createdAt }]);
  assert.deepEqual(await inbox(), []);
  assert.doesNotMatch(JSON.stringify(await snapshot(server)), /Siân|900123|After 4 pm/);
});

test("resends make no duplicate, even together or after the development has gone", async (t) => {
  const { server, development, send, inbox } = await setUp(t);
  const id = randomUUID();
  const answers = await Promise.all([send({ id }), send({ id }), send({ id })]);
  await server.change.development(development.id, { status: "archived" });
  answers.push(await send({ id }));

  for (const { body } of answers) assert.equal(body.id, id);
  assert.equal((await inbox()).length, 1);
});

test("an id cannot be used to read or replace someone else's request", async (t) => {
  const { send, inbox } = await setUp(t);
  const { id } = (await send()).body;
  assert.equal((await send({ id, name: "Kim", phone: "07700 900999" })).status, 409);
  assert.equal((await inbox())[0].phone, "+447700900123");
});

test("without an id, the same words twice within 30 seconds are one request", async (t) => {
  const { send, inbox } = await setUp(t);
  await send();
  await send();
  await send({ message: "Or Sunday." });
  assert.equal((await inbox()).length, 2);
});

test("each broken rule is named beside its field", async (t) => {
  const { send, inbox } = await setUp(t);
  const broken = { name: "S", phone: "12345", preferredDate: dayFromToday(91) };
  const { status, body } = await send({ ...broken, message: "x".repeat(501) });
  assert.equal(status, 400);
  assert.deepEqual(
    Object.keys(body.error.fields).sort(),
    [...Object.keys(broken), "message"].sort(),
  );
  assert.deepEqual(await inbox(), []);
});

test("a queued request is judged by the day on which it was written", async (t) => {
  const { send } = await setUp(t);
  const late = { preferredDate: dayFromToday(-1) };
  assert.equal((await send(late)).status, 400);
  assert.equal((await send({ ...late, writtenAt: fromNow(-2 * DAY_MS) })).status, 201);
  const ahead = { preferredDate: dayFromToday(120), writtenAt: fromNow(60 * DAY_MS) };
  assert.equal((await send(ahead)).status, 400);
});

test("only developments that buyers can see take requests, sold-out ones included", async (t) => {
  const { server, send } = await setUp(t);
  const statusFor = async (fields) =>
    (await send({ developmentId: (await server.make.development(fields)).id })).status;
  assert.equal(await statusFor({ status: "draft" }), 404);
  assert.equal(await statusFor({ plots: [{ status: "sold" }] }), 201);
  assert.equal((await send({ developmentId: randomUUID() })).status, 404);
});

test("a deleted plot is still named in its requests, and another development's plot is refused", async (t) => {
  const { server, development, send, inbox } = await setUp(t);
  const plotId = development.plots[0].id;
  await send({ id: randomUUID(), plotId });
  await server.change.deletePlot(plotId);
  await send({ id: randomUUID(), plotId });
  const other = await server.make.development();

  assert.equal((await send({ plotId: other.plots[0].id })).status, 400);
  assert.deepEqual(
    (await inbox()).map((request) => request.plotNumber),
    ["1", "1"],
  );
});

test("a flood is throttled, while a resend still gets its answer", async (t) => {
  const { send } = await setUp(t);
  const ids = Array.from({ length: 50 }, () => randomUUID());
  for (const id of ids) assert.equal((await send({ id })).status, 201);
  assert.equal((await send({ id: randomUUID() })).status, 429);
  assert.equal((await send({ id: ids[0] })).status, 200);
});
