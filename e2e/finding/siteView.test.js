import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { PHONE, SMALL_PHONE } from "../support/browser.js";
import { eventually } from "../support/lists.js";
import { renderedDuring } from "../support/renders.js";
import { press, see, seeNo } from "../support/see.js";
import {
  centreOf,
  fillsUnder,
  hotspotsOn,
  makeSite,
  restingBox,
  tilesOn,
  turnsReserved,
  zoomedBy,
} from "../support/sitePlan.js";

const houseTypes = [{}, { name: "The Rowan", bedrooms: 4 }];
const PLOTS = [
  { priceGbp: 395_000 },
  { priceGbp: 450_000 },
  { priceGbp: 545_000, houseType: 1 },
  { priceGbp: 420_000, status: "reserved" },
  { priceGbp: 410_000 },
  { priceGbp: 300_000, status: "sold" },
  { priceGbp: null, status: "coming_soon", houseType: 1 },
  { priceGbp: 560_000, houseType: 1 },
  { priceGbp: 430_000 },
];

const openSite = async (t, { plots = PLOTS, before, ...options } = {}) => {
  const server = await startServer(t);
  const site = await makeSite(server, plots, { houseTypes });
  before?.(server);
  const page = await openApp(server, `/developments/${site.id}/site`, options);
  await page.getByTestId("hotspot-1").waitFor({ state: "attached" });
  return { server, site, page };
};

const highlighted = (page) =>
  hotspotsOn(page).evaluateAll((all) =>
    all
      .filter((one) => getComputedStyle(one).opacity > 0.9)
      .map((one) => one.textContent)
      .sort(),
  );

const tap = async (page, locator) => {
  await restingBox(page);
  const { x, y } = await centreOf(locator);
  await page.mouse.click(x, y);
};

const chooseStatus = async (page, status) => {
  await press(page, /^Status/);
  await press(page, status, "checkbox");
  await press(page, /^Status/);
};

const assertInView = async (page, numbers) => {
  await restingBox(page);
  const { width, height } = page.viewportSize();
  for (const number of numbers) {
    const { x, y } = await centreOf(page.getByTestId(`hotspot-${number}`));
    assert.ok(x > 0 && x < width && y > 104 && y < height, `Plot ${number} is at ${x}, ${y}`);
  }
};

test("a tap beside a hotspot shows its card, which leads to Plot and back to its place", async (t) => {
  const { page } = await openSite(t);
  const { x, y } = await centreOf(page.getByTestId("hotspot-5"));
  await page.mouse.click(x + 20, y - 10);
  const card = page.getByTestId("plot-card");
  await see(card, "Plot 5 · The Alder");
  await see(card, "£410,000");
  await assertAccessible(page);

  await card.click();
  await see(page, "Arrange a viewing");
  await press(page, /site plan/i);
  await see(page.getByTestId("plot-card").last(), "Plot 5 · The Alder");
  await restingBox(page);
  const place = await centreOf(page.getByTestId("hotspot-5").last());
  assert.ok(Math.abs(place.x - 195) < 1);

  await page.mouse.click(place.x, place.y - 90);
  await seeNo(page, "Plot 5 · The Alder");
});

test("each status has its own colour and shape, and the legend names them", async (t) => {
  const { page } = await openSite(t);
  const fills = await Promise.all([1, 4, 6, 7].map((number) => fillsUnder(page, number)));
  assert.equal(new Set(fills.flat()).size, 4);
  const outlines = await tilesOn(page)
    .locator("path")
    .evaluateAll((paths) => paths.flatMap((path) => path.getAttribute("d").match(/m[^z]+/g)));
  assert.equal(new Set(outlines).size, 4);
  const legend = await page.getByTestId("legend").innerText();
  assert.deepEqual(legend.split("\n"), ["Available", "Reserved", "Sold", "Coming soon"]);
});

test("filters highlight the matches, dim the rest, count them and carry over to the list", async (t) => {
  const { page } = await openSite(t);
  await press(page, "Beds");
  await press(page, "3 beds", "checkbox");
  await see(page, "6 of 9 plots match");

  await press(page, "Max price");
  await press(page, "£450k", "radio");
  await see(page, "5 of 9 plots match");
  assert.deepEqual(await highlighted(page), ["1", "2", "4", "5", "9"]);
  await assertAccessible(page);

  await press(page, "Status");
  await press(page, "Reserved", "checkbox");
  await press(page, "Show as a list");
  await see(page, "Plot 4 · The Alder");
  await seeNo(page, "Plot 1 · The Alder");
  await assertAccessible(page);

  await press(page, "1 of 9 plots matches. Clear");
  await see(page, "Plot 1 · The Alder");
});

for (const viewport of [PHONE, SMALL_PHONE, { width: 844, height: 390 }]) {
  test(`at ${viewport.width} points the plan opens on every plot, and a filter finds its matches`, async (t) => {
    const { page } = await openSite(t, { viewport });
    await assertInView(page, [1, 2, 3, 4, 5, 6, 7, 8, 9]);

    await zoomedBy(page, () => press(page, "Zoom in"));
    await zoomedBy(page, () => press(page, "Zoom in"));
    await chooseStatus(page, "Reserved");
    await assertInView(page, [4]);
    await chooseStatus(page, "Sold");
    await assertInView(page, [4, 6]);
  });
}

