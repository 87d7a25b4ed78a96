import assert from "node:assert/strict";
import { test } from "node:test";
import { saveAccount } from "../../server/accounts/users.js";
import { makePicture } from "../../server/test/builders/pictures.js";
import { createClient } from "../../server/test/client.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { loseSignal, untilStored } from "../support/network.js";
import { openTab, press, see, seeNo, text } from "../support/see.js";
import { signIn } from "../support/signIn.js";

const SAM = { email: "sam@example.com", password: "correct horse battery" };

const setUp = async (t, fields) => {
  const server = await startServer(t);
  const plots = [{ priceGbp: 400_000 }, { priceGbp: 425_000 }];
  return { server, ...(await server.make.development({ plots, ...fields })) };
};

const save = async (page, plotNumber) => {
  await press(page, `Save plot ${plotNumber} to favourites`);
  await page.getByRole("button", { name: `Remove plot ${plotNumber} from favourites` }).waitFor();
};

const samWithFavourite = async (server, plot) => {
  await saveAccount(server.db, { ...SAM, role: "buyer" });
  const { token } = (await server.guest.post("/auth/session", SAM)).body;
  const asSam = { headers: { authorization: `Bearer ${token}` } };
  const saved = { savedPriceGbp: plot.priceGbp, savedStatus: plot.status };
  await server.guest.put(`/favourites/${plot.id}`, saved, asSam);
  return { listed: async () => (await server.guest.get("/favourites", asSam)).body };
};

const untilAnswered = (page, method, path) =>
  page.waitForResponse(
    (answer) => answer.request().method() === method && answer.url().includes(path),
  );

test("acceptance check 5: a guest's 2 favourites and an account with 1 of them make 2", async (t) => {
  const { server, plots } = await setUp(t);
  const sam = await samWithFavourite(server, plots[0]);
  const page = await openApp(server, "/search");
  await save(page, 1);
  await save(page, 2);

  await openTab(page, "Account");
  await Promise.all([untilAnswered(page, "POST", "/favourites/merge"), signIn(page, SAM)]);
  await openTab(page, "Favourites");
  await see(page, "2 saved plots");
  assert.equal(await page.getByTestId("favourite").count(), 2);
  assert.equal((await sam.listed()).length, 2);

  await openTab(page, "Account");
  await press(page, "Sign out");
  await see(page, "Guest");
  await openTab(page, "Favourites");
  await see(page, "No favourites yet");
  await assertAccessible(page);
});

test("acceptance check 6: a favourite saved at £400,000 shows a badge and £390,000", async (t) => {
  const { server, plots } = await setUp(t);
  const page = await openApp(server, "/search");
  await save(page, 1);
  await save(page, 2);
  await openTab(page, "Favourites");
  await see(page, "2 saved plots");

  const editor = await server.make.editor();
  await editor.patch(`/editor/plots/${plots[0].id}`, { priceGbp: 390_000 });
  const card = page.getByTestId("favourite").filter({ hasText: "Plot 1" });
  await see(card, "Reduced by £10,000");
  await see(card, "£390,000");
  await page.getByRole("tab", { name: "Favourites, 1 changed" }).waitFor();
  const other = page.getByTestId("favourite").filter({ hasText: "Plot 2" });
  assert.ok(
    (await card.boundingBox()).y < (await other.boundingBox()).y,
    "The changed plot is first",
  );
  await page
    .locator("#announcements", { hasText: "Plot 1, Reduced by £10,000" })
    .waitFor({ state: "attached" });
  await assertAccessible(page);
});

test("opening a plot on one device clears its badge on another", async (t) => {
  const { server, plots } = await setUp(t);
  await samWithFavourite(server, plots[0]);
  await server.change.plot(plots[0].id, { status: "reserved" });
  const [phone, tablet] = [await openApp(server, "/account"), await openApp(server, "/account")];
  for (const page of [phone, tablet]) {
    await signIn(page, SAM);
    await openTab(page, "Favourites");
    await see(page, "Now reserved");
  }
  await Promise.all([
    untilAnswered(phone, "PATCH", "/favourites/"),
    text(phone, "Now reserved").click(),
  ]);

  await openTab(tablet, "Account");
  await openTab(tablet, "Favourites");
  await see(tablet, "1 saved plot");
  await seeNo(tablet, "Now reserved");
});

test("a plot saved from a list opens with its floor plan when there is no signal", async (t) => {
  const server = await startServer(t);
  const imageUrl = await makePicture(server);
  const rooms = [{ name: "Snug", lengthM: 3, widthM: 3 }];
  const { plots } = await server.make.development({
    houseTypes: [{ floorPlans: [{ floorLabel: "Ground floor", imageUrl, rooms }] }],
  });
  const page = await openApp(server, "/search");
  await Promise.all([page.waitForResponse("**/zoom.webp"), save(page, 1)]);
  await untilStored(page, "Snug");

  await loseSignal(server, page);
  await page.goto(`/plots/${plots[0].id}`);
  await see(page, "Snug");
  await page.waitForFunction(() =>
    [...document.images].some(
      ({ src, naturalWidth }) => src.startsWith("blob:") && naturalWidth === 64,
    ),
  );
});

test("hearts work in a browser on plain HTTP, which has no randomUUID or cache storage", async (t) => {
  const { server, plots } = await setUp(t);
  const sam = await samWithFavourite(server, plots[0]);
  const prepare = (page) =>
    page.addInitScript(() => {
      delete Crypto.prototype.randomUUID;
      Object.defineProperty(window, "caches", { value: undefined });
    });
  const page = await openApp(server, "/account", { prepare });
  await signIn(page, SAM);
  await openTab(page, "Search");
  await Promise.all([untilAnswered(page, "PUT", "/favourites/"), save(page, 2)]);
  assert.equal((await sam.listed()).length, 2);
});

test("a guest's hearts in two browser tabs are both kept", async (t) => {
  const { server, plots } = await setUp(t);
  const first = await openApp(server, `/plots/${plots[0].id}`);
  await see(first, "£400,000");
  const second = await first.context().newPage();
  await second.goto(`/plots/${plots[1].id}`);
  await save(second, 2);
  await untilStored(first, '425000,\\"savedStatus');

  // Playwright's pages all believe that they have the focus, so none is told of gaining it.
  await first.evaluate(() => window.dispatchEvent(new Event("focus")));
  await save(first, 1);
  await first.goto("/favourites");
  await see(first, "2 saved plots");
});

test("a device that stays open follows another's favourites, badges and alert switches", async (t) => {
  const { server, plots } = await setUp(t);
  await saveAccount(server.db, SAM);
  const { token } = (await server.guest.post("/auth/session", SAM)).body;
  const otherPhone = createClient(server.apiUrl, token);
  const saveThere = ({ id }, savedPriceGbp) =>
    otherPhone.put(`/favourites/${id}`, { savedPriceGbp, savedStatus: "available" });
  await saveThere(plots[0], 410_000);
  const page = await openApp(server, "/account", { prepare: (p) => p.clock.install() });
  await signIn(page, SAM);
  await page.getByRole("tab", { name: "Favourites, 1 changed" }).waitFor();
  await page.getByRole("switch", { name: "Saved plots", disabled: false }).waitFor();

  await saveThere(plots[0], 400_000);
  await saveThere(plots[1], 425_000);
  const choices = { enabled: false, developmentIds: [], savedPlots: true };
  await otherPhone.put("/alert-preferences", choices);
  await page.clock.fastForward(60_000);

  await page.getByRole("switch", { name: "Saved plots", checked: true }).waitFor();
  await press(page, "Favourites", "tab");
  await see(page, "2 saved plots");
});
