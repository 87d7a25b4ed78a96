import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { eventually } from "../support/lists.js";
import { renderedDuring } from "../support/renders.js";
import { press, see, seeNo } from "../support/see.js";
import { centreOf, hotspotsOn, makeSite, restingBox, turnsReserved } from "../support/sitePlan.js";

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

const openSite = async (t, { plots = PLOTS, prepare, before } = {}) => {
  const server = await startServer(t);
  const site = await makeSite(server, plots, { houseTypes });
  before?.(server);
  const page = await openApp(server, `/developments/${site.id}/site`, { prepare });
  await page.getByTestId("hotspot-1").waitFor({ state: "attached" });
  return { server, site, page };
};

const highlighted = (page) =>
  hotspotsOn(page).evaluateAll((all) =>
    all.filter((one) => getComputedStyle(one).opacity > 0.9).map((one) => one.textContent),
  );

const shapeOf = (page, number) => page.getByTestId(`hotspot-${number}`).locator("path");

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
  for (const attribute of ["fill", "d"]) {
    const values = [1, 4, 6, 7].map((number) => shapeOf(page, number).getAttribute(attribute));
    assert.equal(new Set(await Promise.all(values)).size, 4);
  }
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

for (const plotCount of [9, 200]) {
  test(`among ${plotCount} plots, a live change redraws one hotspot alone, and is read out`, async (t) => {
    const { server, site, page } = await openSite(t, { plots: Array(plotCount).fill({}) });
    await restingBox(page);
    const plot = site.plots.find(({ plotNumber }) => plotNumber === "5");
    const rendered = await renderedDuring(hotspotsOn(page), async () => {
      await server.change.plot(plot.id, { status: "reserved" });
      await turnsReserved(page, 5);
    });
    assert.deepEqual(rendered, ["hotspot-5"]);
    await page.locator("#announcements", { hasText: "Plot 5 is now Reserved, £450,000" }).waitFor();
  });
}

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