test("a match wins a tap, and a selected plot is dimmed once it stops matching", async (t) => {
  const semis = [
    { hotspotX: 0.1, hotspotY: 0.1 },
    { hotspotX: 0.5, hotspotY: 0.5, status: "sold" },
    { hotspotX: 0.505, hotspotY: 0.5 },
    { hotspotX: 0.9, hotspotY: 0.9 },
  ];
  const { server, site, page } = await openSite(t, { plots: semis });
  await chooseStatus(page, "Available");
  await restingBox(page);
  const { x, y } = await centreOf(page.getByTestId("hotspot-3"));
  await page.mouse.click(x - 8, y);
  const card = page.getByTestId("plot-card");
  await see(card, "Plot 3 · The Alder");

  const plot = site.plots.find(({ plotNumber }) => plotNumber === "3");
  await server.change.plot(plot.id, { status: "reserved" });
  await see(card, "Reserved");
  assert.deepEqual(await highlighted(page), ["1", "4"]);

  await chooseStatus(page, "Sold");
  await card.waitFor({ state: "detached" });
});

test("a block of flats says how many match, and lets the buyer choose among them", async (t) => {
  const flat = (status) => ({ hotspotX: 0.6, hotspotY: 0.6, status });
  const plots = [{}, flat("sold"), flat("available"), flat("reserved"), flat("available")];
  const { page } = await openSite(t, { plots });
  const block = page.getByTestId(/^block-\d/);
  await block.filter({ hasText: "4 flats" }).waitFor();
  await chooseStatus(page, "Available");
  await block.filter({ hasText: "2 flats" }).waitFor();

  await tap(page, block);
  await see(page, "2 of 4 flats match in this block");
  await see(page.getByTestId("plot-card"), "Plot 3 · The Alder");
  assert.deepEqual(await page.getByRole("radio").allInnerTexts(), ["Plot 3", "Plot 5"]);
  await assertAccessible(page);
  await press(page, "Plot 5, Available", "radio");
  await see(page.getByTestId("plot-card"), "Plot 5 · The Alder");
});

test("a live change redraws one tile alone, and is read out", async (t) => {
  const { server, site, page } = await openSite(t, { plots: Array(49).fill({}) });
  await restingBox(page);
  const plot = site.plots.find(({ plotNumber }) => plotNumber === "5");
  const rendered = await renderedDuring(tilesOn(page), async () => {
    await server.change.plot(plot.id, { status: "reserved" });
    await turnsReserved(page, 5);
  });
  assert.ok((await tilesOn(page).count()) > 1);
  assert.equal(rendered.length, 1);
  await page.locator("#announcements", { hasText: "Plot 5 is now Reserved, £450,000" }).waitFor();
});

test("with the stream blocked, the 60 s poll brings a change", async (t) => {
  const { server, site, page } = await openSite(t, {
    before: ({ faults }) => faults.blockStream(),
    prepare: (opening) => opening.clock.install(),
  });
  await restingBox(page);
  await server.change.plot(site.plots.find((plot) => plot.plotNumber === "5").id, {
    status: "reserved",
  });
  await page.clock.fastForward(60_000);
  await turnsReserved(page, 5);
});

test("a plan that fails to load gives way to the list, and Retry brings it back", async (t) => {
  const server = await startServer(t);
  const site = await makeSite(server, [{}, { hotspotX: null, hotspotY: null }]);
  const page = await openApp(server, `/developments/${site.id}/site`, {
    prepare: (opening) => opening.route("**/media/**", (route) => route.abort()),
  });
  await see(page, "Plot 2 · The Alder");

  await page.unrouteAll();
  await press(page, "We couldn’t load the site plan. Retry");
  await page.getByTestId("hotspot-1").waitFor({ state: "attached" });
  await press(page, "1 plot not on the plan. See list");
  await see(page, "Plot 2 · The Alder");
});

test("without its plan, a link to a plot's place opens the list at that plot", async (t) => {
  const server = await startServer(t);
  const site = await makeSite(server, Array(60).fill({}));
  const plot = site.plots.find(({ plotNumber }) => plotNumber === "40");
  const page = await openApp(server, `/plots/${plot.id}`, {
    prepare: (opening) => opening.route("**/media/**", (route) => route.abort()),
  });
  await press(page, "Show on the site plan");

  const row = page.getByTestId("plot-row").filter({ hasText: "Plot 40 " });
  await eventually(async () => {
    const { y } = await centreOf(row);
    assert.ok(y > 200 && y < 400, `Plot 40 stands at ${y}`);
  });
});

test("a plot offers its place on the plan only when there is a plan", async (t) => {
  const server = await startServer(t);
  const site = await makeSite(server, [{}], { sitePlanImageUrl: null });
  const page = await openApp(server, `/plots/${site.plots[0].id}`);
  await see(page, `More about ${site.name}`);
  await seeNo(page, "Show on the site plan");
});
