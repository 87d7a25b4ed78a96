import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { startServer } from "../../test/server.js";
import { openStream } from "../../test/stream.js";
import { until } from "../../test/until.js";
import { Streams } from "./Streams.js";

test("a price change reaches another instance's stream with all that a phone needs", async (t) => {
  const writer = await startServer(t);
  const { plots } = await writer.make.development();
  const reader = await startServer(t, { sharing: writer });
  const stream = await openStream(reader);
  await writer.change.plot(plots[0].id, { priceGbp: 440_000 });

  const { since, ...answer } = await stream.next("plots");
  assert.equal(since, stream.hello.cursor);
  assert.deepEqual(answer, (await writer.guest.get(`/plots?since=${since}`)).body);
  assert.equal(answer.developments[0].fromPriceGbp, 440_000);
  assert.deepEqual(
    stream.events.map(({ name }) => name),
    ["hello", "plots"],
  );
});

test("a draft is silent until its release, and a withdrawal removes its plots", async (t) => {
  const server = await startServer(t);
  const stream = await openStream(server);
  const { id, plots } = await server.make.development({ status: "draft" });
  await server.guest.get("/plots");

  const { detailVersion } = await server.change.development(id, { status: "published" });
  const release = await stream.next("plots");
  assert.deepEqual([release.since, release.plots[0].id], [stream.hello.cursor, plots[0].id]);
  assert.deepEqual(await stream.next("catalogue"), { developmentId: id, detailVersion });

  await server.change.development(id, { status: "archived" });
  const { removedIds, removedDevelopmentIds, developments } = await stream.next("plots");
  assert.deepEqual([removedIds, removedDevelopmentIds, developments], [[plots[0].id], [id], []]);
});

test("a large change, or a large withdrawal, sends only its position", async (t) => {
  const server = await startServer(t);
  const stream = await openStream(server);
  const hearPosition = async () => {
    const event = await stream.next("plots");
    const { cursor, epoch, version } = (await server.guest.get("/plots")).body;
    assert.deepEqual(event, { cursor, epoch, version, since: null });
  };
  const { id } = await server.make.development({ plots: Array(26).fill({}) });
  await hearPosition();
  await server.change.development(id, { status: "archived" });
  await hearPosition();
});

test("one address may hold half of the streams, and gets back those that it closes", async (t) => {
  const server = await startServer(t, { env: { TRUST_PROXY: "true" } });
  const streams = (server.app.catalogue.streams = new Streams(4));
  const from = (address) => ({ headers: { "x-forwarded-for": address } });
  const [greedy, other] = [from("192.0.2.1"), from("192.0.2.2")];
  const first = await openStream(server, greedy);
  await openStream(server, greedy);
  assert.equal((await server.guest.get("/events", greedy)).status, 429);
  await openStream(server, other);

  first.close();
  await until(() => streams.size === 2);
  await openStream(server, greedy);
  await openStream(server, other);
  assert.equal((await server.guest.get("/events", from("192.0.2.3"))).status, 503);
});

test("a quiet stream is pinged with where the catalogue stands", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const server = await startServer(t);
  const stream = await openStream(server);
  t.mock.timers.tick(20_000);
  assert.deepEqual(await stream.next("ping"), stream.hello);
});

test("a listener that fails after a write is tried again without another", async (t) => {
  const server = await startServer(t, { settings: { logLevel: "silent" } });
  const { catalogue } = server.app;
  const stream = await openStream(server);
  let attempts = 0;
  catalogue.onAdvance(async () => {
    if (++attempts === 1) throw new Error("the database blinked");
    catalogue.broadcast("told", attempts);
  });
  await server.make.development();
  assert.equal(await stream.next("told"), 2);
});

test("a client that never reads is cut off, and the others carry on", async (t) => {
  const server = await startServer(t);
  const { catalogue } = server.app;
  const stalled = connect(new URL(server.origin).port, "127.0.0.1");
  t.after(() => stalled.destroy());
  stalled.write("GET /api/events HTTP/1.1\r\nHost: localhost\r\n\r\n");
  await once(stalled, "readable");
  const stream = await openStream(server);

  for (let sent = 0; catalogue.streams.size === 2; sent++) {
    assert.ok(sent < 1000, "the stalled stream is still open");
    catalogue.broadcast("filler", "x".repeat(100_000));
    await stream.next("filler");
  }
  catalogue.broadcast("last", 1);
  assert.equal(await stream.next("last"), 1);
});

test("stopping finishes the save in hand and ends the streams", async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development();
  const editor = await server.make.editor();
  const stream = await openStream(server);
  server.faults.add({ method: "PATCH", delayMs: 100 });
  const saving = editor.patch(`/editor/plots/${plots[0].id}`, { priceGbp: 430_000 });
  while (!server.faults.requests.some(({ method }) => method === "PATCH")) await nextTurn();

  await Promise.all([server.stop(), stream.ended]);
  assert.equal((await saving).status, 200);
  await server.start();
  assert.equal((await openStream(server)).hello.version, (await saving).body.version);
});
