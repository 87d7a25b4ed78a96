import assert from "node:assert/strict";
import { test } from "node:test";
import { fromUkClock } from "../../domain/formats/ukTime.js";
import { saveAccount } from "../../server/accounts/users.js";
import { startServer } from "../../server/test/server.js";
import { dayFromToday } from "../../server/test/builders/viewings.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { DESKTOP } from "../support/browser.js";
import { answer, field, fill, heading, openEditor, saveTo, upload } from "../support/editor.js";
import { openTab, press, see, seeNo } from "../support/see.js";
import { signIn } from "../support/signIn.js";
import { restingBox } from "../support/sitePlan.js";

const NAME = "Cowslip Green";
const BUYER = { email: "buyer@example.com", password: "a long enough password" };

const startDraft = async (page) => {
  await see(page, "No developments yet");
  await assertAccessible(page);
  await press(page, "Add a development");
  await fill(page, { Name: NAME, Town: "Romsey", County: "Hampshire", Summary: "By the Test." });

  await press(page, "Choose on the map");
  await page.getByRole("dialog").locator(".leaflet-container").click();
  await page.getByLabel("The development", { exact: true }).waitFor();
  await assertAccessible(page);
  await press(page, "Done");
  assert.match(await field(page, "Latitude").inputValue(), /^5[01]\.\d{5}$/);

  await upload(page, "Hero picture or video");
  await upload(page, "Site plan");
  await press(page, "Listing facts");
  await press(page, "Freehold", "radio");
  await assertAccessible(page);
  await saveTo(page, NAME);
};

const addSalesSuite = async (page) => {
  await press(page, "No sales suite");
  await fill(page, {
    Phone: "01794 496000",
    "E-mail": "cowslip@example.com",
    "Opening hours": "Daily, 10:00 to 17:00",
    Address: "1 Cowslip Lane, Romsey",
  });
  await assertAccessible(page);
  await saveTo(page, NAME);
};

const addHouseType = async (page) => {
  await press(page, /^House types/);
  await press(page, "Add a house type");
  await fill(page, { Name: "The Teal", Bedrooms: "3", Bathrooms: "2", "Floor area (m²)": "97.5" });
  await press(page, "Add a floor");
  await upload(page, "Floor plan");
  await press(page, "Add a room");
  await fill(page, { "Room name": "Living room", "Length (m)": "4.20", "Width (m)": "3,65" });
  await assertAccessible(page);
  await saveTo(page, "House types");
  await see(page, "3 bed · 97.5 m² · 1 floor");
  await press(page, "Back");
};

const addPlot = async (page) => {
  await press(page, "No plots");
  await press(page, "Add a plot");
  await fill(page, { "Plot number": "7", "Price (£)": "£450,000" });
  await press(page, "Available", "radio");

  await press(page, "Place on the plan");
  const plan = await restingBox(page);
  await page.mouse.click(plan.x + plan.width * 0.25, plan.y + plan.height * 0.6);
  await page.getByTestId("hotspot-7").waitFor();
  await assertAccessible(page);
  await press(page, "Done");
  await assertAccessible(page);
  await saveTo(page, "Plots");
  await press(page, "Back");
};

const openBuyerWithAlerts = async (server) => {
  await saveAccount(server.db, { ...BUYER, role: "buyer" });
  const page = await openApp(server, "/account", { permissions: ["notifications"] });
  await signIn(page, BUYER);
  const isOptIn = (response) => response.request().postData()?.includes("pushToken");
  await Promise.all([
    page.waitForResponse(isOptIn),
    press(page, "Offers and new developments", "switch"),
  ]);
  return page;
};

test("an editor builds and releases a development, and a buyer hears of it and asks to view", async (t) => {
  const server = await startServer(t);
  const editor = await openEditor(server, "", { viewport: DESKTOP });
  await startDraft(editor);
  await addSalesSuite(editor);
  await addHouseType(editor);
  await addPlot(editor);
  await heading(editor, NAME);
  await seeNo(editor, "Still missing");
  await assertAccessible(editor);

  const buyer = await openBuyerWithAlerts(server);
  await press(editor, "Publish now");
  await see(editor, /^An alert will go out/);
  await answer(editor, "Publish");
  await see(editor, "Published");

  await press(buyer, new RegExp(`New development: ${NAME}`));
  await press(buyer, /Plot 7 · The Teal/);
  await see(buyer, "13′9″ × 12′0″");
  await see(buyer, "Freehold");
  await press(buyer, /full screen/i);
  await restingBox(buyer);
  await press(buyer, /^(Back|Close)$/);

  await press(editor, /^Plots/);
  await press(editor, /^Plot 7/);
  await fill(editor, { "Price (£)": "440000" });
  await saveTo(editor, "Plots");
  await see(buyer, "£440,000");

  await press(buyer, "Arrange a viewing");
  await fill(buyer, { "Your name": "Ada Okafor", "Phone number": "07700900123" });
  await buyer.getByLabel("Preferred date").fill(dayFromToday(7));
  await press(buyer, "Send");
  await see(buyer, "Request sent");

  await openTab(editor, "Editor");
  await press(editor, /^Viewing requests/);
  await see(editor, "Ada Okafor");
  await see(editor, new RegExp(`^${NAME} · Plot 7`));
  await editor.getByRole("tab", { name: "Editor, 1 new" }).waitFor();
  await assertAccessible(editor);

  const [{ hotspotX, hotspotY }] = (await server.guest.get("/plots")).body.plots;
  assert.deepEqual([hotspotX.toFixed(2), hotspotY.toFixed(2)], ["0.25", "0.60"]);
});

test("a release names what is missing, can be timed in UK time, and is undone by archiving", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development({ status: "draft", plots: [{ priceGbp: null }] });
  const page = await openEditor(server, `/developments/${id}`, { timezoneId: "Asia/Tokyo" });
  const colleague = await server.make.editor();
  const stored = async () => (await colleague.get(`/editor/developments/${id}`)).body;
  const day = dayFromToday(200);

  await press(page, "Publish at a set time");
  await page.getByLabel("Release date").fill(day);
  await page.getByLabel("Release time (UK)").fill("10:30");
  await assertAccessible(page);
  await press(page, "Save");
  await see(page.getByRole("dialog"), /An alert will go out[^]*1 available plot with no price/);
  await answer(page, "Schedule");
  await see(page, "Scheduled");
  assert.equal((await stored()).publishAt, fromUkClock({ day, time: "10:30" }));

  await press(page, "Cancel the timed release");
  await see(page, "Draft");
  await press(page, "Publish now");
  await answer(page, "Cancel");
  assert.equal((await stored()).status, "draft");
  await press(page, "Publish now");
  await answer(page, "Publish");
  await see(page, "Published");

  await press(page, "Archive");
  await answer(page, "Archive");
  await see(page, "Archived");
  assert.equal((await server.guest.get(`/developments/${id}`)).status, 404);
  await press(page, "Publish now");
  await see(page, /no new alert will go out/);
});
