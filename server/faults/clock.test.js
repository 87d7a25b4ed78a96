import assert from "node:assert/strict";
import { test } from "node:test";
import { optIn } from "../test/builders/alerts.js";
import { DAY_MS, fromNow } from "../test/builders/catalogue.js";
import { startServer } from "../test/server.js";

/** `showOn(day)` sets the clock to that many days from the start, and gives the offers on show. */
const setUp = async (t) => {
  const start = Date.now();
  t.mock.timers.enable({ apis: ["Date"], now: start });
  const server = await startServer(t);
  const development = await server.make.development();
  const setDay = (day) => t.mock.timers.setTime(start + day * DAY_MS);
  return {
    server,
    setDay,
    addOffer: (title, from, to) =>
      server.make.offer(development, {
        title,
        startsAt: fromNow(from * DAY_MS),
        endsAt: fromNow(to * DAY_MS),
      }),
    showOn: async (day) => {
      setDay(day);
      return (await server.guest.get("/developments")).body[0].offers.map(({ title }) => title);
    },
  };
};

test("after a clock jumps forward and back, each offer runs at its own time", async (t) => {
  const { server, addOffer, showOn } = await setUp(t);
  await addOffer("Over", -9, -1);
  await addOffer("Running", -1, 5);
  await addOffer("To come", 10, 20);
  const editor = await server.make.editor();
  await editor.post(`/editor/offers/${(await addOffer("Withdrawn", -1, 5)).id}/end`);

  for (const jump of [15, 365]) {
    await showOn(jump);
    assert.deepEqual(await showOn(0), ["Running"]);
  }
  assert.deepEqual(await showOn(10), ["To come"]);
  assert.deepEqual(await showOn(20), []);
});

test("a clock that is put right while the server is down brings offers back too", async (t) => {
  const { server, addOffer, showOn, setDay } = await setUp(t);
  await addOffer("Running", -1, 5);
  assert.deepEqual(await showOn(365), []);
  await server.stop();
  setDay(0);
  await server.start();
  assert.deepEqual(await showOn(0), ["Running"]);
});

test("an offer that the jump started is announced at its true start, and a running one not again", async (t) => {
  const { server, addOffer, showOn } = await setUp(t);
  const phone = await optIn(server);
  const alertIds = async () => (await phone.collect()).map(({ id }) => id);
  const [running, toCome] = [await addOffer("Running", 0, 5), await addOffer("To come", 10, 20)];
  assert.deepEqual(await alertIds(), [`offer-${running.id}`]);

  await showOn(15);
  await showOn(0);
  assert.deepEqual(await alertIds(), []);
  await showOn(10);
  assert.deepEqual(await alertIds(), [`offer-${toCome.id}`]);
});
