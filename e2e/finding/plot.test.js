import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { press, see, seeNo } from "../support/see.js";

const openPlot = async (t, fields, options) => {
  const server = await startServer(t);
  const development = await server.make.development(fields);
  const [plot] = development.plots;
  return { server, development, plot, page: await openApp(server, `/plots/${plot.id}`, options) };
};

test("acceptance check 3: a room 4.20 m long shows as 13′9″", async (t) => {
  const { page } = await openPlot(t);
  await see(page, "4.20 × 3.65 m");
  await see(page, "13′9″ × 12′0″");
  await page.getByRole("listitem", { name: /Living room.*13 feet 9 inches/ }).waitFor();

  await press(page, "First floor", "radio");
  await see(page, "Bedroom 1");
  await seeNo(page, "Living room");
});

test("a plot states its facts, its last reduction and the offers that cover it", async (t) => {
  const { server, development, plot, page } = await openPlot(t, {
    daysAgo: 3,
    tenure: "leasehold",
    leaseYears: 999,
    plots: [{ priceGbp: 465_000, completionNote: "Ready in spring", councilTaxBand: "D" }, {}],
  });
  await server.make.offer(development, { title: "For this plot", plotIds: [plot.id] });
  await server.make.offer(development, {
    title: "For another",
    plotIds: [development.plots[1].id],
  });
  await server.change.plot(plot.id, { priceGbp: 450_000 });

  const expected = [
    "Plot 1 · The Alder",
    "£450,000",
    /^was £465,000 · reduced on \d+ \w+$/,
    "Available",
    "97 m²",
    "1,044 ft²",
    "Ready in spring",
    "Leasehold, 999 years",
    "D",
    "For this plot",
    "Live",
  ];
  for (const words of expected) await see(page, words);
  await seeNo(page, "For another");
  await assertAccessible(page);
});

test("a plot that sells loses its price, and screen readers hear of it", async (t) => {
  const { server, plot, page } = await openPlot(t, { plots: [{ status: "reserved" }] });
  await see(page, "£450,000");
  await server.change.plot(plot.id, { status: "sold" });
  await see(page, "Sold");
  await seeNo(page, /£/);
  await page.locator("#announcements", { hasText: "Plot 1 is now Sold" }).waitFor();
});

test("Share gives the plot's link", async (t) => {
  const permissions = ["clipboard-read", "clipboard-write"];
  const { server, plot, page } = await openPlot(t, {}, { permissions });
  await press(page, "Share");
  await see(page, "Link copied");
  assert.equal(
    await page.evaluate(() => navigator.clipboard.readText()),
    `${server.origin}/plots/${plot.id}`,
  );
});

test("a link to a plot that does not exist leads on to the map", async (t) => {
  const server = await startServer(t);
  const page = await openApp(server, `/plots/${randomUUID()}`);
  await see(page, "No longer listed");
  await press(page, "Explore the map");
  await page.getByRole("tab", { name: "Map", selected: true }).waitFor();
});
