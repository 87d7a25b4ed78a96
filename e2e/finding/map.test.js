import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { DESKTOP, PHONE, SMALL_PHONE, TABLET } from "../support/browser.js";
import { fingersOn, spread } from "../support/fingers.js";
import { eventually, rowsOf } from "../support/lists.js";
import { untilStored } from "../support/network.js";
import { press, see, seeNo } from "../support/see.js";

const WINCHESTER = { name: "Larkfield Rise", town: "Winchester", lat: 51.06, lng: -1.31 };
const POOLE = { name: "Harbour Reach", town: "Poole", county: "Dorset", lat: 50.72, lng: -1.98 };
const GREEN = "rgb(8, 122, 89)";
const LAND = "#F0F2E9";
const GREY = "rgb(75, 85, 99)";

const serverWith = async (t, ...developments) => {
  const server = await startServer(t);
  const made = [];
  for (const fields of developments) made.push(await server.make.development(fields));
  return [server, ...made];
};

const mapOf = (page) => page.getByRole("region", { name: "Map of developments" });
const pins = (page, name) => mapOf(page).getByRole("button", { name });
const colourOf = (pin) =>
  pin.locator("> div").evaluate((bubble) => getComputedStyle(bubble).backgroundColor);
const firstRowIs = (page, pattern) =>
  eventually(async () => assert.match((await rowsOf(page, "development-row"))[0], pattern));

/**
 * Drags by a pin or a row, so that nothing glides on. Gesture Handler takes the speed from a curve
 * through the latest moves, and a pause counts only if a move follows it. Without the pause before
 * the last small move, that curve can point backwards and throw the sheet the other way.
 */
const dragTo = async (page, grip, { x, y }) => {
  await grip.hover();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 4 });
  await page.waitForTimeout(150);
  await page.mouse.move(x, y + 1);
  await page.mouse.up();
};

test("acceptance check 1: one development has one pin, and a row with its From price", async (t) => {
  const plots = [{ priceGbp: 520_000 }, {}, { priceGbp: 300_000, status: "reserved" }];
  const [server] = await serverWith(t, { ...WINCHESTER, plots }, { ...POOLE, status: "draft" });
  const page = await openApp(server);

  await see(pins(page, "Larkfield Rise"), "£450k");
  assert.equal(await pins(page).count(), 1);
  await see(page.getByTestId("development-row"), "From £450,000");
  await see(page, /Natural Earth · GeoNames/);
  await mapOf(page).getByText("Southampton").waitFor();
  await assertAccessible(page);
});

test("the map has a coast, with land under Winchester and sea south of Poole", async (t) => {
  const [server] = await serverWith(t, WINCHESTER, { name: "Afloat", lat: 50.4, lng: -1.98 });
  const page = await openApp(server, "/", { reducedMotion: "reduce" });
  const land = mapOf(page).locator(`path[fill="${LAND}"]`);
  const isOnLand = async (name) => {
    const { x, y, width, height } = await pins(page, name).boundingBox();
    return land.evaluate(
      (path, point) =>
        path.isPointInFill(
          DOMPoint.fromPoint(point).matrixTransform(path.getScreenCTM().inverse()),
        ),
      { x: x + width / 2, y: y + height / 2 },
    );
  };

  await land.waitFor();
  await eventually(async () =>
    assert.deepEqual([await isOnLand("Larkfield Rise"), await isOnLand("Afloat")], [true, false]),
  );
});

test("a pin's price and colour follow its plots", async (t) => {
  const [server, { plots }] = await serverWith(t, WINCHESTER);
  const page = await openApp(server);
  assert.equal(await colourOf(pins(page)), GREEN);

  await server.change.plot(plots[0].id, { priceGbp: 429_995 });
  await see(pins(page), "£430k");
  await server.change.plot(plots[0].id, { status: "reserved" });
  await see(pins(page), "Sold out");
  assert.equal(await colourOf(pins(page)), GREY);
  await see(page, "Register interest");
});

