import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { openApp } from "../support/app.js";
import { DESKTOP, PHONE } from "../support/browser.js";
import { eventually } from "../support/lists.js";
import { see, seeNo } from "../support/see.js";
import { makeSite } from "../support/sitePlan.js";

const MOST_STOPS = 15;

const focused = (page) =>
  page.evaluate(() => {
    const element = document.activeElement;
    const withoutIcons = element.innerText.replace(/\p{Private_Use}/gu, "").trim();
    return {
      name: element.tabIndex < 0 ? "" : (element.ariaLabel ?? withoutIcons),
      hasRing: getComputedStyle(element).outlineStyle !== "none",
    };
  });

const assertFocusOn = (page, name) =>
  eventually(async () => assert.match((await focused(page)).name, name));

/** Fails if the control is out of easy reach, or shows no ring. */
const tabTo = async (page, wanted) => {
  const passed = [];
  while (passed.length < MOST_STOPS) {
    await page.keyboard.press("Tab");
    const { name, hasRing } = await focused(page);
    if (wanted.test(name)) return assert.ok(hasRing, `${name} shows no focus`);
    passed.push(name);
  }
  assert.fail(`Never reached ${wanted}, past ${passed.join(" | ")}`);
};

const choose = async (page, name, key = "Enter") => {
  await tabTo(page, name);
  await page.keyboard.press(key);
};

const start = async (t, path, viewport) => {
  const server = await startServer(t);
  await makeSite(server, [{}, { priceGbp: 460_000, status: "reserved" }]);
  return openApp(server, path, { viewport });
};

for (const viewport of [PHONE, DESKTOP]) {
  test(`from the map to a floor plan and back by keyboard, ${viewport.width} wide`, async (t) => {
    const page = await start(t, "/", viewport);
    await see(page, "From £450,000");
    await choose(page, /^(New\s+)?Larkfield Rise\n/);

    await see(page, "2 plots");
    await page.keyboard.press("Tab");
    await assertFocusOn(page, /^Back$/);
    await choose(page, /^Site view$/, "Space");
    await see(page, "Max price");
    await assertFocusOn(page, /^Site view$/);

    await choose(page, /^Status$/);
    await choose(page, /^Available$/, "Space");
    await see(page, "1 of 2 plots matches");
    await page.keyboard.press("Escape");
    await page.getByRole("checkbox", { name: "Available" }).waitFor({ state: "detached" });
    await assertFocusOn(page, /^Status: Available$/);
    await choose(page, /^Show as a list$/);
    await see(page, "Plot 1 · The Alder");
    await choose(page, /^Plot 1 · /);

    await see(page, "13′9″ × 12′0″");
    await choose(page, /^First floor$/, "Space");
    await see(page, "Bedroom 1");
    await choose(page, /^First floor plan/);
    await page.waitForURL(/floor-plan/);
    await page.keyboard.press("Escape");
    await assertFocusOn(page, /^First floor plan/);
    await page.waitForURL(/plots\/[^/]+$/);

    await page.goBack();
    await assertFocusOn(page, /^Plot 1 · /);
    await see(page, "1 of 2 plots matches");
    await page.goForward();
    await see(page, "13′9″ × 12′0″");
    await page.keyboard.press("Tab");
    await assertFocusOn(page, /^Back$/);
  });
}

test("Escape closes Search's filters, keeps the choices and hands the focus back", async (t) => {
  const page = await start(t, "/search", DESKTOP);
  await see(page, "Plot 1 · The Alder");
  await choose(page, /^Filters$/);
  await see(page, "Show 2 plots");
  await choose(page, /^Reserved$/, "Space");
  await page.keyboard.press("Escape");
  await seeNo(page, "Plot 1 · The Alder");
  await assertFocusOn(page, /^Filters$/);
});

test("Tab goes down a long list in order, though its rows are recycled", async (t) => {
  const server = await startServer(t);
  const plots = Array.from({ length: 30 }, (_, index) => ({ priceGbp: 400_000 + index * 1000 }));
  await server.make.development({ plots });
  const page = await openApp(server, "/search");
  await see(page, "Plot 1 · The Alder");
  await tabTo(page, /^Filters$/);
  for (let number = 1; number <= plots.length; number++) {
    await page.getByRole("button", { name: `Save plot ${number} to` }).waitFor();
    for (const name of [`^Plot ${number} · `, `^Save plot ${number} to`]) {
      await page.keyboard.press("Tab");
      assert.match((await focused(page)).name, new RegExp(name));
    }
  }
});
