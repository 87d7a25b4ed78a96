import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { answer, field, fill, heading, openEditor, saveTo } from "../support/editor.js";
import { openTab, press, see, seeNo } from "../support/see.js";

const PRICE = "Price (£)";

/** Opens the form of a development's only plot from the Plots list. */
const openPlot = async (t, fields = {}) => {
  const server = await startServer(t);
  const development = await server.make.development({ plots: [fields] });
  const colleague = await server.make.editor();
  const stored = async () => (await colleague.get(`/editor/developments/${development.id}`)).body;
  const page = await openEditor(server, `/developments/${development.id}/plots`);
  await press(page, /^Plot 1/);
  await heading(page, "Plot 1");
  const storedPlot = async () => (await stored()).plots[0];
  return { server, development, plot: development.plots[0], page, stored, storedPlot };
};

const offeredStatuses = (page) =>
  page.getByRole("radiogroup", { name: "Status" }).getByRole("radio").allInnerTexts();

test("acceptance check 2: an editor reserves a plot in three taps, and a buyer viewing it sees Reserved", async (t) => {
  const { server, plot, page } = await openPlot(t);
  const buyer = await openApp(server, `/plots/${plot.id}`);
  await see(buyer, "£450,000");
  assert.deepEqual(await offeredStatuses(page), ["Available", "Reserved"]);

  await press(page, "Reserved", "radio");
  await saveTo(page, "Plots");

  await see(buyer, "Reserved");
  await see(page, "Reserved");
  await assertAccessible(page);
  await press(page, /^Plot 1/);
  await press(page, "Price and status history");
  await see(page, "editor@example.com");
  await see(page, "Available · £450,000");
});

test("acceptance check 6: an editor changes a favourite's price, and Favourites shows a badge and the new price", async (t) => {
  const { server, plot, page } = await openPlot(t, { priceGbp: 400_000 });
  const buyer = await openApp(server, `/plots/${plot.id}`);
  await buyer.getByLabel(/^Save .*(plot|favourites)/i).click();
  await press(buyer, "Back");
  await openTab(buyer, "Favourites");
  await see(buyer, "£400,000");

  await fill(page, { [PRICE]: "390k" });
  await page.keyboard.press("Enter");

  await see(buyer, "£390,000");
  await see(buyer, "Reduced by £10,000");
});

test("acceptance check 11: selling the last plot asks first, then the development is sold out", async (t) => {
  const { server, development, page, stored, storedPlot } = await openPlot(t, {
    status: "reserved",
  });
  await press(page, "Sold", "radio");
  await press(page, "Save");
  await answer(page, "Cancel");
  assert.equal((await storedPlot()).status, "reserved");

  await press(page, "Save");
  await answer(page, "Mark as sold");
  await heading(page, "Plots");

  assert.equal((await stored()).status, "sold_out");
  await see(await openApp(server, `/developments/${development.id}`), "Register interest");
  await press(page, /^Plot 1/);
  await heading(page, "Plot 1");
  assert.deepEqual(await offeredStatuses(page), ["Sold"]);
  await openTab(page, "Editor");
  await see(page, "Sold out");
});

test("a price change of over 20% asks first", async (t) => {
  const { page, storedPlot } = await openPlot(t);
  await fill(page, { [PRICE]: "45000" });
  await press(page, "Save");
  await see(page, "Plot 1 drops 90%, from £450,000 to £45,000.");
  await answer(page, "Cancel");
  assert.equal((await storedPlot()).priceGbp, 450_000);

  await press(page, "Save");
  await answer(page, "Change the price");
  await see(page, "£45,000");
});

test("when a colleague saved first, both values show and nothing is overwritten unasked", async (t) => {
  const { server, plot, page, storedPlot } = await openPlot(t);
  const priceAndStatus = async () => {
    const { priceGbp, status } = await storedPlot();
    return [priceGbp, status];
  };
  await fill(page, { [PRICE]: "430000" });
  await server.change.plot(plot.id, { priceGbp: 445_000, status: "reserved" });
  await press(page, "Save");

  for (const value of ["£445,000", "£430,000", "Reserved", "Not changed"]) await see(page, value);
  assert.deepEqual(await priceAndStatus(), [445_000, "reserved"]);
  await assertAccessible(page);

  await press(page, "Save my changes");
  await answer(page, "Change the price");
  await heading(page, "Plots");
  assert.deepEqual(await priceAndStatus(), [430_000, "reserved"]);

  await press(page, /^Plot 1/);
  await fill(page, { [PRICE]: "420000" });
  await server.change.plot(plot.id, { priceGbp: 425_000 });
  await press(page, "Save");
  await answer(page, "Change the price");
  await press(page, "Keep theirs");
  assert.equal(await field(page, PRICE).inputValue(), "425,000");
  await press(page, "Back");
  await heading(page, "Plots");
  assert.deepEqual(await priceAndStatus(), [425_000, "reserved"]);
});

test("a save that is invalid, refused, offline or failed keeps the form as typed", async (t) => {
  const { server, development, page, storedPlot } = await openPlot(t);
  await server.make.plot(development, { plotNumber: "2" });
  const savingShows = async (words) => {
    await press(page, "Save");
    await see(page, words);
    assert.equal(await field(page, "Completion note").inputValue(), "Ready in May");
  };

  await fill(page, { [PRICE]: "lots", "Plot number": "2", "Completion note": "Ready in May" });
  await savingShows(/^Price must be a whole number/);
  await assertAccessible(page);
  await fill(page, { [PRICE]: "450000" });
  await savingShows("This development already has a plot with that number.");
  await fill(page, { "Plot number": "1A" });

  await page.context().setOffline(true);
  await savingShows(/^Not saved\. We can’t reach the server/);
  await page.context().setOffline(false);
  server.faults.add({ method: "PATCH", status: 500, times: 1 });
  await savingShows(/^Not saved\. Something went wrong/);

  await saveTo(page, "Plots");
  assert.equal((await storedPlot()).completionNote, "Ready in May");
});

test("leaving an edited form asks first, by Back, the tab, the browser's Back or a reload", async (t) => {
  const { page, storedPlot } = await openPlot(t);
  await fill(page, { [PRICE]: "440000" });

  const ways = [() => press(page, "Back"), () => openTab(page, "Editor"), () => page.goBack()];
  for (const leave of ways) {
    await leave();
    await answer(page, "Keep editing");
    assert.equal(await field(page, PRICE).inputValue(), "440000");
  }
  const warning = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await warning).dismiss();

  await press(page, "Back");
  await answer(page, "Discard");
  await heading(page, "Plots");
  assert.equal((await storedPlot()).priceGbp, 450_000);
});

test("a plot is deleted once that is confirmed", async (t) => {
  const { page, stored } = await openPlot(t);
  await press(page, "Delete this plot");
  await answer(page, "Delete");
  await see(page, "No plots yet");
  await seeNo(page, /^Plot 1/);
  assert.deepEqual((await stored()).plots, []);
});