test("the list re-sorts by miles from the centre, and Back returns to the same view", async (t) => {
  const [server] = await serverWith(t, WINCHESTER, POOLE);
  const page = await openApp(server, "/", { reducedMotion: "reduce" });

  await dragTo(page, pins(page, "Harbour Reach"), { x: 195, y: 220 });
  await firstRowIs(page, /Poole, Dorset\n(under a|1) mile/);
  await dragTo(page, pins(page, "Harbour Reach"), { x: 40, y: 350 });
  await firstRowIs(page, /Larkfield Rise/);
  const place = await pins(page, "Larkfield Rise").boundingBox();

  await pins(page, "Larkfield Rise").press("Enter");
  await page.waitForURL(/developments/);
  await press(page, "Back");
  await page.getByTestId("development-row").filter({ hasText: "Harbour Reach" }).click();
  await page.waitForURL(/developments/);
  await page.goBack();
  await eventually(async () =>
    assert.deepEqual(await pins(page, "Larkfield Rise").boundingBox(), place),
  );

  await press(page, "Show all developments");
  await page.getByRole("button", { name: "Show all developments" }).waitFor({ state: "hidden" });
});

test("Back returns to the sheet's stop and the list's place", async (t) => {
  const sites = Array.from({ length: 16 }, (_, n) => ({ name: `Site ${n}`, lng: -2 + n / 10 }));
  const [server] = await serverWith(t, ...sites);
  const page = await openApp(server, "/", { reducedMotion: "reduce" });
  const list = page.getByTestId("development-list");
  const handle = page.getByRole("button", { name: "Show the map" });
  const view = async () => ({
    sheetTop: (await handle.boundingBox()).y,
    scrollTop: await list.evaluate((root) =>
      Math.max(...[root, ...root.querySelectorAll("*")].map(({ scrollTop }) => scrollTop)),
    ),
  });

  await pins(page).first().waitFor();
  await press(page, "Show the whole list");
  await eventually(async () => assert.deepEqual(await view(), { sheetTop: 56, scrollTop: 0 }));
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 400);
  await eventually(async () => assert.deepEqual(await view(), { sheetTop: 56, scrollTop: 400 }));

  await page.mouse.click(195, 400);
  await page.waitForURL(/developments/);
  await press(page, "Back");

  await handle.click({ trial: true });
  assert.deepEqual(await view(), { sheetTop: 56, scrollTop: 400 });
});

test("pins that would collide cluster, and a tap parts even two at one position", async (t) => {
  const [server] = await serverWith(t, WINCHESTER, { ...WINCHESTER, name: "Phase Two" }, POOLE);
  const page = await openApp(server);

  const cluster = pins(page, "2 developments, zoom in");
  await see(cluster, "£450k");
  await assertAccessible(page);
  await cluster.click();

  await pins(page, "Larkfield Rise").click({ trial: true });
  await pins(page, "Phase Two").click();
  await page.getByRole("heading", { name: "Phase Two" }).first().waitFor();
});

test("a pinch parts a cluster, and a finger raises the sheet and scrolls it to its end", async (t) => {
  const far = Array.from({ length: 8 }, (_, n) => ({
    name: `Far ${n}`,
    lat: 51.06,
    lng: -2.3 - n / 100,
  }));
  const [server] = await serverWith(t, WINCHESTER, { ...POOLE, lat: 51.06, lng: -1.2 }, ...far);
  const page = await openApp(server, "/", { hasTouch: true, isMobile: true });
  const fingers = await fingersOn(page);
  const swipe = async (from, to) => {
    await fingers.down(from);
    await fingers.moveTo(to);
    await fingers.up();
  };

  const { x, y } = await pins(page, "2 developments").boundingBox();
  await swipe(spread({ x: x - 20, y: y + 60 }, 30), spread({ x: x - 60, y: y + 60 }, 150));
  await pins(page, "Larkfield Rise").waitFor();

  await swipe([{ x: 195, y: 700 }], [{ x: 195, y: 200 }]);
  await page.getByRole("button", { name: "Show the map" }).waitFor();
  await eventually(async () => {
    await swipe([{ x: 195, y: 700 }], [{ x: 195, y: 200 }]);
    const last = page.getByTestId("development-row").filter({ hasText: "Far 7" });
    assert.ok((await last.boundingBox({ timeout: 100 })).y < 680);
  });
});

