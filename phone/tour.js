// `npm run phone:tour -- ios sheet.png` draws the main screens as a release bundle lays them out.
import assert from "node:assert/strict";
import { ensureBrowser } from "../scripts/setup/browser.js";
import { fail } from "../scripts/setup/run.js";
import { createClient } from "../server/test/client.js";
import { spawnServer } from "../server/test/command.js";
import { createStorage } from "../server/test/storage.js";
import { boot } from "./host/boot.js";
import { exportBundles, SYSTEMS } from "./host/bundles.js";
import { writeSheet } from "./host/screen/sheet.js";
import { textOf } from "./host/screen/text.js";

const [os, sheetFile] = process.argv.slice(2);
if (!SYSTEMS.includes(os) || !sheetFile)
  fail("Usage: npm run phone:tour -- <ios|android> <sheet.png>");
await ensureBrowser();
const { [os]: bundle } = await exportBundles({ systems: [os] });

const MIDDLE = { x: 195, y: 400 };

/** Taps each uncovered hotspot where it is drawn, and expects that plot's card. */
const tapHotspots = async (app, most = 3) => {
  const tapped = new Set();
  const isFree = (box) => !tapped.has(box.props.testID) && app.takesTap(app.centreOf(box));
  // Each tap can move the plan, so the next hotspot is looked for afresh.
  for (let hotspot; tapped.size < most && (hotspot = app.findAll(/^hotspot-/).find(isFree));) {
    const { testID } = hotspot.props;
    tapped.add(testID);
    await app.tap(app.centreOf(hotspot));
    await app.settle();
    const card = app.find("plot-card");
    assert.ok(card, `A tap on ${testID} chose no plot.`);
    assert.match(textOf(card.node), new RegExp(`^Plot ${testID.replace("hotspot-", "")}\\b`));
  }
  assert.ok(tapped.size > 0, "No hotspot is in view.");
};

/** Each stop is a name, what to do, and what must then be on the screen. */
const stopsOf = (app, { development, editor }) => {
  const { id, name, plots } = development;
  const press = (target) => () => app.press(target);
  const open = (path) => () => app.openLink(path);
  const inTurn =
    (...actions) =>
    async () => {
      for (const action of actions) {
        await action();
        await app.settle();
      }
    };
  const compare = (plot) => inTurn(open(`plots/${plot.id}`), press("Add to compare"));
  const tapSome = () => tapHotspots(app);
  const zoomAndPan = inTurn(
    () => app.pinch(MIDDLE, 1.6),
    () => app.pan(MIDDLE, { x: 60, y: -40 }, { velocity: { x: 200, y: -100 } }),
  );
  const fillSignIn = inTurn(
    open("sign-in"),
    () => app.type("E-mail address", editor.email),
    () => app.type("Password", editor.password),
  );
  const editPlot = `editor/developments/${id}/plots/${plots[0].id}`;

  return [
    ["Map", () => {}, /From £/],
    ["Development", press(name), "plot-row"],
    ["Site view", press("Site view"), /^hotspot-/],
    ["Hotspot tapped", tapSome, "plot-card"],
    ["Hotspot tapped, zoomed and panned", inTurn(zoomAndPan, tapSome), "plot-card"],
    ["Tours", press("Tours"), /360° view/],
    ["Nearby", press("Nearby"), /Within 2 km/],
    ["Contact", press("Contact"), /Phone number/],
    ["Search", open("search"), "plot-row"],
    ["Filters", press("Filters"), "3 beds"],
    ["Plot", inTurn(press(/^Show \d+ plots/), compare(plots[0]), compare(plots[5])), /′/],
    ["Floor plan", open(`plots/${plots[5].id}/floor-plan`), "zoomed-picture"],
    ["Compare", open("compare"), "Bedrooms"],
    ["Favourites", open("favourites"), "Favourites"],
    ["Sign in", fillSignIn, /Welcome back/],
    ["Account", inTurn(press("Sign in"), () => app.see(/^Editor/), open("account")), /Last synced/],
    ["Editor", open("editor"), "record-row"],
    ["Editor: development", open(`editor/developments/${id}`), /Price list/],
    ["Editor: plot", open(editPlot), /Completion note/],
    ["Unsaved changes", inTurn(() => app.type("Plot number", "99"), press("Back")), /Discard/],
  ];
};

const tour = async (server) => {
  const guest = createClient(server.apiUrl);
  const { id } = (await guest.get("/developments")).body.find(({ name }) => /^Lark/.test(name));
  const development = (await guest.get(`/developments/${id}`)).body;
  // The sample server makes up its passwords, and prints them.
  const [, email, password] = /Sample editor: (\S+)\s+(\S+)/.exec(server.printed.join("\n"));

  const app = boot({ os, bundle, server: server.origin });
  const screens = [];
  for (const [name, action, expected] of stopsOf(app, {
    development,
    editor: { email, password },
  })) {
    try {
      await action();
      await app.see(expected);
      await app.settle();
      console.log(`ok     ${name}`);
    } catch (error) {
      app.errors.push(error.message);
      console.error(`FAILED ${name}: ${error.message}`);
    }
    screens.push(app.draw());
  }
  app.stop();
  await writeSheet(sheetFile, screens, { server: server.origin });
  console.log(`${screens.length} screens, ${app.errors.length} errors: ${sheetFile}`);
  return app.errors.length === 0;
};

const data = await createStorage(null);
let server;
try {
  server = await spawnServer(
    { ...data.env, HOST: "127.0.0.1", PORT: process.env.PORT ?? "0" },
    "demo",
  );
  process.exitCode = (await tour(server)) ? 0 : 1;
} finally {
  await server?.stop();
  await data.remove();
}
