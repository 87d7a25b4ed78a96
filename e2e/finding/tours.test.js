import assert from "node:assert/strict";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { saveVideo } from "../../server/media/videoStore.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { press, see, seeNo } from "../support/see.js";
import { drawPicture } from "../support/sitePlan.js";

const SAMPLE_CLIP = fileURLToPath(new URL("../../demo/videos/larkfield-rise.mp4", import.meta.url));

const openTour = async (server, media, prepare) => {
  const development = await server.make.development();
  await server.make.media(development, { title: "A look around", ...media });
  const page = await openApp(server, `/developments/${development.id}/tours`, { prepare });
  await see(page, "A look around");
  await assertAccessible(page);
  await press(page, /A look around/);
  return page;
};

const cutOff = (pattern) => (page) => page.route(pattern, (route) => route.abort());

test("a panorama that fails offers Retry, then shows in our own viewer", async (t) => {
  const server = await startServer(t);
  const url = await drawPicture(server, { width: 1024, height: 512 });
  const refuse = (page) =>
    page.route("**/zoom.webp", (route) => route.fulfill({ status: 503, body: "Busy" }));
  const page = await openTour(server, { kind: "tour_panorama", url }, refuse);
  await see(page, "We couldn’t load this tour");

  await page.unrouteAll();
  await press(page, "Retry");
  const viewer = page.frameLocator("iframe");
  await viewer.locator("canvas").waitFor();
  await viewer.locator(".pnlm-load-box").waitFor({ state: "hidden" });
  assert.equal(await viewer.locator("canvas").isVisible(), true);
});

test("a tour page that fails offers Retry, then runs with no way into the app", async (t) => {
  const url = "https://tours.example.com/alder";
  const page = await openTour(await startServer(t), { kind: "tour_web", url }, cutOff(url));
  await see(page, "We couldn’t load this tour");

  await page.route(url, (route) => route.fulfill({ contentType: "text/html", body: "Welcome in" }));
  await press(page, "Retry");
  await page.frameLocator("iframe").getByText("Welcome in").waitFor();
  const tour = page.frame({ url });
  await assert.rejects(
    tour.evaluate(() => window.parent.localStorage.length),
    /SecurityError/,
  );
});

test("a video that fails offers Retry, then plays until it is left", async (t) => {
  const server = await startServer(t);
  const url = await saveVideo(server.settings.mediaDir, SAMPLE_CLIP);
  const page = await openTour(server, { kind: "video", url }, cutOff("**/video.mp4"));
  await see(page, "We couldn’t load this video");

  await page.unrouteAll();
  await press(page, "Retry");
  const video = await page.locator("video").elementHandle();
  await page.waitForFunction((element) => element.currentTime > 0, video);

  await press(page, "Back");
  await page.waitForFunction((element) => element.paused && !element.ended, video);
});

test("a video opened by its link waits for a press, since a browser would refuse to play it", async (t) => {
  const server = await startServer(t);
  const development = await server.make.development();
  const url = await saveVideo(server.settings.mediaDir, SAMPLE_CLIP);
  const video = await server.make.media(development, { kind: "video", url });
  // Asking the page anything counts as touching it, so it reports by itself.
  let loaded;
  const prepare = (opening) => {
    loaded = opening.waitForEvent("console", (message) => message.text() === "loaded");
    return opening.addInitScript(() =>
      document.addEventListener("canplaythrough", () => console.info("loaded"), true),
    );
  };
  const page = await openApp(server, `/developments/${development.id}/tours/${video.id}`, {
    prepare,
  });
  await loaded;
  await page.getByRole("progressbar").waitFor({ state: "detached" });
  assert.ok(await page.locator("video").evaluate((element) => element.paused));
});

const HANGING = {
  video: async (server) => [await saveVideo(server.settings.mediaDir, SAMPLE_CLIP), "**/video.mp4"],
  tour_panorama: async (server) => [
    await drawPicture(server, { width: 1024, height: 512 }),
    "**/zoom.webp",
  ],
  tour_web: async () => ["https://tours.example.com/alder", "https://tours.example.com/*"],
};

for (const [kind, makeMedia] of Object.entries(HANGING)) {
  test(`a ${kind} that hangs offers Retry, and the offer goes once it has loaded`, async (t) => {
    const server = await startServer(t);
    const [url, pattern] = await makeMedia(server);
    let isHanging = true;
    const page = await openTour(server, { kind, url }, async (opening) => {
      await opening.clock.install();
      await opening.route(pattern, (route) => {
        if (isHanging) return;
        return kind === "tour_web" ? route.fulfill({ body: "Welcome in" }) : route.continue();
      });
    });
    const waitLong = async () => {
      await page.locator("video, iframe").waitFor();
      await page.clock.runFor(15_000);
      await see(page, /is slow to load/);
    };
    await waitLong();
    await press(page, "Retry");
    await seeNo(page, /is slow to load/);

    await waitLong();
    isHanging = false;
    await press(page, "Retry");
    await page.clock.runFor(15_000);
    await seeNo(page, /is slow to load|couldn’t load/);
  });
}
