import assert from "node:assert/strict";
import { makeSite } from "../e2e/support/sitePlan.js";
import { until } from "../server/test/until.js";
import { linkTo, phoneTest } from "./support/phone.js";

const PLOTS = [
  { hotspotX: 0.45, hotspotY: 0.55 },
  { hotspotX: 0.5, hotspotY: 0.4, status: "reserved", priceGbp: 512_500 },
];

const hotspotCentre = async (app, plotNumber) => {
  await app.see(`hotspot-${plotNumber}`);
  await app.settle();
  return app.centreOf(app.find(`hotspot-${plotNumber}`));
};

phoneTest("the map leads to a plot's price, status and rooms", async ({ server, launch }) => {
  const { plots } = await makeSite(server, PLOTS);
  const app = launch();
  await app.see(/From £450,000/);

  await app.press("Larkfield Rise");
  await app.press("Site view");
  await app.tap(await hotspotCentre(app, 2));
  await app.see("plot-card");
  await app.press("£512,500");

  await app.see("13′9″ × 12′0″");
  await app.see("Living room");
  await app.see("Reserved");
  await app.see("£512,500");

  await app.see("Live");
  await server.change.plot(plots[1].id, { status: "available", priceGbp: 499_000 });
  await app.see("£499,000");
  await app.see("Available");
});

phoneTest("a pinch spreads the hotspots, which stay exact to tap", async ({ server, launch }) => {
  const { id } = await makeSite(server, PLOTS);
  const app = launch(linkTo(`developments/${id}/site`));
  const centres = async () => [await hotspotCentre(app, 1), await hotspotCentre(app, 2)];
  const gap = ([a, b]) => Math.hypot(a.x - b.x, a.y - b.y);
  const before = await centres();

  await app.pinch(before[1], 1.5);

  const after = await centres();
  assert.ok(Math.abs(gap(after) / gap(before) - 1.5) < 0.02, "The plan follows the fingers.");
  assert.ok(gap([before[1], after[1]]) < 1, "What is between the fingers stays there.");
  await app.tap(after[0]);
  await app.see("plot-card");
  await app.see("Plot 1 · The Alder");
});

phoneTest("a shared link opens its plot from a cold start", async ({ server, device, launch }) => {
  const [plot] = (await server.make.development()).plots;
  const sharing = launch(linkTo(`plots/${plot.id}`));
  await sharing.see("£450,000");

  await sharing.press("Share");
  const [words, url, ...rest] = (await until(() => device.shared[0])).split("\n");
  assert.match(words, /Plot 1.*Larkfield Rise/);
  assert.deepEqual([url, ...rest], [`${server.origin}/plots/${plot.id}`]);

  device.storage.clear();
  const app = launch({ url });
  await app.see("13′9″ × 12′0″");
  await app.press("Back");
  await app.see(/From £450,000/);
});

phoneTest(
  "Near me says so when refused, and works once allowed",
  async ({ server, device, launch }) => {
    await server.make.development();
    const { location } = device.permissions;
    location.answer = "denied";
    const app = launch();
    await app.see(/From £450,000/);
    assert.equal(location.timesAsked, 0);

    await app.press("Near me");
    await app.see(/access is turned off/);

    location.status = "granted";
    device.position = { latitude: 51.0923, longitude: -1.308 };
    await app.press("Near me");
    await app.see(/\s2\smiles from you$/);
    assert.equal(location.timesAsked, 1);
  },
);
