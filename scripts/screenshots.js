// Redraws the README's picture from the real app and the sample catalogue.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { seedDemo } from "../demo/index.js";
import { launchBrowser, newDevice, PHONE } from "../e2e/support/browser.js";
import { openTab, press, see } from "../e2e/support/see.js";
import { centreOf, restingBox } from "../e2e/support/sitePlan.js";
import { startServer } from "../server/test/server.js";
import { fromRoot } from "./setup/run.js";
import { ensureWebBuild } from "./setup/webBuild.js";

const OUTPUT = fromRoot("docs/images/screens.webp");
const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP, CORNER] = [PHONE.width, PHONE.height, 24, 36].map((n) => n * SCALE);
const SETTLE_MS = 1500;

const familyHomeAt = async (server, name) => {
  const { body: developments } = await server.guest.get("/developments");
  const { id } = developments.find((development) => development.name === name);
  const { body: development } = await server.guest.get(`/developments/${id}`);
  return development.plots.find((plot) => plot.status === "available" && plot.bedrooms === 3);
};

const photograph = async (server, page) => {
  const screens = [];
  const snap = async () => {
    await page.waitForTimeout(SETTLE_MS);
    screens.push(await page.screenshot());
  };
  const reduced = await familyHomeAt(server, "Larkfield Rise");
  const reserved = await familyHomeAt(server, "Cressbed Lane");

  await page.goto(`/plots/${reserved.id}`);
  await press(page, /^Save plot/);
  await press(page, "Back");
  await snap();
  await press(page, /Larkfield Rise Winchester/);
  await snap();
  await press(page, "Choose a plot");
  await restingBox(page);
  const { x, y } = await centreOf(page.getByTestId(`hotspot-${reduced.plotNumber}`));
  await page.mouse.click(x, y);
  await snap();
  await press(page.getByTestId("plot-card"), /^Plot/);
  await see(page, "Arrange a viewing");
  await press(page, /^Save plot/);
  await snap();
  await press(page, "Back");
  await press(page, "Back");
  await server.change.plot(reduced.id, { priceGbp: reduced.priceGbp - 15_000 });
  await server.change.plot(reserved.id, { status: "reserved" });
  await openTab(page, "Favourites");
  await see(page, "Now reserved");
  await snap();
  return screens;
};

const sideBySide = async (screens) => {
  const mask = Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`,
  );
  const place = async (screen, index) => ({
    input: await sharp(screen)
      .composite([{ input: mask, blend: "dest-in" }])
      .toBuffer(),
    left: GAP + index * (WIDTH + GAP),
    top: GAP,
  });
  const size = { width: GAP + screens.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: "#E8EAEF" } }).composite(
    await Promise.all(screens.map(place)),
  );
};

await ensureWebBuild();
const server = await startServer();
const browser = await launchBrowser();
try {
  await seedDemo({ ...server, onProgress: console.log });
  // A running server does not hear of what was written behind its back.
  await server.stop();
  await server.start();
  const page = await newDevice(browser, { baseURL: server.origin, deviceScaleFactor: SCALE });
  const picture = await sideBySide(await photograph(server, page));
  await mkdir(path.dirname(OUTPUT), { recursive: true });
  await picture.webp({ quality: 86, smartSubsample: true }).toFile(OUTPUT);
  console.log(`Wrote ${path.relative(process.cwd(), OUTPUT)}`);
} finally {
  await browser.close();
  await server.close();
}
