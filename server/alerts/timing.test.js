import assert from "node:assert/strict";
import { test } from "node:test";
import { fromUkClock } from "../../domain/formats/ukTime.js";
import { alertDevice, optIn } from "../test/builders/alerts.js";
import { DAY_MS, fromNow } from "../test/builders/catalogue.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";
import { wallClock } from "../test/wallClock.js";

const RELEASE = "New development: Larkfield Rise";
const OFFER = "New offer at Larkfield Rise";

/** What is due once the server has looked at the clock again. */
const dueNow = async (server, device) => {
  await server.app.catalogue.current();
  return device.titles();
};

test("a timed release and an offer go at their moment, with no request to prompt them", async (t) => {
  const setClock = wallClock(t);
  const server = await startServer(t);
  const phone = await optIn(server);
  const [publishAt, startsAt] = [fromNow(DAY_MS), fromNow(2 * DAY_MS)];
  const draft = await server.make.development({ status: "draft", publishAt });
  await server.make.offer(draft, { startsAt });
  const stream = await openStream(server);

  for (const [time, kind, title] of [
    [publishAt, "new_development", RELEASE],
    [startsAt, "offer", OFFER],
  ]) {
    setClock(time, -1);
    assert.deepEqual(await dueNow(server, phone), []);
    setClock(time);
    assert.equal((await stream.next("alerts")).kind, kind);
    assert.deepEqual(await phone.titles(), [title]);
  }
});

test("a timed release can be moved or cancelled until its time", async (t) => {
  const setClock = wallClock(t);
  const server = await startServer(t);
  const phone = await optIn(server);
  const [saturday, sunday] = [fromNow(DAY_MS), fromNow(2 * DAY_MS)];
  const moved = await server.make.development({ status: "draft", publishAt: saturday });
  const cancelled = await server.make.development({ status: "draft", publishAt: saturday });
  await server.change.development(moved.id, { publishAt: sunday });
  await server.change.development(cancelled.id, { publishAt: null });

  setClock(saturday);
  assert.deepEqual(await dueNow(server, phone), []);
  setClock(sunday);
  assert.deepEqual(await dueNow(server, phone), [RELEASE]);
});

test("a 10:00 launch after the clocks go forward is at 10:00, and not again if the clock is set back", async (t) => {
  const setClock = wallClock(t, Date.parse("2030-03-29T12:00:00Z"));
  const server = await startServer(t);
  const phone = await optIn(server);
  const publishAt = fromUkClock({ day: "2030-03-31", time: "10:00" });
  await server.make.development({ status: "draft", publishAt });

  setClock("2030-03-31T08:59:59Z");
  assert.deepEqual(await dueNow(server, phone), []);
  setClock("2030-03-31T09:00:00Z");
  assert.deepEqual(await dueNow(server, phone), [RELEASE]);
  for (const time of ["2030-03-31T08:00:00Z", "2030-03-31T09:00:01Z"]) {
    setClock(time);
    assert.deepEqual(await dueNow(server, phone), []);
  }
});

test("what fell due during downtime goes on start, unless the offer has ended", async (t) => {
  const setClock = wallClock(t);
  const server = await startServer(t);
  const withy = await server.make.development({ name: "Withy Meadows" });
  const saltern = await server.make.development({ name: "Saltern View" });
  const phone = await optIn(server);
  const due = fromNow(DAY_MS);
  await server.make.development({ status: "draft", publishAt: due });
  await server.make.offer(withy, { startsAt: due });
  await server.make.offer(saltern, { startsAt: due, endsAt: fromNow(2 * DAY_MS) });

  await server.stop();
  setClock(due, 2 * DAY_MS);
  await server.start();
  assert.deepEqual(await phone.titles(), [RELEASE, "New offer at Withy Meadows"]);
});

test("two instances release once, and each tells its own streams", async (t) => {
  const setClock = wallClock(t);
  const first = await startServer(t);
  const second = await startServer(t, { sharing: first });
  const phone = await optIn(first);
  const publishAt = fromNow(DAY_MS);
  const draft = await first.make.development({ status: "draft", publishAt });
  const streams = [await openStream(first), await openStream(second)];

  setClock(publishAt);
  for (const stream of streams) assert.equal((await stream.next("alerts")).kind, "new_development");
  await second.make.offer(draft);
  for (const stream of streams) assert.equal((await stream.next("alerts")).kind, "offer");

  assert.deepEqual(await alertDevice(second, phone.pushToken).titles(), [RELEASE, OFFER]);
  assert.deepEqual(await phone.titles(), []);
});

test("an instance whose clock is behind still gives an offer that another has started", async (t) => {
  const setClock = wallClock(t);
  const server = await startServer(t);
  const development = await server.make.development();
  const phone = await optIn(server);
  const startsAt = fromNow(DAY_MS);
  await server.make.offer(development, { startsAt });
  const stream = await openStream(server);

  setClock(startsAt);
  await stream.next("alerts");
  setClock(startsAt, -2000);
  assert.deepEqual(await phone.titles(), [OFFER]);
});
