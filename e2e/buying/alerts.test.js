import assert from "node:assert/strict";
import { test } from "node:test";
import { saveAccount } from "../../server/accounts/users.js";
import { fromNow } from "../../server/test/builders/catalogue.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { eventually } from "../support/lists.js";
import { untilStored } from "../support/network.js";
import { openTab, press, see, seeNo, text } from "../support/see.js";
import { fillCredentials } from "../support/signIn.js";

const BUYER = { email: "buyer@example.com", password: "a long enough password" };
const MAIN_SWITCH = "Offers and new developments";
const RELEASE = "New development: Larkfield Rise";
const OFFER = "New offer at Larkfield Rise";

/** A headless browser has nowhere to put a notification and nobody to ask, so this stands in. */
const recordNotifications = (answer) => {
  window.notifications = [];
  window.Notification = class extends EventTarget {
    static get permission() {
      return localStorage.getItem("test-permission") ?? "default";
    }
    static async requestPermission() {
      localStorage.setItem("test-permission", answer);
      return answer;
    }
    constructor(title, options) {
      super();
      window.notifications.push(Object.assign(this, { title }, options));
    }
    close() {
      this.dispatchEvent(new Event("close"));
    }
  };
};

const notified = (page) => page.evaluate(() => window.notifications.map(({ title }) => title));
const tapNotification = (page) =>
  page.evaluate(() => window.notifications[0].dispatchEvent(new Event("click")));
const untilAnswered = (page, method, path) =>
  page.waitForResponse((r) => r.request().method() === method && r.url().endsWith(path));

/** A guest presses a control that offers alerts, signs in, and comes back with them on. */
const optIn = async (server, path, pressControl, answer = "granted") => {
  await saveAccount(server.db, { ...BUYER, role: "buyer" });
  const prepare = (page) => page.addInitScript(recordNotifications, answer);
  const page = await openApp(server, path, { prepare });
  await pressControl(page);
  await fillCredentials(page, BUYER);
  const saved = untilAnswered(page, "PUT", "/alert-preferences");
  await page.keyboard.press("Enter");
  await saved;
  return page;
};

const optInOnAccount = (server, answer) =>
  optIn(server, "/account", (page) => press(page, MAIN_SWITCH, "switch"), answer);

test("acceptance check 10: an offer starts, one push arrives, and tapping it opens the development", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development();
  const page = await optInOnAccount(server);
  await see(page, "Includes every new development, as it is released.");

  const acknowledged = untilAnswered(page, "POST", "/alerts/ack");
  await server.make.offer(development, { startsAt: fromNow(500) });
  await acknowledged;
  assert.deepEqual(await notified(page), [OFFER]);

  await tapNotification(page);
  await page.waitForURL(`**/developments/${development.id}`);
  await see(page, "Stamp duty paid");
  await seeNo(page, OFFER);
  assert.deepEqual(await notified(page), [OFFER]);
});

test("acceptance check 10 for a new development: it is released, one push arrives, and tapping it opens it", async (t) => {
  const server = await startServer(t);
  await server.make.development({ name: "Withy Meadows" });
  const page = await optIn(server, "/", (map) => press(map, "Turn on alerts"));

  const acknowledged = untilAnswered(page, "POST", "/alerts/ack");
  const { id } = await server.make.development({ status: "draft", publishAt: fromNow(500) });
  await acknowledged;
  assert.deepEqual(await notified(page), [RELEASE]);

  await tapNotification(page);
  await page.waitForURL(`**/developments/${id}`);
  await see(page, "From £450,000");

  const inbox = untilAnswered(page, "GET", "/alerts");
  await page.reload();
  assert.deepEqual((await (await inbox).json()).alerts, []);
});

test("with permission denied, Account says Enable in Settings and alerts show in the app", async (t) => {
  const server = await startServer(t);
  const withy = await server.make.development({ name: "Withy Meadows" });
  const page = await optInOnAccount(server, "denied");
  await press(page, "Enable in Settings");
  await see(page, /allow notifications/);

  await press(page, "Choose", "radio");
  const saved = untilAnswered(page, "PUT", "/alert-preferences");
  await press(page, "Withy Meadows", "checkbox");
  await saved;
  await server.make.development();
  await server.make.offer(withy);
  await see(page, "New offer at Withy Meadows");
  await assertAccessible(page);

  await press(page, /^New offer at Withy Meadows/);
  await page.waitForURL(`**/developments/${withy.id}`);
  await seeNo(page, RELEASE);
  assert.deepEqual(await notified(page), []);
});

