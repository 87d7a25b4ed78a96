import assert from "node:assert/strict";
import { test } from "node:test";
import { fromUkClock, ukDay } from "../../domain/formats/ukTime.js";
import { holdPhase } from "../../server/catalogue/write/releases.js";
import { optIn } from "../../server/test/builders/alerts.js";
import { DAY_MS, fromNow } from "../../server/test/builders/catalogue.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { answer, fill, heading, openEditor, pickFile, saveTo } from "../support/editor.js";
import { untilStored } from "../support/network.js";
import { press, see, seeNo } from "../support/see.js";

const SOON = { status: "coming_soon", priceGbp: null };

const setUp = async (t, fields) => {
  const server = await startServer(t);
  const development = await server.make.development({ plots: [{}, SOON, SOON], ...fields });
  const path = `/developments/${development.id}`;
  const colleague = await server.make.editor();
  const releases = async () => (await colleague.get(`/editor${path}`)).body.releases;
  return { server, development, path, releases };
};

const pricesOf = ({ plots }) => plots.map(({ priceGbp }) => priceGbp);

test("an editor times a release, changes it and cancels it", async (t) => {
  const { server, path, releases } = await setUp(t);
  await optIn(server);
  const page = await openEditor(server, path, { timezoneId: "Asia/Tokyo" });
  const day = ukDay(fromNow(3 * DAY_MS));
  await press(page, /^Timed phases/);
  await press(page, "Release plots");
  await press(page, "Save");
  await see(page, "Choose at least one plot.");
  await see(page, "Choose a time in the future, or release now.");

  await page.getByLabel("Release date").fill(day);
  await press(page, "Plot 3", "checkbox");
  await fill(page, { "Plot 3 · The Alder (£)": "420k" });
  await press(page, "Choose all");
  await assertAccessible(page);
  await press(page, "Save");
  await see(page, /^Release 2 plots \w+day 10:00\?$/);
  await see(page.getByRole("dialog"), /1 person at present[^]*1 plot will read/);
  await answer(page, "Schedule");
  await see(page, "From £420,000");
  assert.equal((await releases())[0].releaseAt, fromUkClock({ day, time: "10:00" }));

  await press(page, /^2 plots/);
  await page.getByLabel("Release time (UK)").fill("11:30");
  await fill(page, { "Plot 2 · The Alder (£)": "410000" });
  await press(page, "Save");
  await answer(page, "Schedule");
  await see(page, "From £410,000");
  assert.deepEqual(pricesOf((await releases())[0]), [410_000, 420_000]);

  await press(page, /^2 plots, \w+day 11:30/);
  await press(page, "Cancel this release");
  await answer(page, "Cancel the release");
  await see(page, "No releases yet");
  assert.deepEqual(await releases(), []);
});

test("a plot's form and a price list say that a price goes to the release", async (t) => {
  const { server, development, path, releases } = await setUp(t);
  await server.make.release(development);
  const page = await openEditor(server, `${path}/plots`);
  await press(page, /^Plot 2.*£410,000 at release/);
  await see(page, /^This changes the price in the release of/);
  await fill(page, { "Price at release (£)": "415000" });
  await saveTo(page, "Plots");
  assert.deepEqual(pricesOf((await releases())[0]), [415_000, 410_000]);
  assert.deepEqual(pricesOf((await server.guest.get(path)).body), [450_000, null, null]);

  await page.goto(`/editor${path}/price-list`);
  const buffer = Buffer.from("Plot,Price\n3,425000\n");
  await pickFile(page, /^Choose a/, { name: "prices.csv", mimeType: "text/csv", buffer });
  await see(page, "£410,000 → £425,000");
  await see(page, /^The price goes to its waiting release/);
});

test("an editor is told of a held release and of a plot left out, and releases the rest now", async (t) => {
  const { server, development, path } = await setUp(t);
  const release = await server.make.release(development);
  await server.app.catalogue.write(null, (change) => holdPhase(change, release));
  await server.change.plot(development.plots[2].id, { status: "available" });
  const page = await openEditor(server, path);
  await press(page, /^Timed phases.*on hold.*To be left out.*plot 3/);
  await press(page, /Release held/);
  await press(page, "Release now", "switch");
  await press(page, "Save");
  await answer(page, "Release");
  await heading(page, "Timed phases");
  await see(page, "Left out, as no longer coming soon: plot 3.");
  assert.equal((await server.guest.get(path)).body.fromPriceGbp, 410_000);
});

test("a draft is previewed on the buyers' screens, and stays out of their catalogue", async (t) => {
  const { server, development, path } = await setUp(t, { status: "draft", name: "Secret Acre" });
  const page = await openEditor(server, path);
  await press(page, "See it as buyers do");
  await see(page, "From £450,000");
  await press(page, "Site view", "tab");
  await press(page, /^Plot 1/);
  await see(page, "Living room");
  await assertAccessible(page);
  assert.equal(
    await page.getByRole("button", { name: /favourites|Share|compare|alerts/ }).count(),
    0,
  );
  await press(page, "Arrange a viewing");
  await see(page, "Buyers ask for a viewing here.");

  await server.make.development({ name: "Open Fields" });
  await untilStored(page, "Open Fields");
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  assert.ok(!stored.includes("Secret Acre") && !stored.includes(development.id));
  await press(page, /^Map/, "tab");
  await see(page, "Open Fields");
  await seeNo(page, "Secret Acre");
});
