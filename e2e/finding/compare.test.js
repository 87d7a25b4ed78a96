import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { TABLET } from "../support/browser.js";
import { eventually } from "../support/lists.js";
import { untilStored } from "../support/network.js";
import { press, see, seeNo, text } from "../support/see.js";
import { drawPicture } from "../support/sitePlan.js";

const BUNGALOW = {
  name: "The Hazel with a garden room",
  bedrooms: 2,
  areaM2: 70,
  floorPlans: [{ floorLabel: "Ground floor", rooms: [{ name: "Lounge", lengthM: 5, widthM: 4 }] }],
};

/** Adds three of four plots, each after a fresh start of the app. */
const compareThree = async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development({
    houseTypes: [{}, BUNGALOW],
    plots: [{}, { houseType: 1, priceGbp: 340_000 }, { status: "reserved" }, {}],
  });
  plots.sort((a, b) => a.plotNumber - b.plotNumber);
  const page = await openApp(server);
  for (const plot of plots.slice(0, 3)) {
    await page.goto(`/plots/${plot.id}`);
    await press(page, "Add to compare");
    await page.waitForFunction((id) => localStorage["state:compare"].includes(id), plot.id);
  }
  return { server, plots, page };
};

const rightEdgeOf = async (page, name) => {
  const { x, width } = await page.getByRole("group", { name }).boundingBox();
  return x + width;
};

test("acceptance check 4: a fourth plot gets a toast, and compare still holds three", async (t) => {
  const { plots, page } = await compareThree(t);
  await page.goto(`/plots/${plots[3].id}`);
  await press(page, "Add to compare");
  await see(page.getByTestId("toast"), /You can compare up to 3 plots/);

  await page.goto("/");
  await press(page, "Compare 3 plots");
  await see(page, "Plot 3");
  assert.deepEqual(await text(page, /^Plot \d$/).allInnerTexts(), ["Plot 1", "Plot 2", "Plot 3"]);
});

test("a phone shows two columns and a tablet three, with their rows level", async (t) => {
  const { page } = await compareThree(t);
  await page.goto("/compare");
  await see(page, "Lounge");
  assert.ok((await rightEdgeOf(page, "Plot 2, Price: £340,000")) <= 390);
  assert.ok((await rightEdgeOf(page, "Plot 3, Status: Reserved")) > 390);
  const tops = await text(page, "Largest room").evaluateAll((all) =>
    all.map((one) => one.getBoundingClientRect().top),
  );
  assert.deepEqual(tops, Array(3).fill(tops[0]));
  await assertAccessible(page);

  await page.setViewportSize(TABLET);
  await seeNo(page, "Swipe across for the third plot");
  assert.ok((await rightEdgeOf(page, "Plot 3, Status: Reserved")) <= TABLET.width);
});

test("floors are paired by name, and the larger home is drawn larger", async (t) => {
  const server = await startServer(t);
  const home = async (name, areaM2, size, labels) => {
    const imageUrl = await drawPicture(server, size);
    return { name, areaM2, floorPlans: labels.map((floorLabel) => ({ floorLabel, imageUrl })) };
  };
  const { plots } = await server.make.development({
    houseTypes: [
      await home("The Hazel", 76, { width: 900, height: 900 }, ["Ground floor", "First floor"]),
      await home("The Loft", 128, { width: 1200, height: 800 }, ["1st floor", "Second floor"]),
    ],
    plots: [{}, { houseType: 1 }],
  });
  const page = await openApp(server);
  for (const plot of plots) {
    await page.goto(`/plots/${plot.id}`);
    await press(page, "Add to compare");
    await untilStored(page, `\\"plotNumber\\":\\"${plot.plotNumber}`);
  }
  await press(page, "Compare 2 plots");
  await see(page, "This home has only: 1st floor and Second floor");

  await press(page, "First floor", "radio");
  const widthOf = async (name) =>
    (await page.getByRole("button", { name }).locator("img").boundingBox()).width;
  await eventually(async () => {
    const small = (await widthOf("Plot 1, First floor plan")) ** 2;
    const large = (await widthOf("Plot 2, 1st floor plan")) ** 2 / 1.5;
    assert.equal((small / large).toFixed(2), (76 / 128).toFixed(2));
  });
});
