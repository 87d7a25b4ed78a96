import assert from "node:assert/strict";
import { test } from "node:test";
import { viewingRequest } from "../../server/test/builders/viewings.js";
import { startServer } from "../../server/test/server.js";
import { openApp } from "../support/app.js";
import { openEditor } from "../support/editor.js";
import { centreOf, openTab, press, see, seeNo, text } from "../support/see.js";

/** Taps a control, and the same spot again as soon as `untilMoved` says that it has gone. */
const doubleTap = async (control, untilMoved) => {
  const page = control.page();
  const { x, y } = await centreOf(control);
  const tap = () => page.touchscreen.tap(x, y);
  // The page's clock stands still, so that a busy machine cannot spread the taps out.
  await page.evaluate(() => {
    const now = performance.now() + 1000;
    performance.now = () => now;
  });
  await tap();
  await untilMoved();
  await tap();
  await page.evaluate(() => delete performance.now);
};

const button = (page, name) => page.getByRole("button", { name, exact: true });

test("what moves under a finger does not take a buyer's second tap", async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development({ plots: [{}, {}, {}] });
  const page = await openApp(server, "/search", { hasTouch: true });
  for (const number of [3, 2, 1]) await press(page, `Save plot ${number} to favourites`);

  await doubleTap(button(page, "Filters"), () => button(page, "Reset").click({ trial: true }));
  await press(page, "3 beds", "checkbox");
  await button(page, "Close filters").click({ position: { x: 20, y: 20 } });
  await seeNo(page, "Reset");

  await openTab(page, "Favourites");
  for (const number of [1, 2, 3]) await press(page, `Add plot ${number} to compare`);
  await doubleTap(button(page, "Remove plot 1 from favourites"), () => see(page, "2 saved plots"));
  await press(page, "Undo");
  await see(page, "3 saved plots");

  await press(page, "Compare 3 plots");
  await doubleTap(button(page, "Remove plot 1"), () => seeNo(page, "Plot 1"));
  assert.deepEqual(await text(page, /^Plot \d$/).allInnerTexts(), ["Plot 2", "Plot 3"]);

  await page.goto(`/plots/${plots[0].id}`);
  await doubleTap(button(page, "Arrange a viewing"), () => see(page, "Larkfield Rise sales suite"));
  await page.getByLabel("Your name").fill("Ada");
  assert.match(page.url(), /contact/);
});

test("a double tap in the inbox marks one request", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development();
  for (const name of ["Ada Okafor", "Ben Hale"]) {
    await server.guest.post("/viewing-requests", viewingRequest(development, { name }));
  }
  const page = await openEditor(server, "/inbox", { hasTouch: true });
  await press(page, "New (2)", "radio");
  const closed = page.getByTestId("request-card").getByRole("radio", { name: "Closed" });
  await doubleTap(closed.first(), () => seeNo(page, "Ben Hale"));
  await page.reload();
  await see(page, "New (1)");
});
