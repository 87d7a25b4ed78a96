import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { describeRestore } from "../../backup/describeRestore.js";
import { restore } from "../../backup/restore.js";
import { alertDevice, optIn } from "../../test/builders/alerts.js";
import { FRIDAY, SATURDAY, startWithPhase, SUNDAY } from "../../test/builders/phases.js";
import { takeBackup } from "../../test/installation.js";
import { startServer } from "../../test/server.js";
import { openStream } from "../../test/stream.js";

const standing = ({ plots }) => plots.map((plot) => [plot.status, plot.priceGbp, plot.releaseAt]);
const waitingUntil = (time) => ["coming_soon", null, time];
const onSaleAt = (priceGbp) => ["available", priceGbp, null];
const UNTIMED = waitingUntil(null);

test("a phase's plots go on sale together at its time, with no request to prompt them", async (t) => {
  const { server, release, forBuyers, forEditor, setClock, passTo } = await startWithPhase(t);
  const { status, body } = await release([410_000, 420_000], SATURDAY);
  assert.deepEqual([status, body.state, body.releaseAt], [201, "waiting", SATURDAY]);
  await passTo(SATURDAY, -1);
  const before = await forBuyers();
  assert.deepEqual(standing(before), [waitingUntil(SATURDAY), waitingUntil(SATURDAY), UNTIMED]);
  assert.equal((await server.guest.get("/developments")).body[0].nextReleaseAt, SATURDAY);

  const stream = await openStream(server);
  setClock(SATURDAY);
  const news = await stream.next("plots");
  assert.deepEqual(standing(news).sort(), [onSaleAt(410_000), onSaleAt(420_000)]);
  const [{ nextReleaseAt, fromPriceGbp }] = news.developments;
  assert.deepEqual([nextReleaseAt, fromPriceGbp], [null, 410_000]);
  const [done] = (await forEditor()).releases;
  assert.deepEqual([done.state, done.plots], ["done", body.plots]);
});

test("with no time it happens now, once, and a plot that is given no price keeps its own", async (t) => {
  const plots = Array(2).fill({ status: "coming_soon", priceGbp: 399_000 });
  const { editor, release, forBuyers } = await startWithPhase(t, { plots });
  const options = { headers: { "idempotency-key": randomUUID() } };
  const { body } = await release([410_000, undefined], undefined, options);
  assert.deepEqual(standing(await forBuyers()), [onSaleAt(410_000), onSaleAt(399_000)]);
  assert.deepEqual((await release([410_000, undefined], undefined, options)).body, body);
  const path = `/editor/releases/${body.id}`;
  assert.equal((await editor.patch(path, { releaseAt: SUNDAY })).status, 409);
  assert.equal((await editor.delete(path)).status, 409);
});

test("it can be moved, edited and cancelled, and a phone's cursor misses none of it", async (t) => {
  const { server, editor, release, plotIds, forBuyers, passTo } = await startWithPhase(t);
  const { id, updatedAt } = (await release([410_000, 420_000], SATURDAY)).body;
  const path = `/editor/releases/${id}`;
  const { cursor } = (await server.guest.get("/plots")).body;
  const plots = [{ plotId: plotIds[1] }, { plotId: plotIds[2], priceGbp: 430_000 }];
  const { body } = await editor.patch(path, { releaseAt: SUNDAY, plots });
  assert.deepEqual(body.plots, [{ plotId: plotIds[1], priceGbp: 420_000 }, plots[1]]);
  const changed = (await server.guest.get(`/plots?since=${cursor}`)).body;
  assert.deepEqual(standing(changed).sort(), [UNTIMED, waitingUntil(SUNDAY), waitingUntil(SUNDAY)]);
  const stale = await editor.patch(path, { releaseAt: null, expectedUpdatedAt: updatedAt });
  assert.deepEqual([stale.status, stale.body.error.current], [409, body]);

  await passTo(SATURDAY);
  assert.equal((await editor.delete(path)).status, 204);
  await passTo(SUNDAY);
  const after = await forBuyers();
  assert.deepEqual([standing(after), after.nextReleaseAt], [Array(3).fill(UNTIMED), null]);
});

test("a release that cannot be is refused by field, and changes nothing", async (t) => {
  const { server, editor, site, release, plotIds, forEditor } = await startWithPhase(t);
  await release([410_000], SATURDAY);
  await server.change.plot(plotIds[1], { status: "available" });
  const [foreign] = (await server.make.development({ plots: [{ status: "coming_soon" }] })).plots;
  const free = { plotId: plotIds[2] };
  const before = await forEditor();
  for (const [body, status, field] of [
    [{ plots: [free, { plotId: plotIds[0] }] }, 409, "plots"],
    [{ plots: [free, { plotId: plotIds[1] }] }, 409, "plots"],
    [{ plots: [free, { plotId: foreign.id }] }, 400, "plots"],
    [{ plots: [free, free] }, 400, "plots"],
    [{ plots: [] }, 400, "plots"],
    [{ plots: [{ ...free, priceGbp: 410 }] }, 400, "plots.0.priceGbp"],
    [{ plots: [free], releaseAt: FRIDAY }, 400, "releaseAt"],
  ]) {
    const answer = await editor.post(`${site}/releases`, body);
    assert.deepEqual([answer.status, Object.keys(answer.body.error.fields)], [status, [field]]);
  }
  assert.deepEqual(await forEditor(), before);
});

