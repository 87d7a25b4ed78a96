import assert from "node:assert/strict";
import { test } from "node:test";
import fastifyPlugin from "fastify-plugin";
import { DAY_MS, fromNow } from "../../test/builders/catalogue.js";
import { startServer } from "../../test/server.js";
import { openStream } from "../../test/stream.js";

/** A server under a clock that the test moves. `news` gathers what its listeners are told. */
const setUp = async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const news = [];
  const listen = fastifyPlugin(async (app) => {
    app.addHook("onReady", async () =>
      app.catalogue.onWrite(({ released, startedOffers }) => {
        news.push(...released.map(({ name }) => name), ...startedOffers.map(({ title }) => title));
      }),
    );
  });
  const start = (options) => startServer(t, { ...options, plugins: [listen] });
  const server = await start();
  const passDays = (days) => t.mock.timers.setTime(Date.now() + days * DAY_MS);
  const list = async ({ guest } = server) => (await guest.get("/developments")).body;
  return { server, start, news, passDays, list };
};

const offerOn = (title, fromDay, toDay) => ({
  title,
  startsAt: fromNow(fromDay * DAY_MS),
  endsAt: fromNow(toDay * DAY_MS),
});

test("a timed release happens unasked, and once between two instances", async (t) => {
  const { server, start, news, passDays, list } = await setUp(t);
  const second = await start({ sharing: server });
  await server.make.development({ status: "draft", publishAt: fromNow(DAY_MS) });
  const streams = [await openStream(server), await openStream(second)];
  assert.deepEqual(await list(), []);

  passDays(1);
  for (const stream of streams) {
    assert.equal((await stream.next("plots")).developments[0].releasedAt, fromNow(0));
  }
  assert.deepEqual(news, ["Larkfield Rise"]);
});

test("a release can be moved or cancelled, and only the first counts", async (t) => {
  const { server, news, passDays, list } = await setUp(t);
  const { id } = await server.make.development({ status: "draft", publishAt: fromNow(DAY_MS) });
  await server.change.development(id, { publishAt: fromNow(3 * DAY_MS) });
  passDays(2);
  assert.deepEqual(await list(), []);
  await server.change.development(id, { publishAt: null });
  passDays(2);
  assert.deepEqual(await list(), []);

  for (const status of ["published", "archived", "published", "draft", "published"]) {
    await server.change.development(id, { status });
  }
  assert.deepEqual(news, ["Larkfield Rise"]);
});

test("an offer is in the first answer after its start, and out of the first after its end", async (t) => {
  const { server, news, passDays, list } = await setUp(t);
  const offer = await server.make.offer(await server.make.development(), offerOn("Carpets", 1, 2));
  const titles = async () => (await list())[0].offers.map(({ title }) => title);
  assert.deepEqual(await titles(), []);
  passDays(1);
  assert.deepEqual(await titles(), ["Carpets"]);
  passDays(1);
  assert.deepEqual(await titles(), []);

  await server.change.offer(offer.id, offerOn("Carpets again", 0, 1));
  assert.deepEqual(await titles(), ["Carpets again"]);
  assert.deepEqual(news, ["Larkfield Rise", "Carpets"]);
});

test("an offer that started in a draft is covered by the release", async (t) => {
  const { server, news, passDays, list } = await setUp(t);
  const draft = await server.make.development({ status: "draft", publishAt: fromNow(DAY_MS) });
  await server.make.offer(draft, offerOn("Early", 0, 9));
  await server.make.offer(draft, offerOn("At launch", 1, 9));
  passDays(1);
  assert.equal((await list())[0].offers.length, 2);
  assert.deepEqual(news, ["Larkfield Rise"]);
});

test("what fell due during downtime happens on start, unless the offer has ended", async (t) => {
  const { server, news, passDays } = await setUp(t);
  const development = await server.make.development();
  await server.make.offer(development, offerOn("Missed", 1, 2));
  await server.make.offer(development, offerOn("Running", 1, 9));
  await server.make.development({ name: "Timed", status: "draft", publishAt: fromNow(DAY_MS) });
  await server.stop();
  passDays(3);
  await server.start();
  assert.deepEqual(news, ["Larkfield Rise", "Timed", "Running"]);
});

test("a listener that fails undoes the write", async (t) => {
  const { make, change, guest, app } = await startServer(t);
  const { id } = await make.development({ status: "draft" });
  app.catalogue.onWrite(() => Promise.reject(new Error("no room for the alert")));
  await assert.rejects(change.development(id, { status: "published" }), /no room/);
  assert.deepEqual((await guest.get("/developments")).body, []);
});