test("rows mark recent releases and running offers", async (t) => {
  const [server, recent] = await serverWith(
    t,
    { ...WINCHESTER, daysAgo: 29 },
    { ...POOLE, daysAgo: 31 },
  );
  await server.make.offer(recent, { title: "Stamp duty paid" });
  const page = await openApp(server);
  const row = (hasText) => page.getByTestId("development-row").filter({ hasText });

  await see(row("Larkfield Rise"), "New");
  await see(row("Larkfield Rise"), "Stamp duty paid");
  assert.doesNotMatch(await row("Harbour Reach").innerText(), /New|Stamp/);
});

for (const viewport of [SMALL_PHONE, PHONE, TABLET, DESKTOP]) {
  test(`at ${viewport.width} wide every pin can be tapped and the last row reached`, async (t) => {
    const grid = Array.from({ length: 24 }, (_, index) => ({
      name: `Site ${index}`,
      lat: 50.8 + (index % 4) * 0.2,
      lng: -2 + Math.floor(index / 4) * 0.3,
    }));
    const [server] = await serverWith(t, ...grid, { name: "Farthest", lat: 51.7, lng: -2.4 });
    const page = await openApp(server, "/", { viewport });

    await pins(page).first().waitFor();
    for (const pin of await pins(page).all()) await pin.click({ trial: true });

    await page.getByTestId("development-row").first().hover();
    const tabs = await page.getByRole("tablist").boundingBox();
    await eventually(async () => {
      await page.mouse.wheel(0, 600);
      const last = page.getByTestId("development-row").filter({ hasText: "Farthest" });
      const { y, height } = await last.boundingBox({ timeout: 100 });
      assert.ok(y + height <= tabs.y);
    });
  });
}

test("a mouse drags the sheet without opening a row, and the keyboard raises it", async (t) => {
  // One row, so that it is the top one: from a lower row the drag would end short of the low stop.
  const [server] = await serverWith(t, WINCHESTER);
  const page = await openApp(server, "/", { reducedMotion: "reduce" });
  const handle = page.getByRole("button", { name: "Show the whole list" });

  await dragTo(page, page.getByTestId("development-row"), { x: 195, y: 840 });
  await eventually(async () => assert.ok((await handle.boundingBox()).y > 700));
  assert.equal(new URL(page.url()).pathname, "/");

  await handle.press("Shift+Tab");
  await page.getByRole("button", { name: "Show the map" }).waitFor();
});

test("Near me centres on the buyer, whose position goes nowhere", async (t) => {
  const [server] = await serverWith(t, WINCHESTER, POOLE);
  const geolocation = { latitude: 50.7012, longitude: -2.0034 };
  const page = await openApp(server, "/", { geolocation, permissions: ["geolocation"] });
  const sent = [];
  page.on("request", (request) => sent.push(request.url(), request.postData()));

  await press(page, "Near me");

  await page.getByRole("img", { name: "You are here" }).waitFor();
  await firstRowIs(page, /Poole, Dorset\n2 miles from you/);
  const stored = await page.context().storageState({ indexedDB: true });
  assert.doesNotMatch(JSON.stringify([sent, stored]), /50\.7012/);
});