test("a plot that is no longer coming soon is left out, and the editor is told", async (t) => {
  const { server, release, plotIds, forBuyers, forEditor, passTo } = await startWithPhase(t);
  await release([410_000, 420_000, 430_000], SATURDAY);
  await server.change.plot(plotIds[0], { status: "available", priceGbp: 400_000 });
  await server.change.deletePlot(plotIds[2]);
  assert.deepEqual(standing(await forBuyers()), [onSaleAt(400_000), waitingUntil(SATURDAY)]);
  await passTo(SATURDAY);
  assert.deepEqual(standing(await forBuyers()), [onSaleAt(400_000), onSaleAt(420_000)]);
  assert.deepEqual((await forEditor()).releases[0].leftOutPlotNumbers, ["1"]);
});

test("it waits, unannounced, while its development is hidden, and rings on its return", async (t) => {
  const { server, development, release, forEditor, passTo } = await startWithPhase(t);
  const phone = await optIn(server);
  await release([410_000], SATURDAY);
  const [reminder] = (await phone.look()).body.upcoming;
  await server.change.development(development.id, { status: "archived" });
  assert.deepEqual((await phone.look()).body.upcoming, []);
  await passTo(SUNDAY);
  assert.equal((await forEditor()).releases[0].state, "waiting");

  await server.change.development(development.id, { status: "published" });
  await passTo(SUNDAY);
  const [alert] = await phone.collect();
  assert.equal(alert.title, "1 new home at Larkfield Rise, £410,000");
  assert.notEqual(alert.id, reminder.id);
});

test("it rings too when the clock brings its development back", async (t) => {
  const { server, development, release, passTo } = await startWithPhase(t);
  const phone = await optIn(server);
  await release([410_000], SATURDAY);
  await server.change.development(development.id, { status: "draft", publishAt: SATURDAY });
  await passTo(SATURDAY);
  assert.deepEqual(await phone.titles(), ["1 new home at Larkfield Rise, £410,000"]);
});

test("it happens once across two instances and their restarts", async (t) => {
  const { server, development, editor, release, plotIds, setClock, passTo } =
    await startWithPhase(t);
  const second = await startServer(t, { sharing: server });
  const phone = await optIn(server);
  await release([410_000], SATURDAY);
  await server.make.release(development, {
    releaseAt: SUNDAY,
    plots: [{ plotId: plotIds[1], priceGbp: 420_000 }],
  });
  const streams = [await openStream(server), await openStream(second)];
  setClock(SATURDAY);
  for (const stream of streams)
    assert.deepEqual((await stream.next("alerts")).plotIds, [plotIds[0]]);

  await Promise.all([server.stop(), second.stop()]);
  setClock(SUNDAY);
  await Promise.all([server.start(), second.start()]);
  await passTo(SUNDAY);
  const alerts = await alertDevice(second, phone.pushToken).collect();
  assert.deepEqual(
    alerts.map((alert) => alert.plotIds),
    [[plotIds[0]], [plotIds[1]]],
  );

  await server.stop();
  await server.start();
  assert.deepEqual(await phone.collect(), []);
  for (const id of plotIds.slice(0, 2)) {
    const history = (await editor.get(`/editor/plots/${id}/history`)).body;
    assert.deepEqual(
      history.map(({ status }) => status),
      ["available", "coming_soon"],
    );
  }
});

test("a restore holds a phase that has passed or changed, until an editor gives it a time", async (t) => {
  const { server, editor, development, plotIds, forBuyers, forEditor, passTo } =
    await startWithPhase(t);
  const timed = (index, releaseAt) =>
    server.make.release(development, {
      releaseAt,
      plots: [{ plotId: plotIds[index], priceGbp: 410_000 }],
    });
  const passed = await timed(0, SATURDAY);
  await timed(1, SUNDAY);
  await timed(2, SUNDAY);
  const folder = await takeBackup(t, server);
  await server.change.plot(plotIds[1], { priceGbp: 415_000 });
  await passTo(SATURDAY, 1000);

  const lines = describeRestore(await restore(server, folder, { force: true }));
  assert.ok(lines.includes("  A phase at Larkfield Rise, which was timed for 10:00, UK time"));
  await passTo(SATURDAY, 2000);
  assert.deepEqual(standing(await forBuyers()), [UNTIMED, UNTIMED, waitingUntil(SUNDAY)]);
  const states = (await forEditor()).releases.map(({ state }) => state);
  assert.deepEqual(states.sort(), ["held", "held", "waiting"]);

  const path = `/editor/releases/${passed.id}`;
  assert.equal((await editor.patch(path, { plots: passed.plots })).body.state, "held");
  assert.equal((await editor.patch(path, { releaseAt: null })).body.state, "done");
  assert.deepEqual(standing(await forBuyers())[0], onSaleAt(410_000));
});

test("a draft's preview is what buyers then get", async (t) => {
  const { server, editor, site, development, release, forBuyers } = await startWithPhase(t, {
    status: "draft",
  });
  await release([410_000], SATURDAY);
  await server.make.plot(development, { status: "sold" });
  await server.make.offer(development);
  await server.make.offer(development, { startsAt: SUNDAY });
  const preview = (await editor.get(`${site}/preview`)).body;
  await server.change.development(development.id, { status: "published" });
  const UNSEEN = ["version", "detailVersion", "updatedAt", "releasedAt"];
  const seen = (detail) =>
    JSON.parse(JSON.stringify(detail, (key, value) => (UNSEEN.includes(key) ? undefined : value)));
  assert.deepEqual(seen(preview), seen(await forBuyers()));
});
