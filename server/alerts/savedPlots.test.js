import assert from "node:assert/strict";
import { test } from "node:test";
import { updatePlots } from "../catalogue/write/index.js";
import { optIn } from "../test/builders/alerts.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";
import { findDevices } from "./devices.js";
import { readSavedPlotAlerts } from "./savedPlotAlerts.js";

const save = (buyer, plot) =>
  buyer.put(`/favourites/${plot.id}`, { savedPriceGbp: plot.priceGbp, savedStatus: plot.status });

const watching = async (t, plots = [{}]) => {
  const server = await startServer(t);
  const development = await server.make.development({ plots });
  const phone = await optIn(server, { enabled: false, savedPlots: true });
  for (const plot of development.plots) await save(phone.buyer, plot);
  return { server, phone, development, plot: development.plots[0] };
};

test("a buyer hears when a saved plot is released, reduced, reserved or available again", async (t) => {
  const { server, phone, plot } = await watching(t, [{ status: "coming_soon" }]);
  const stream = await openStream(server);
  for (const [fields, headline] of [
    [{ status: "available" }, "has been released"],
    [{ priceGbp: 440_000 }, "has been reduced"],
    [{ status: "reserved" }, "has been reserved"],
    [{ status: "available" }, "is available again"],
    [{ status: "reserved" }, "has been reserved"],
  ]) {
    await server.change.plot(plot.id, fields);
    assert.deepEqual((await stream.next("alerts")).plotIds, [plot.id]);
    const alerts = (await phone.collect()).map(({ kind, plotId, title }) => [kind, plotId, title]);
    assert.deepEqual(alerts, [["saved_plot", plot.id, `Plot 1 at Larkfield Rise ${headline}`]]);
  }
});

test("one import sends a buyer one alert, about their own plots only", async (t) => {
  const { server, phone, development } = await watching(t, [{}, {}, {}]);
  const other = await optIn(server, { savedPlots: true });
  await save(other.buyer, development.plots[2]);
  await phone.buyer.delete(`/favourites/${development.plots[2].id}`);
  const prices = development.plots.map(({ id }) => ({ id, priceGbp: 440_000 }));
  await server.app.catalogue.write(null, (change) => updatePlots(change, development.id, prices));

  const [alert, ...more] = await phone.collect();
  assert.deepEqual(more, []);
  assert.equal(alert.body, "Plot 1 now £440,000 · Plot 2 now £440,000");
  assert.equal(alert.plotId, null);
  assert.deepEqual(await other.titles(), ["Plot 3 at Larkfield Rise has been reduced"]);
});

test("it takes the switch, and a plot saved before the change and still saved", async (t) => {
  const { server, phone, plot } = await watching(t);
  const switchedOff = await optIn(server);
  const late = await optIn(server, { savedPlots: true });
  await save(switchedOff.buyer, plot);
  await server.change.plot(plot.id, { priceGbp: 440_000 });

  await save(late.buyer, plot);
  await switchedOff.choose({ savedPlots: true });
  await phone.buyer.delete(`/favourites/${plot.id}`);
  for (const device of [phone, switchedOff, late]) assert.deepEqual(await device.titles(), []);
});

test("a corrected typo is not announced as a reduction, in either direction", async (t) => {
  const { server, phone, plot } = await watching(t);
  for (const priceGbp of [4_500_000, 450_000, 45_000, 450_000]) {
    await server.change.plot(plot.id, { priceGbp });
  }
  assert.deepEqual(await phone.titles(), []);
});