test("a coming-soon plot's prompt leads to an alert when it is released", async (t) => {
  const server = await startServer(t);
  const [plot] = (await server.make.development({ plots: [{ status: "coming_soon" }] })).plots;
  const page = await optIn(server, `/plots/${plot.id}`, (guest) =>
    press(guest, "Tell me when it’s released"),
  );
  await see(page, "You will hear when this plot is released.");
  const favourites = server.db.selectFrom("favourites").selectAll();
  await eventually(async () => assert.equal((await favourites.execute()).length, 1));
  await assertAccessible(page);

  await server.change.plot(plot.id, { status: "available" });
  await see(page, "Plot 1 at Larkfield Rise has been released");
});

test("a bell turns on all developments through sign-in, and warns before narrowing to one", async (t) => {
  const server = await startServer(t);
  const { id } = await server.make.development({ plots: [{ status: "coming_soon" }] });
  const withy = await server.make.development({ name: "Withy Meadows" });
  const page = await optIn(server, `/developments/${id}`, (guest) =>
    press(guest, "Get alerts about plot 1"),
  );
  await see(page, "Alerts are on for all developments");
  await press(page, "Only this one");
  await see(page, /^This ends new-development alerts/);
  await press(page.getByRole("dialog"), "Only this one");
  await see(page, "Alerts are on for Larkfield Rise only");

  await page.goto(`/developments/${withy.id}`);
  await press(page, "Get alerts about this development");
  await see(page, "Alerts are on for Withy Meadows");
  await assertAccessible(page);

  await press(page, "Alerts about this development are on. Change them");
  for (const name of ["Larkfield Rise", "Withy Meadows"]) {
    await page.getByRole("checkbox", { name, checked: true }).waitFor();
  }
  await press(page, "Back");
  await page.waitForURL(`**/developments/${withy.id}`);
});

test("the banner leaves Back, the heart and the price free, and deleting the account leaves nothing", async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development({ plots: [{}, {}] });
  const turnOn = (page) => press(page, "Saved plots", "switch");
  const page = await optIn(server, "/account", turnOn, "denied");
  await openTab(page, "Search");
  await press(page, "Filters");
  await page.getByRole("textbox", { name: "Maximum price" }).fill("475000");
  await press(page, /^Show /);
  await untilStored(page, "475000");
  await page.goto(`/plots/${plots[0].id}`);
  const saved = untilAnswered(page, "PUT", plots[0].id);
  await press(page, "Save plot 1 to favourites");
  await saved;
  await press(page, /to compar/i);
  await server.change.plot(plots[0].id, { priceGbp: 440_000 });
  const banner = page.getByTestId("alert-banner");
  await banner.waitFor();

  const heart = page.getByRole("button", { name: "Remove plot 1 from favourites" });
  const uncovered = [
    heart,
    page.getByRole("button", { name: "Back" }),
    text(page, "Plot 1 · The Alder"),
    text(page, "£440,000"),
    page.getByRole("button", { name: "Arrange a viewing" }),
  ];
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(viewport);
    for (const each of uncovered) {
      const [cover, box] = [await banner.boundingBox(), await each.first().boundingBox()];
      assert.ok(box.y + box.height <= cover.y || cover.y + cover.height <= box.y, String(each));
    }
  }
  await press(page, "Back");
  await openTab(page, "Account");
  await press(page, "Delete account");
  await press(page, "Delete my account");
  await banner.waitFor({ state: "hidden" });

  await page.waitForFunction(() =>
    Object.entries(localStorage)
      .filter(([key]) => /^(state|query|session)/.test(key) && key !== "state:seenReleases")
      .every(([key, row]) => !/475000|@|[\da-f]{8}-/.test(key + row)),
  );
});
