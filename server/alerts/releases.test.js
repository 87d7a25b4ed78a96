import assert from "node:assert/strict";
import { test } from "node:test";
import { optIn } from "../test/builders/alerts.js";
import { DAY_MS, fromNow } from "../test/builders/catalogue.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";

const RELEASE = "New development: Larkfield Rise";
const OFFER = "New offer at Larkfield Rise";

test("publishing alerts every device whose scope is all developments, once", async (t) => {
  const server = await startServer(t);
  const other = await server.make.development({ name: "Withy Meadows" });
  const phone = await optIn(server);
  const tablet = await optIn(server, { buyer: phone.buyer });
  const choosy = await optIn(server, { developmentIds: [other.id] });
  const off = await optIn(server, { enabled: false });
  const stream = await openStream(server);
  const { id } = await server.make.development({
    status: "draft",
    houseTypes: [{ bedrooms: 2 }, { bedrooms: 4 }],
    plots: [{ priceGbp: 329_995 }, { houseType: 1 }, { status: "sold", priceGbp: 300_000 }],
  });
  assert.deepEqual(await phone.collect(), []);

  const editor = await server.make.editor();
  await editor.patch(`/editor/developments/${id}`, { status: "published" });

  const event = { kind: "new_development", developmentId: id, plotIds: [] };
  assert.deepEqual(await stream.next("alerts"), event);
  const alert = {
    id: `release-${id}`,
    kind: "new_development",
    developmentId: id,
    plotId: null,
    title: RELEASE,
    body: "Winchester · 2–4 bedrooms · from £329,995",
  };
  assert.deepEqual(await phone.collect(), [alert]);
  assert.deepEqual(await phone.collect(), []);
  assert.deepEqual(await tablet.collect(), [alert]);
  assert.deepEqual(await choosy.collect(), []);
  assert.deepEqual(await off.collect(), []);
});

test("editing, archiving, publishing again, selling out and restarting send no second alert", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  const { id, plots } = await server.make.development();
  assert.deepEqual(await phone.titles(), [RELEASE]);

  await server.change.development(id, { summary: "Now with an orchard." });
  await server.change.development(id, { status: "archived" });
  await server.change.development(id, { status: "published" });
  await server.change.plot(plots[0].id, { status: "reserved" });
  await server.change.plot(plots[0].id, { status: "available" });
  await server.stop();
  await server.start();
  assert.deepEqual(await phone.titles(), []);
});

test("a release that fails leaves no alert", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  server.app.catalogue.onWrite(() => Promise.reject(new Error("The disk is full")));
  await assert.rejects(server.make.development(), /disk is full/);
  assert.deepEqual(await phone.titles(), []);
});

test("an alert collected late gives the present price, and none for a withdrawn development", async (t) => {
  const server = await startServer(t);
  const [first, second] = [await optIn(server), await optIn(server)];
  const { id, plots } = await server.make.development();
  await server.change.plot(plots[0].id, { priceGbp: 460_000 });
  assert.equal((await first.collect())[0].body, "Winchester · 3 bedrooms · from £460,000");
  await server.change.development(id, { status: "archived" });
  assert.deepEqual(await second.collect(), []);
});

test("an offer is announced once, to those whose scope includes its development", async (t) => {
  const server = await startServer(t);
  const larkfield = await server.make.development();
  const withy = await server.make.development({ name: "Withy Meadows" });
  const all = await optIn(server);
  const here = await optIn(server, { developmentIds: [larkfield.id] });
  const elsewhere = await optIn(server, { developmentIds: [withy.id] });

  const offer = await server.make.offer(larkfield);
  assert.deepEqual(await all.titles(), [OFFER]);
  assert.deepEqual(await here.titles(), [OFFER]);
  assert.deepEqual(await elsewhere.titles(), []);

  await server.change.offer(offer.id, { title: "Stamp duty and carpets" });
  await server.change.offer(offer.id, { startsAt: fromNow(60_000) });
  await server.change.offer(offer.id, { startsAt: fromNow(-1000) });
  assert.deepEqual(await all.titles(), []);
});

test("nobody hears of an offer that has ended or been deleted", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development();
  const phone = await optIn(server);
  const [ended, deleted] = [
    await server.make.offer(development),
    await server.make.offer(development),
  ];
  await server.change.offer(ended.id, { endsAt: fromNow(-1) });
  await (await server.make.editor()).delete(`/editor/offers/${deleted.id}`);
  assert.deepEqual(await phone.titles(), []);
});

test("nobody hears of an offer once none of its plots can be bought", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development({ plots: [{}, { status: "coming_soon" }] });
  const [first, second] = development.plots.map(({ id }) => id);
  const [early, late] = [await optIn(server), await optIn(server)];
  const offers = [];
  for (const plotIds of [[first], [first, second], null]) {
    offers.push(await server.make.offer(development, { plotIds }));
  }

  await server.change.plot(first, { status: "reserved" });
  assert.deepEqual(
    (await early.collect()).map((alert) => alert.id),
    offers.slice(1).map(({ id }) => `offer-${id}`),
  );
  await server.change.plot(second, { status: "available", priceGbp: 450_000 });
  await server.change.plot(second, { status: "reserved" });
  assert.deepEqual(await late.titles(), []);
});

test("the release alert covers an offer that started while it was a draft", async (t) => {
  const server = await startServer(t);
  const phone = await optIn(server);
  const draft = await server.make.development({ status: "draft" });
  await server.make.offer(draft);
  await server.change.development(draft.id, { status: "published" });
  assert.deepEqual(await phone.titles(), [RELEASE]);
});

test("an offer that started while a development was withdrawn is announced on its return", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development({ status: "draft" });
  const setStatus = (status) => server.change.development(development.id, { status });
  await server.make.offer(development, { title: "Covered by the release" });
  await setStatus("published");
  const phone = await optIn(server);

  for (const status of ["archived", "draft"]) {
    await setStatus(status);
    const { id } = await server.make.offer(development);
    await server.make.offer(development, { startsAt: fromNow(DAY_MS) });
    assert.deepEqual(await phone.titles(), []);
    await setStatus("published");
    assert.deepEqual(
      (await phone.collect()).map((alert) => alert.id),
      [`offer-${id}`],
    );
  }
});
