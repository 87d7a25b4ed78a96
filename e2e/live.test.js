import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlots, updatePlot } from "../server/catalogue/write/index.js";
import { startServer } from "../server/test/server.js";
import { openApp } from "./support/app.js";
import { recordRequests, recordWrites, untilStored } from "./support/network.js";
import { press, see, seeNo } from "./support/see.js";

const isSync = (response) => response.url().includes("/api/plots?since=");

const setUp = async (t, { hasStream = true } = {}) => {
  const server = await startServer(t);
  const development = await server.make.development();
  const [plot] = development.plots;
  if (!hasStream) server.faults.blockStream();
  const page = await openApp(server, `/plots/${plot.id}`, { prepare: (p) => p.clock.install() });
  await see(page, "£450,000");
  await see(page, "Living room");
  if (hasStream) await see(page, "Live");
  const editor = await server.make.editor();
  const edit = (fields) => editor.patch(`/editor/plots/${plot.id}`, fields);
  return { server, development, plot, page, edit };
};

/** Lets a minute pass and resolves to the poll's answer. */
const nextPoll = async (page) => {
  const [response] = await Promise.all([
    page.waitForResponse(isSync),
    page.clock.fastForward(60_000),
  ]);
  await response.finished();
  return response;
};

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
  }, state);

test("acceptance check 2: a buyer viewing a plot sees it reserved, by the stream", async (t) => {
  const { server, page, edit } = await setUp(t);
  server.faults.add({ path: "/api/(plots|developments)", method: "GET", hang: true });
  await edit({ status: "reserved" });
  await see(page, "Reserved");
});

test("acceptance check 2: a buyer viewing a plot sees it reserved within 60 s, by the poll alone", async (t) => {
  const { page, edit } = await setUp(t, { hasStream: false });
  await edit({ status: "reserved" });
  // The clock stops at the minute, so that a later poll cannot pass while the test waits.
  const inAMinute = (await page.evaluate(() => Date.now())) + 60_000;
  await Promise.all([page.waitForResponse(isSync), page.clock.pauseAt(inAMinute)]);
  await page.clock.resume();
  await see(page, "Reserved");
  await seeNo(page, "Live");
});

test("a price change needs no request, and rewrites one development's row", async (t) => {
  const { server, development, page, edit } = await setUp(t);
  await untilStored(page, "Living room");
  const other = await server.make.development({ name: "Withy Meadows" });
  await untilStored(page, `"${other.id}":`);
  const writesSoFar = await recordWrites(page);
  const requests = recordRequests(page);

  await edit({ priceGbp: 439_995 });
  await see(page, "£439,995");
  const written = (await writesSoFar("catalogue:1:index")).map(({ key }) => key);
  assert.deepEqual(
    written.filter((key) => !/index|confirmedAt/.test(key)),
    [`catalogue:1:${development.id}`],
  );
  assert.deepEqual(requests, []);
});

test("an idle poll is one request, of under 1 KB", async (t) => {
  const { page } = await setUp(t, { hasStream: false });
  await nextPoll(page);
  const requests = recordRequests(page);
  const { responseBodySize, responseHeadersSize } = await (await nextPoll(page)).request().sizes();
  assert.deepEqual(requests, ["/api/plots"]);
  assert.ok(responseBodySize + responseHeadersSize < 1024);
});

test("opening a screen refreshes prices, with the stream blocked", async (t) => {
  const { page, edit } = await setUp(t, { hasStream: false });
  await edit({ priceGbp: 440_000 });
  await press(page, "More about Larkfield Rise");
  await see(page, "From £440,000");
});

test("nothing polls or streams in the background, and coming back catches up", async (t) => {
  const { page, edit } = await setUp(t);
  await Promise.all([
    page.waitForEvent("requestfailed", (request) => request.url().endsWith("/api/events")),
    setVisibility(page, "hidden"),
  ]);
  const requests = [];
  page.on("request", (request) => request.url().includes("/api/") && requests.push(request.url()));
  await edit({ priceGbp: 440_000 });
  for (let minute = 0; minute < 5; minute++) await page.clock.fastForward(60_000);
  await seeNo(page, "Live");
  await see(page, "£450,000");
  assert.deepEqual(requests, []);

  await setVisibility(page, "visible");
  await see(page, "£440,000");
  await see(page, "Live");
});

test("after a server restart the stream reconnects and catches up on what it missed", async (t) => {
  const { server, plot, page } = await setUp(t);
  await server.stop();
  await seeNo(page, "Live");
  const allowStream = server.faults.add({ path: "/api/events", status: 429 });
  await server.start();
  await server.change.plot(plot.id, { priceGbp: 440_000 });
  allowStream();
  await see(page, "Live");
  await see(page, "£440,000");
});

test("a slow poll's older answer does not overwrite what the stream has brought", async (t) => {
  const { page, edit } = await setUp(t);
  const held = [];
  await page.route("**/api/plots?since=*", (route) => held.push(route), { times: 1 });
  await Promise.all([page.waitForRequest(isSync), press(page, "More about Larkfield Rise")]);
  await edit({ priceGbp: 440_000 });
  await see(page, "From £440,000");
  const older = await held[0].fetch();
  assert.equal((await older.json()).plots[0].priceGbp, 440_000);

  await edit({ priceGbp: 430_000 });
  await see(page, "From £430,000");
  await Promise.all([
    page.waitForEvent("requestfinished", isSync),
    held[0].fulfill({ response: older }),
  ]);
  await press(page, "Back");
  await see(page, "£430,000");
});

test("a first visit lists the developments before their plots have arrived", async (t) => {
  const server = await startServer(t);
  await server.make.development();
  server.faults.add({ path: "/api/plots", hang: true });
  await see(await openApp(server), "From £450,000");
});

test("a change too large for the stream is fetched at once, with no poll or ping", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const { server, development, plot, page } = await setUp(t);
  const newPlots = Array.from({ length: 30 }, (_, index) => `${index + 2}`).map((plotNumber) => ({
    plotNumber,
    houseTypeId: plot.houseTypeId,
    status: "coming_soon",
  }));
  const fetched = page.waitForResponse(isSync);
  await server.app.catalogue.write(null, async (change) => {
    await createPlots(change, development.id, newPlots);
    await updatePlot(change, plot.id, { priceGbp: 440_000 });
  });
  await fetched;
  await see(page, "£440,000");
  await see(page, "Live");
});