test("Near me shows the top of the list, even when the nearest stays the same", async (t) => {
  const further = [1, 2, 3, 4, 5, 6].map((n) => ({ name: `Site ${n}`, lat: 51 + n / 10, lng: -1 }));
  const [server] = await serverWith(t, POOLE, ...further);
  const geolocation = { latitude: 50.7012, longitude: -2.0034 };
  const page = await openApp(server, "/", { geolocation, permissions: ["geolocation"] });
  const nearest = page.getByTestId("development-row").filter({ hasText: "2 miles from you" });
  const nearestTop = async () => Math.round((await nearest.first().boundingBox()).y);
  await press(page, "Near me");
  await firstRowIs(page, /Poole, Dorset\n2 miles from you/);
  const top = await nearestTop();

  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 100);
  await eventually(async () => assert.ok((await nearestTop()) < top - 50));
  await press(page, "Near me");

  await eventually(async () => assert.equal(await nearestTop(), top));
});

test("on a phone on its side, none of the map's controls overlap", async (t) => {
  const [server] = await serverWith(t, WINCHESTER, POOLE);
  const page = await openApp(server, "/", { permissions: [] });
  await pins(page).first().waitFor();
  await press(page, "Near me");
  const names = ["Zoom in", "Zoom out", "Show all developments", "Near me"];
  const controls = [
    page.getByTestId("development-list"),
    ...names.map((name) => page.getByRole("button", { name })),
  ];

  for (const viewport of [
    { width: 568, height: 320 },
    { width: 667, height: 375 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(viewport);
    await eventually(async () => {
      const boxes = await Promise.all(controls.map((control) => control.boundingBox()));
      boxes.slice(1).forEach(({ x }, index) => assert.ok(x >= boxes[index].x + boxes[index].width));
    });
  }
});

test("Near me, when denied, shows the southern region and a toast", async (t) => {
  const [server] = await serverWith(t, POOLE);
  const page = await openApp(server, "/", { permissions: [] });
  await pins(page).waitFor();

  await press(page, "Near me");

  await see(page.getByTestId("toast"), /Showing the southern region/);
  await firstRowIs(page, /Poole, Dorset\n44 miles from the map’s centre/);
});

test("the empty map gains a release by itself, and marks one made while away", async (t) => {
  const [server] = await serverWith(t);
  const page = await openApp(server);
  const untilSeen = ({ releasedAt }) => untilStored(page, `newestReleasedAt":"\\"${releasedAt}`);
  await see(page, "No developments yet");
  await assertAccessible(page);

  const first = await server.make.development(WINCHESTER);
  await pins(page, /Larkfield Rise.*new since you last looked/).click({ trial: true });

  await untilSeen(first);
  await page.goto("about:blank");
  const second = await server.make.development(POOLE);
  await page.goto("/");
  await press(page, "1 new since you last looked");
  await firstRowIs(page, /Released since you last looked\s+Harbour Reach/);

  await untilSeen(second);
  await page.reload();
  await pins(page, "Harbour Reach").waitFor();
  await seeNo(page, /since you last looked/);
});

test("the list needs neither the map's download nor a first answer to succeed", async (t) => {
  const [server] = await serverWith(t, WINCHESTER);
  const mendApi = server.faults.add({ drop: true });
  const mendMap = server.faults.add({ path: "createLeafletMap", drop: true });
  const page = await openApp(server);
  await see(page, "We couldn’t load developments");
  await see(page, "We couldn’t load the map");

  const retry = page.getByTestId("development-list").getByRole("button", { name: "Retry" });
  await retry.click({ trial: true });
  mendApi();
  // The app also retries by itself, and may get there first.
  await retry.evaluateAll((buttons) => buttons[0]?.click());
  await see(page, "From £450,000");

  mendMap();
  await press(page, "Retry");
  await pins(page, "Larkfield Rise").waitFor();
});

test("a development stored with swapped coordinates keeps its row, and the others their pins", async (t) => {
  const [server] = await serverWith(t, WINCHESTER, { ...POOLE, lat: POOLE.lng, lng: POOLE.lat });
  const page = await openApp(server);

  await see(pins(page, "Larkfield Rise"), "£450k");
  await mapOf(page).getByText("Southampton").waitFor();
  assert.equal(await pins(page).count(), 1);
  await see(page.getByTestId("development-row"), "Harbour Reach");
});