test("a device that collects late hears what still holds, and once", async (t) => {
  const prices = (...list) => list.map((priceGbp) => ({ priceGbp }));
  const statuses = (...list) => list.map((status) => ({ status }));
  const stories = [
    [{}, prices(403_000, 430_000), [["has been reduced", "£430,000"]]],
    [{}, prices(440_000, 44_000, 440_000), [["has been reduced", "£440,000"]]],
    [{}, prices(null, 420_000), [["has been reduced", "£420,000"]]],
    [{}, prices(null, 450_000), []],
    [{ priceGbp: null }, prices(420_000), []],
    [{}, [...prices(430_000), ...statuses("reserved")], [["has been reserved", "£430,000"]]],
    [
      { status: "coming_soon" },
      statuses("available", "reserved", "available"),
      [["is available again", "£450,000"]],
    ],
  ];
  const { server, phone, development } = await watching(
    t,
    stories.map(([saved]) => saved),
  );
  for (const [index, [, edits, told]] of stories.entries()) {
    const { id, plotNumber } = development.plots[index];
    for (const fields of edits) await server.change.plot(id, fields);
    assert.deepEqual(
      (await phone.collect()).map(({ title, body }) => [title, body.split(" · ").at(-1)]),
      told.map(([news, price]) => [`Plot ${plotNumber} at Larkfield Rise ${news}`, price]),
    );
  }
});

test("a sold plot's price does not leave in an alert that was waiting", async (t) => {
  const { server, phone, plot } = await watching(t);
  for (const fields of [{ priceGbp: 440_000 }, { status: "reserved" }, { status: "sold" }]) {
    await server.change.plot(plot.id, fields);
  }
  assert.deepEqual(await phone.collect(), []);
});

test("news of a withdrawn development or a deleted plot is dropped", async (t) => {
  const { server, phone, development } = await watching(t, [{}, {}]);
  for (const { id } of development.plots) await server.change.plot(id, { priceGbp: 440_000 });
  await server.change.deletePlot(development.plots[0].id);
  assert.equal((await phone.look()).body.alerts.length, 1);
  await server.change.development(development.id, { status: "archived" });
  assert.deepEqual(await phone.titles(), []);
});

test("buyers who leave during a save do not make it fail", async (t) => {
  const { server, plot } = await watching(t);
  const leavers = [];
  for (let count = 0; count < 10; count++) {
    leavers.push((await optIn(server, { savedPlots: true })).buyer);
    await save(leavers.at(-1), plot);
  }
  const editor = await server.make.editor();
  const answers = await Promise.all(
    leavers.flatMap((buyer, index) => [
      editor.patch(`/editor/plots/${plot.id}`, { priceGbp: 440_000 - index }),
      buyer.delete(index % 2 === 0 ? "/account" : `/favourites/${plot.id}`),
    ]),
  );
  assert.deepEqual(
    answers.filter(({ status }) => status >= 300),
    [],
  );
  const kept = await server.db.selectFrom("savedPlotNews").select("userId").execute();
  assert.equal(kept.length, 1);
});

test("devices that collect together each get their own news, from one query", async (t) => {
  const { server, phone, development } = await watching(t, [{}, {}]);
  const [first, second] = development.plots;
  const other = await optIn(server, { savedPlots: true });
  await save(other.buyer, second);
  await server.change.plot(first.id, { status: "reserved" });
  await phone.collect();
  await server.change.plot(second.id, { status: "reserved" });
  await server.change.plot(first.id, { status: "available" });
  const devices = await findDevices(server.db, [phone.pushToken, other.pushToken]);

  const queries = t.mock.method(server.db, "selectFrom");
  const alerts = await readSavedPlotAlerts(server.db, Array(250).fill(devices).flat());

  const [mine, theirs] = alerts.slice(-2).map((each) => each.map(({ title }) => title));
  const reserved = "Plot 2 at Larkfield Rise has been reserved";
  assert.deepEqual(mine, ["Plot 1 at Larkfield Rise is available again", reserved]);
  assert.deepEqual(theirs, [reserved]);
  const ofNews = queries.mock.calls.filter((call) => /^savedPlotNews/.test(call.arguments[0]));
  assert.equal(ofNews.length, 1);
});

test("news of hundreds of saved plots is not listed to every stream", async (t) => {
  const { server, phone, development } = await watching(t, Array(251).fill({}));
  const stream = await openStream(server);
  const prices = development.plots.map(({ id }) => ({ id, priceGbp: 440_000 }));
  await server.app.catalogue.write(null, (change) => updatePlots(change, development.id, prices));

  assert.notEqual((await stream.next("hello")).cursor, stream.hello.cursor);
  assert.ok(!stream.events.some(({ name }) => name === "alerts"));
  assert.equal((await phone.collect()).length, 1);
});
