import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, fromNow } from "../../server/test/builders/catalogue.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { renderedDuring } from "../support/renders.js";
import { openTab, press, see, seeNo, text } from "../support/see.js";

test("a development shows its price, counts, offer and plots, and follows edits", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development({
    tenure: "freehold",
    plots: [{ status: "reserved" }, { priceGbp: 575_000 }, { priceGbp: 460_000 }],
  });
  await server.make.offer(development);
  await server.make.offer(development, { title: "Next month", startsAt: fromNow(DAY_MS) });
  const page = await openApp(server, `/developments/${development.id}`);

  for (const words of [
    "Larkfield Rise",
    "Winchester, Hampshire",
    "From £460,000",
    "2 available · 1 reserved",
    "Freehold",
  ]) {
    await see(page, words);
  }
  await press(page, /Stamp duty paid/);
  await see(page, "Reserve this month and we pay your stamp duty.");
  await seeNo(page, "Next month");
  await page.getByTestId("overview").getByTestId("picture-placeholder").first().waitFor();
  await assertAccessible(page);

  await server.change.plot(development.plots[2].id, { status: "reserved" });
  await see(page, "From £575,000");
  await see(page, "1 available · 2 reserved");
  await page.locator("#announcements", { hasText: "From £575,000" }).waitFor();
});

test("acceptance check 11: selling the last plot leaves Register interest and sold_out", async (t) => {
  const server = await startServer(t);
  const { id, plots } = await server.make.development({ plots: [{ status: "sold" }, {}] });
  const editor = await server.make.editor({ developmentIds: [id] });
  const page = await openApp(server, `/developments/${id}`);
  await see(page, "From £450,000");

  await editor.patch(`/editor/plots/${plots[1].id}`, { status: "reserved" });
  await editor.patch(`/editor/plots/${plots[1].id}`, { status: "sold" });

  await see(page, "Sold out");
  await seeNo(page, /£/);
  assert.equal((await server.guest.get(`/developments/${id}`)).body.status, "sold_out");
  await press(page, "Register interest");
  await page.waitForURL(`/developments/${id}/contact`);
});

test("the overview keeps its place through a plot and back", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development({ plots: Array(40).fill({}) });
  const page = await openApp(server, `/developments/${id}`);
  await see(page, "40 plots");
  await see(page, "Plot 6 · The Alder");
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 2200);
  const row = text(page, "Plot 20 · The Alder");
  await row.scrollIntoViewIfNeeded();
  const { y } = await row.boundingBox();

  await row.click();
  await see(page, "Arrange a viewing");
  await press(page, "Back");

  await see(page, "Choose a plot");
  assert.equal((await row.boundingBox()).y, y);
});

test("opening a plot does not draw the overview behind it again", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development();
  const page = await openApp(server, `/developments/${id}`);
  await press(page, /Plot 1 ·/);
  await see(page, "13′9″ × 12′0″");
  await press(page, "Back");
  await see(page, "Choose a plot");

  const rendered = await renderedDuring(page.getByTestId("overview"), async () => {
    await press(page, /Plot 1 ·/);
    await see(page, /^More about /);
  });

  assert.deepEqual(rendered, []);
});

test("each tab has its own link, and Back from a link leads to the map", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development();
  const page = await openApp(server, `/developments/${id}/tours`);
  await page.getByRole("tab", { name: "Tours", selected: true }).waitFor();
  await openTab(page, "Site view");
  await page.waitForURL(`/developments/${id}/site`);
  await openTab(page, "Overview");
  await page.waitForURL(`/developments/${id}`);
  await press(page, "Back");
  await page.getByRole("tab", { name: "Map", selected: true }).waitFor();
});

test("a development withdrawn while open says so", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development();
  const page = await openApp(server, `/developments/${id}`);
  await see(page, "From £450,000");
  await server.change.development(id, { status: "archived" });
  await see(page, "No longer listed");
  await seeNo(page, /£/);
});

test("an offer on chosen plots names those that can be bought, and goes with the last", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development({ plots: [{}, {}, { status: "sold" }, {}] });
  const [first, second, sold] = development.plots.toSorted((a, b) => a.plotNumber - b.plotNumber);
  await server.make.offer(development, { plotIds: [second.id, first.id, sold.id] });
  const page = await openApp(server, `/developments/${development.id}`);
  await see(page, /^Plots 1 and 2 · Ends/);

  await server.change.plot(first.id, { status: "reserved" });
  await see(page, /^Plot 2 · Ends/);
  await server.change.plot(second.id, { status: "reserved" });
  await seeNo(page, "Stamp duty paid");
  await press(page, "Back");
  await see(page.getByTestId("development-row"), "1 available · 2 reserved");
  await seeNo(page, "Stamp duty paid");
});
