import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { DESKTOP, PHONE, SMALL_PHONE } from "../support/browser.js";
import { eventually } from "../support/lists.js";
import { openTab, press, see, text } from "../support/see.js";

const LONG_WINDED = {
  name: "The Old Maltings at St Bartholomew’s Watermeadows, Phase Two",
  town: "Sutton Scotney and Wonston",
  salesSuite: { email: "theoldmaltingsatstbartholomews@newhomes.example" },
  houseTypes: [{ name: "The Marlborough Grand with Orangery and Double Garage" }],
  plots: [{ plotNumber: "112A", priceGbp: 1_250_000 }],
};

/** Words that run off the side of the window, other than in a row that scrolls sideways. */
const wordsCutOff = (page) =>
  text(page, /\w/).evaluateAll((elements) => {
    const scrolls = (box) =>
      Boolean(box) && (getComputedStyle(box).overflowX === "auto" || scrolls(box.parentElement));
    return elements
      .filter((words) => words.getBoundingClientRect().right > innerWidth && !scrolls(words))
      .map((words) => words.innerText);
  });

for (const [viewport, textSize] of [
  [SMALL_PHONE, "100%"],
  [PHONE, "200%"],
]) {
  test(`long names and no pictures fit ${viewport.width} points with text at ${textSize}`, async (t) => {
    const server = await startServer(t);
    const { plots } = await server.make.development(LONG_WINDED);
    const page = await openApp(server, `/plots/${plots[0].id}`, { viewport });
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
    const check = async (words) => {
      await see(page, words);
      assert.deepEqual(await wordsCutOff(page), [], page.url());
      await assertAccessible(page);
    };

    await press(page, /^Save plot/);
    await press(page, "Add to compare");
    await check("Living room");
    await press(page, "Arrange a viewing");
    await check(LONG_WINDED.salesSuite.email);
    for (const [tab, words] of [
      ["Nearby", "Within 2 km"],
      ["Tours", "No tours yet"],
      ["Overview", "From £1,250,000"],
      ["Site view", "£1,250,000"],
    ]) {
      await openTab(page, tab);
      await check(words);
      await see(page, "Compare 1 plot");
    }
    await press(page, "Compare 1 plot");
    await check("Largest room");
    for (let screen = 0; screen < 3; screen++) await press(page, "Back");
    for (const tab of ["Search", "Favourites"]) {
      await openTab(page, tab);
      await check("£1,250,000");
    }
  });
}

test("in a wide window the wheel scrolls the page from its margins too", async (t) => {
  const server = await startServer(t);
  await server.make.development({ plots: Array(20).fill({}) });
  const page = await openApp(server, "/search", { viewport: DESKTOP });
  await see(page, "Plot 1 · The Alder");
  const top = async () => (await text(page, "Plot 3 · The Alder").boundingBox()).y;
  const before = await top();
  await page.mouse.move(50, 400);
  await page.mouse.wheel(0, 100);
  await eventually(async () => assert.equal(await top(), before - 100));
});
