import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { SMALL_PHONE } from "../support/browser.js";
import { eventually, rowsOf } from "../support/lists.js";
import { loseSignal, untilStored } from "../support/network.js";
import { renderedDuring } from "../support/renders.js";
import { openTab, press, see, seeNo } from "../support/see.js";

const seePlots = (page, ...numbers) =>
  eventually(async () => {
    const rows = await rowsOf(page, "plot-row");
    assert.deepEqual(
      rows.map((row) => Number(/Plot (\d+)/.exec(row)[1])),
      numbers,
    );
  });

const openSearch = async (t, options) => {
  const server = await startServer(t);
  const larkfield = await server.make.development({
    houseTypes: [{}, { name: "The Rowan", bedrooms: 4 }],
    plots: [
      { status: "sold", priceGbp: 200_000 },
      { status: "reserved", priceGbp: 300_000 },
      { priceGbp: 575_000, houseType: 1 },
      { priceGbp: 450_000 },
    ],
  });
  await server.make.development({
    name: "Withy Meadows",
    town: "Romsey",
    plots: [{ plotNumber: "7", priceGbp: 385_000 }],
  });
  const page = await openApp(server, "/search", options);
  await seePlots(page, 7, 4, 3, 2, 1);
  return { server, page, larkfield };
};

test("choices come from the data, count as they are made, and survive a restart", async (t) => {
  const { page } = await openSearch(t);
  await assertAccessible(page);

  await press(page, "Filters");
  assert.deepEqual(await page.getByRole("checkbox").allInnerTexts(), [
    ...["3 beds", "4 beds"],
    ...["Romsey", "Winchester"],
    ...["Available", "Reserved", "Sold"],
  ]);
  await press(page, "3 beds", "checkbox");
  await see(page, "Show 4 plots");
  await assertAccessible(page);
  await press(page, "Available", "checkbox");
  await press(page, "Show 2 plots");
  await seePlots(page, 7, 4);

  await untilStored(page, ":[3]");
  await page.reload();
  await seePlots(page, 7, 4);
  await press(page, "Remove 3 beds");
  await seePlots(page, 7, 4, 3);

  await page
    .getByRole("button", { name: /Plot 4/ })
    .first()
    .click();
  await page.waitForURL(/plots/);
});

test("a price can be typed in any usual way, and a bad range is explained", async (t) => {
  const { page } = await openSearch(t);
  await press(page, "Filters");
  const [minimum, maximum] = ["Minimum price", "Maximum price"].map((name) =>
    page.getByRole("textbox", { name }),
  );

  for (const typed of ["450000", "£450,000", "450k"]) {
    await press(page, "Reset");
    await see(page, "Show 5 plots");
    await maximum.pressSequentially(typed);
    await see(page, "Show 3 plots");
  }
  await minimum.fill("500k");
  await see(page, "The minimum, £500,000, is above the maximum, £450,000");
  await minimum.fill("lots");
  await see(page, "Type a price such as 450000, £450,000 or 450k");
  await minimum.fill("350k");
  await page.keyboard.press("Escape");

  await seePlots(page, 7, 4);
  await see(page, "From £350,000");
  await see(page, "Up to £450,000");

  // Closing on an error keeps the range from before, not the £60,000 that was typed on the way.
  await press(page, "Filters");
  await minimum.clear();
  await minimum.pressSequentially("600000");
  await see(page, "The minimum, £600,000, is above the maximum, £450,000");
  await page.keyboard.press("Escape");
  await seeNo(page, "Reset");
  await see(page, "From £350,000");
  await see(page, "Up to £450,000");
});

test("no matches offers to clear the filters, also on a small phone", async (t) => {
  const { page } = await openSearch(t, { viewport: SMALL_PHONE });
  await press(page, "Filters");
  await press(page, "Sold", "checkbox");
  await press(page, "Romsey", "checkbox");
  await see(page, "Show 0 plots");
  await page.getByRole("button", { name: "Close filters" }).click({ position: { x: 20, y: 20 } });

  await see(page, "No plots match");
  await press(page, "Clear filters");
  await see(page, /^5 plots/);
  await seeNo(page, "Romsey");
});

test("it stays current without downloading everything again, and works offline", async (t) => {
  const { server, page, larkfield } = await openSearch(t);
  await server.change.plot(larkfield.plots[3].id, { priceGbp: 380_000 });
  await seePlots(page, 4, 7, 3, 2, 1);

  await untilStored(page, "380000");
  await page.goto("about:blank");
  server.faults.requests.length = 0;
  await server.change.plot(larkfield.plots[1].id, { status: "available" });
  await page.goto("/search");
  await seePlots(page, 2, 4, 7, 3, 1);
  const syncs = server.faults.requests.filter(({ url }) => url.startsWith("/api/plots"));
  assert.ok(syncs.length > 0 && syncs.every(({ url }) => url.includes("since=")));

  await loseSignal(server, page);
  await page.goto("/");
  await openTab(page, "Search");
  await see(page, /^Offline – prices and availability as of/);
  await press(page, "Filters");
  await press(page, "Romsey", "checkbox");
  await press(page, "Show 1 plot");
  await seePlots(page, 7);
});

test("a long list holds only the rows in view, and one change redraws one of them", async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development({ plots: Array(300).fill({}) });
  const page = await openApp(server, "/search");
  const rows = page.getByTestId("plot-row");
  await see(page, /^Plot 7 /);

  const rendered = await renderedDuring(rows.filter({ hasText: /Plot [1-5] / }), async () => {
    await server.change.plot(plots[0].id, { priceGbp: 449_000 });
    await see(page, "£449,000");
  });
  assert.equal(rendered.length, 1);

  await rows.first().hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 8000);
    assert.match((await rowsOf(page, "plot-row")).at(-1), /Plot 300 /);
  });
  assert.ok((await rows.count()) < 20);

  await press(page, "Filters");
  await page.getByRole("textbox", { name: "Maximum price" }).fill("449k");
  await press(page, "Show 1 plot");
  await seePlots(page, 1);
});
