import assert from "node:assert/strict";
import { test } from "node:test";
import { viewingDays } from "../../domain/viewings.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { eventually, rowsOf } from "../support/lists.js";
import { loseSignal } from "../support/network.js";
import { openTab, press, see, seeNo } from "../support/see.js";
import { drawPicture, makeSite } from "../support/sitePlan.js";

/** Two sites near Winchester with homes that suit, and others too small, too dear or too far. */
const makeRegion = async (server) => {
  const imageUrl = await drawPicture(server, { width: 900, height: 800 });
  const rooms = [{ name: "Living room", lengthM: 4.2, widthM: 3.65 }];
  const floorPlans = [{ floorLabel: "Ground floor", imageUrl, rooms }];
  const houseTypes = [{ floorPlans }, { name: "The Hazel", bedrooms: 2 }];
  const terrace = Array.from({ length: 14 }, (_, index) => ({ priceGbp: 430_000 + index * 1000 }));
  const others = [{ houseType: 1, priceGbp: 350_000 }, { priceGbp: 520_000 }];
  await makeSite(server, [...terrace, ...others], { houseTypes });
  const cressbed = await makeSite(server, [{ plotNumber: "21", priceGbp: 470_000 }], {
    name: "Cressbed Lane",
    town: "Alresford",
    lng: -1.16,
    houseTypes,
  });
  await server.make.development({ name: "Saltern View", town: "Chichester", lng: -0.78 });
  return cressbed.plots[0];
};

const findAndSave = async (page) => {
  await openTab(page, "Search");
  await press(page, "Filters");
  await page.getByRole("textbox", { name: "Maximum price" }).fill("475000");
  for (const choice of ["3 beds", "Winchester", "Alresford"]) await press(page, choice, "checkbox");
  await press(page, "Show 15 plots");
  await press(page, "Save plot 1 to favourites");

  const list = page.getByTestId("search-results");
  const lastRow = page.getByRole("button", { name: /^Plot 21 · / });
  await eventually(async () => {
    await list.hover();
    await page.mouse.wheel(0, 2000);
    assert.ok(await lastRow.isVisible());
  });
  await press(page, "Save plot 14 to favourites");
  await lastRow.scrollIntoViewIfNeeded();
  const { y } = await lastRow.boundingBox();
  await lastRow.click();
  await page.getByRole("heading", { name: "Plot 21 · The Alder" }).waitFor();
  await press(page, "Save plot 21 to favourites");
  await press(page, "Back");
  assert.ok(Math.abs((await lastRow.boundingBox()).y - y) < 2, "the list kept its place");
};

const compareFavourites = async (page) => {
  await openTab(page, "Favourites");
  for (const number of [21, 14, 1]) await press(page, `Add plot ${number} to compare`);
  await press(page, "Compare 3 plots");
  for (const fact of ["Plot 21, Price: £470,000", "Plot 1, Price: £430,000"]) {
    await page.getByRole("group", { name: fact }).waitFor();
  }
  await assertAccessible(page);
};

/** Resolves once a restart can lose neither this plot's floor plan nor the comparison. */
const untilKept = async (page, plot) => {
  const keptPictures = async () => (await (await caches.open("kept-pictures")).keys()).length;
  await eventually(async () => assert.ok((await page.evaluate(keptPictures)) > 0));
  await page.waitForFunction(
    ({ developmentId }) =>
      Object.entries(localStorage).some(
        ([key, row]) => key.includes(developmentId) && row.includes("Living room"),
      ) && JSON.parse(JSON.parse(localStorage["state:compare"]).plotIds).length === 3,
    plot,
  );
};

const askForViewing = async (page) => {
  await press(page, "Arrange a viewing of plot 21");
  await see(page, "About Plot 21 · The Alder");
  await page.getByRole("textbox", { name: "Your name" }).fill("Ada Buyer");
  await page.getByRole("textbox", { name: "Phone number" }).fill("07700 900123");
  await page.getByLabel("Preferred date").fill(viewingDays(Date.now()).last);
  await press(page, "Send");
};

test("a buyer shortlists three plots, carries on without a signal, and hears of a reduction", async (t) => {
  const server = await startServer(t);
  const favoured = await makeRegion(server);
  const page = await openApp(server);
  await findAndSave(page);
  await compareFavourites(page);

  await untilKept(page, favoured);
  const regainSignal = await loseSignal(server, page);
  await page.goto("/");
  await see(page, /^Offline – prices and availability as of /);

  await press(page, "Compare 3 plots");
  await press(page, "Plot 21, Ground floor plan");
  await page.getByTestId("zoomed-picture").waitFor();
  await press(page, "Back");
  await askForViewing(page);
  await see(page, "Waiting to send");

  await server.change.plot(favoured.id, { priceGbp: 455_000 });
  await regainSignal();
  await see(page, "Request sent");
  await seeNo(page, /^Offline/);
  const editor = await server.make.editor({ developmentIds: [favoured.developmentId] });
  const { body: inbox } = await editor.get("/editor/viewing-requests");
  assert.deepEqual(
    inbox.map(({ name, plotNumber }) => [name, plotNumber]),
    [["Ada Buyer", "21"]],
  );

  await press(page, "Back");
  await press(page, "Back");
  await press(page, "Favourites, 1 changed", "tab");
  await see(page, "Reduced by £15,000");
  assert.match((await rowsOf(page, "favourite"))[0], /Plot 21[^]*£455,000/);
  await assertAccessible(page);
});
