import assert from "node:assert/strict";
import { test } from "node:test";
import { linkOf } from "../../../domain/alerts/notices.js";
import { optIn } from "../../test/builders/alerts.js";
import { FRIDAY, MINUTE_MS, SATURDAY, startWithPhase } from "../../test/builders/phases.js";
import { openStream } from "../../test/stream.js";

const ON_SALE = { status: "available", priceGbp: 410_000 };

const save = ({ buyer }, plotId) =>
  buyer.put(`/favourites/${plotId}`, { savedStatus: "coming_soon" });
const kindsOf = (alerts) => alerts.map(({ kind }) => kind);

test("one alert opens the released plots, for as many people as the editor was told", async (t) => {
  const { server, editor, site, development, plotIds, release } = await startWithPhase(t);
  const elsewhere = await server.make.development();
  const told = [await optIn(server), await optIn(server, { developmentIds: [development.id] })];
  const untold = [
    await optIn(server, { developmentIds: [elsewhere.id] }),
    await optIn(server, { enabled: false }),
  ];
  assert.deepEqual((await editor.get(`${site}/reach`)).body, {
    newDevelopment: 1,
    plotsReleased: 2,
  });

  await release([420_000, 410_000]);
  for (const phone of told) {
    const alerts = await phone.collect();
    assert.deepEqual(
      alerts.map((alert) => [alert.title, alert.body, linkOf(alert)]),
      [
        [
          "2 new homes at Larkfield Rise, from £410,000",
          "Winchester · 3 bedrooms",
          `/developments/${development.id}?plots=${plotIds[0]},${plotIds[1]}`,
        ],
      ],
    );
  }
  for (const phone of untold) assert.deepEqual(await phone.collect(), []);
});

test("plots released by hand, by a list or as new join the first alert silently for 10 minutes", async (t) => {
  const { server, development, plotIds, applyList, setClock } = await startWithPhase(t);
  const [phone, asleep] = [await optIn(server), await optIn(server)];
  await server.change.plot(plotIds[0], ON_SALE);
  const [first] = await phone.collect();
  const newcomer = await optIn(server);
  setClock(FRIDAY, 10 * MINUTE_MS - 1);
  await applyList("Plot,Price,Status\n2,400000,Available");
  await server.make.plot(development);

  const heard = async (device) =>
    (await device.collect()).map(({ id, title, isUpdate }) => [id, title, isUpdate]);
  const title = "3 new homes at Larkfield Rise, from £400,000";
  assert.deepEqual(await heard(phone), [[first.id, title, true]]);
  for (const device of [asleep, newcomer])
    assert.deepEqual(await heard(device), [[first.id, title, undefined]]);

  setClock(FRIDAY, 10 * MINUTE_MS);
  await server.change.plot(plotIds[2], ON_SALE);
  const [next] = await phone.collect();
  assert.notEqual(next.id, first.id);
  assert.deepEqual([next.plotIds, next.isUpdate], [[plotIds[2]], undefined]);
});

test("a timed release has its own alert, however recent the last", async (t) => {
  const { server, plotIds, release, passTo } = await startWithPhase(t);
  const phone = await optIn(server);
  await release([410_000], SATURDAY);
  await passTo(SATURDAY, -MINUTE_MS);
  await server.change.plot(plotIds[1], ON_SALE);
  await passTo(SATURDAY);
  assert.deepEqual(
    (await phone.collect()).map((alert) => alert.plotIds),
    [[plotIds[1]], [plotIds[0]]],
  );
});

test("it names only homes that can still be bought, and one that comes back is not new", async (t) => {
  const { server, plotIds, release } = await startWithPhase(t);
  const [phone, late] = [await optIn(server), await optIn(server)];
  await release([410_000, null]);
  await server.change.plot(plotIds[0], { status: "reserved" });
  assert.deepEqual(await phone.titles(), ["1 new home at Larkfield Rise"]);
  await server.change.plot(plotIds[1], { status: "reserved" });
  assert.deepEqual(await late.titles(), []);
  await server.change.plot(plotIds[0], { status: "available" });
  assert.deepEqual(await phone.titles(), []);
});

test("whoever saved a released plot gets that alert alone, on an event that 1.0.1 knows", async (t) => {
  const { server, development, plotIds, release } = await startWithPhase(t);
  const both = await optIn(server, { savedPlots: true });
  const savedOnly = await optIn(server, { enabled: false, savedPlots: true });
  for (const phone of [both, savedOnly]) await save(phone, plotIds[1]);
  const stream = await openStream(server);
  await release([410_000, 420_000]);

  const events = [await stream.next("alerts"), await stream.next("alerts")];
  assert.deepEqual(
    events.find(({ kind }) => kind === "saved_plot"),
    { kind: "saved_plot", developmentId: development.id, plotIds: [plotIds[1]] },
  );
  assert.deepEqual(kindsOf(await both.collect()), ["plots_released"]);
  assert.deepEqual(kindsOf(await savedOnly.collect()), ["saved_plot"]);
});

test("a saved plot that only joins an alert silently is still heard of", async (t) => {
  const { server, plotIds } = await startWithPhase(t);
  const phone = await optIn(server, { savedPlots: true });
  await save(phone, plotIds[1]);
  await server.change.plot(plotIds[0], ON_SALE);
  await phone.collect();
  await server.change.plot(plotIds[1], ON_SALE);
  const ringing = (await phone.collect()).filter(({ isUpdate }) => !isUpdate);
  assert.deepEqual(
    ringing.map(({ title }) => title),
    ["Plot 2 at Larkfield Rise has been released"],
  );
});
