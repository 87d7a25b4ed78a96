import assert from "node:assert/strict";
import { test } from "node:test";
import { startMailing } from "../../test/builders/mail.js";
import { SATURDAY, startWithPhase } from "../../test/builders/phases.js";
import { createClient } from "../../test/client.js";
import { listRoutes } from "../../test/routes.js";
import { openStream } from "../../test/stream.js";

const GUIDED = Array(3).fill({ status: "coming_soon", priceGbp: 699_000 });
// Nothing else in an answer looks like these, as a number or as words. An id may hold any digits.
const SECRET = /(?<![\da-f])654,?32\d(?![\da-f])|£655k/;

test("a held price is on no buyer's route, stream, page, alert or mail, until its release", async (t) => {
  const phase = await startWithPhase(t, { plots: GUIDED }, startMailing);
  const { server, editor, development, plotIds, release, applyList, passTo } = phase;
  const phone = await phase.subscribe({ savedPlots: true });
  const seen = { savedPriceGbp: 699_000, savedStatus: "coming_soon" };
  for (const id of plotIds) await phone.buyer.put(`/favourites/${id}`, seen);
  const stream = await openStream(server);
  const { cursor } = stream.hello;

  const { id: releaseId } = (await release([654_321, 654_322, 654_323], SATURDAY)).body;
  await editor.patch(`/editor/plots/${plotIds[0]}`, { priceGbp: 654_324 });
  await applyList("Plot,Price\n2,654325");
  await editor.patch(`/editor/plots/${plotIds[2]}`, { status: "available" });
  await server.make.offer(development);

  const client = createClient(server.origin, phone.buyer.token);
  const [reminder] = (await phone.look()).body.upcoming;
  const ids = [development.id, releaseId, reminder.id, ...plotIds];
  const paths = [
    ...listRoutes(server)
      .filter(({ method, path }) => method === "GET" && path !== "/api/events")
      .map(({ path }) => path),
    `/api/plots?since=${cursor}`,
    "/developments/{id}",
    "/plots/{id}",
  ].flatMap((path) => ids.map((id) => path.replace(/\{\w+\}/, id)));
  const findLeaks = async () => {
    const leaks = [];
    for (const path of new Set(paths)) {
      const { body } = await client.get(path, { headers: { "x-push-token": phone.pushToken } });
      if (SECRET.test(JSON.stringify(body))) leaks.push(path);
    }
    const mails = await phase.delivered();
    assert.ok(mails.length > 0);
    if (SECRET.test(JSON.stringify(mails))) leaks.push("mail");
    if (SECRET.test(JSON.stringify(stream.events))) leaks.push("/api/events");
    return leaks;
  };
  assert.deepEqual(await findLeaks(), []);
  assert.equal((await phase.forBuyers()).plots[0].priceGbp, 699_000);

  await passTo(SATURDAY);
  const told = await findLeaks();
  for (const path of ["/api/developments", "/api/plots", "/api/alerts", "/api/events", "mail"]) {
    assert.ok(told.includes(path), `The scan would not have seen a price on ${path}`);
  }
});

test("a form that prices a waiting plot changes the release's price, and says so", async (t) => {
  const { editor, release, plotIds, forEditor } = await startWithPhase(t, { plots: GUIDED });
  const { id, updatedAt } = (await release([410_000], SATURDAY)).body;
  const { body } = await editor.patch(`/editor/plots/${plotIds[0]}`, { priceGbp: 415_000 });
  assert.deepEqual([body.priceGbp, body.releaseId, body.releasePriceGbp], [699_000, id, 415_000]);
  const [stored] = (await forEditor()).releases;
  assert.deepEqual(stored.plots, [{ plotId: plotIds[0], priceGbp: 415_000 }]);
  assert.notEqual(stored.updatedAt, updatedAt);
});

test("so does a price list, which also warns of a plot that it takes out of the release", async (t) => {
  const { release, applyList, forEditor } = await startWithPhase(t, { plots: GUIDED });
  await release([410_000, 420_000, 430_000], SATURDAY);
  const list = "Plot,Price,Status\n1,415000,\n2,420000,Coming soon\n3,,Available";
  const { changes, warnings, unchangedCount } = (await applyList(list)).body;
  assert.deepEqual(
    changes.map(({ before, after, inRelease }) => [before.priceGbp, after.priceGbp, inRelease]),
    [
      [410_000, 415_000, true],
      [699_000, 699_000, undefined],
    ],
  );
  assert.deepEqual(
    warnings.map(({ kind }) => kind),
    ["release_price", "leaves_release"],
  );
  assert.equal(unchangedCount, 1);
  assert.deepEqual(
    (await forEditor()).plots.map((plot) => [plot.priceGbp, plot.releasePriceGbp]),
    [
      [699_000, 415_000],
      [699_000, 420_000],
      [699_000, null],
    ],
  );
  assert.deepEqual((await applyList(list)).body.changes, []);
});

test("a price that is meant for a release is refused once the plot has left it", async (t) => {
  const { editor, release, plotIds, forBuyers } = await startWithPhase(t, { plots: GUIDED });
  const { id } = (await release([410_000, 420_000], SATURDAY)).body;
  const price = (fields) => editor.patch(`/editor/plots/${plotIds[0]}`, fields);
  assert.equal((await price({ releasePriceGbp: 415_000 })).body.releasePriceGbp, 415_000);
  assert.equal((await price({ releasePriceGbp: null })).body.releasePriceGbp, null);
  assert.equal((await price({ releasePriceGbp: 415_000, status: "available" })).status, 409);
  await editor.delete(`/editor/releases/${id}`);
  assert.equal((await price({ releasePriceGbp: 415_000 })).status, 409);
  assert.equal((await forBuyers()).plots[0].priceGbp, 699_000);
});
