import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../test/server.js";
import { openStream } from "../../test/stream.js";
import { detailShape, summaryShape, syncShape } from "../shapes.js";

test("the list gives the lowest available price and the counts", async (t) => {
  const { make, guest } = await startServer(t);
  await make.development({
    houseTypes: [{ bedrooms: 2 }, { bedrooms: 4 }],
    plots: [
      { priceGbp: 500_000, houseType: 1 },
      { priceGbp: 450_000 },
      { priceGbp: null },
      { priceGbp: 300_000, status: "reserved" },
      { priceGbp: 200_000, status: "coming_soon" },
      { priceGbp: 100_000, status: "sold" },
    ],
  });
  const [summary] = (await guest.get("/developments")).body;
  const figures = {
    fromPriceGbp: 450_000,
    availableCount: 3,
    reservedCount: 1,
    comingSoonCount: 1,
    plotCount: 6,
    minBedrooms: 2,
    maxBedrooms: 4,
  };
  assert.deepEqual(summary, { ...summary, ...figures });
});

test("answers have their documented fields and no others", async (t) => {
  const { make, guest } = await startServer(t);
  const plots = ["100", "12A", "2", "12"].map((plotNumber) => ({ plotNumber, tenure: "freehold" }));
  const development = await make.development({ plots, heroMediaUrl: "/media/clip/video.mp4" });
  await make.offer(development);
  await make.media(development, { url: "/media/street/screen.webp", isCgi: true });

  const { body: detail } = await guest.get(`/developments/${development.id}`);
  const [summary] = (await guest.get("/developments")).body;
  const { body: sync } = await guest.get("/plots");
  assert.deepEqual(detail, detailShape.parse(detail));
  assert.deepEqual(summary, summaryShape.parse(summary));
  assert.deepEqual(sync, syncShape.parse(sync));
  assert.deepEqual(
    detail.plots.map((plot) => plot.plotNumber),
    ["2", "12", "12A", "100"],
  );
  assert.equal(detail.houseTypes[0].floorPlans[0].rooms[0].lengthM, 4.2);
  assert.equal(summary.imageUrl, "/media/street/screen.webp");
});

test("drafts and archived developments do not exist for buyers", async (t) => {
  const { make, change, guest } = await startServer(t);
  const draft = await make.development({ status: "draft" });
  const archived = await change.development((await make.development()).id, { status: "archived" });
  assert.deepEqual((await guest.get("/developments")).body, []);
  assert.deepEqual((await guest.get("/plots")).body.plots, []);
  for (const id of [draft.id, archived.id, "nonsense"]) {
    const { status, body } = await guest.get(`/developments/${id}`);
    assert.deepEqual([status, body.error.code], [404, "not_found"]);
  }
});

test("a development sells out, and is published again when a plot comes back", async (t) => {
  const { make, change, guest } = await startServer(t);
  const { id, plots, releasedAt } = await make.development();
  const read = async () => (await guest.get(`/developments/${id}`)).body;
  await change.plot(plots[0].id, { status: "reserved" });
  assert.deepEqual([(await read()).status, (await read()).fromPriceGbp], ["sold_out", null]);
  await change.plot(plots[0].id, { status: "available" });
  assert.deepEqual([(await read()).status, (await read()).releasedAt], ["published", releasedAt]);
  await change.deletePlot(plots[0].id);
  assert.equal((await read()).status, "published");
});

test("a reduction shows its old price until the sale, after which no price leaves", async (t) => {
  const server = await startServer(t);
  const { make, change, guest } = server;
  const { id, plots } = await make.development({ daysAgo: 2, plots: [{ priceGbp: 465_123 }] });
  const { cursor } = (await guest.get("/plots")).body;
  await change.plot(plots[0].id, { priceGbp: 450_123, status: "reserved" });
  assert.equal((await guest.get("/plots")).body.plots[0].wasPriceGbp, 465_123);

  const stream = await openStream(server);
  await change.plot(plots[0].id, { status: "sold" });
  const answers = [await stream.next("plots")];
  for (const path of ["/developments", `/developments/${id}`, "/plots", `/plots?since=${cursor}`]) {
    answers.push((await guest.get(path)).body);
  }
  assert.doesNotMatch(JSON.stringify(answers), /:(465123|450123)\b/);
});

test("an answer is compressed, and its ETag holds until that development changes", async (t) => {
  const { make, change, guest } = await startServer(t);
  const [{ id, plots }, other] = [await make.development(), await make.development()];
  const get = (headers) => guest.get(`/developments/${id}`, { headers });
  const first = await get({ "accept-encoding": "br, gzip;q=0.5" });
  const plain = await get({ "accept-encoding": "gzip;q=0" });
  assert.equal(first.headers.get("content-encoding"), "gzip");
  assert.equal(plain.headers.get("content-encoding"), null);
  assert.deepEqual(plain.body, first.body);

  const unlessSame = { "if-none-match": first.headers.get("etag") };
  await change.plot(other.plots[0].id, { priceGbp: 1 });
  assert.equal((await get(unlessSame)).status, 304);
  await change.plot(plots[0].id, { priceGbp: 2 });
  assert.equal((await get(unlessSame)).body.fromPriceGbp, 2);
});

test("no read is stale after a write on another instance", async (t) => {
  const writer = await startServer(t);
  const reader = await startServer(t, { sharing: writer });
  const { id, plots } = await writer.make.development();
  for (let priceGbp = 1; priceGbp <= 20; priceGbp++) {
    await writer.change.plot(plots[0].id, { priceGbp });
    assert.equal((await reader.guest.get(`/developments/${id}`)).body.plots[0].priceGbp, priceGbp);
    assert.equal((await reader.guest.get("/developments")).body[0].fromPriceGbp, priceGbp);
  }
});
