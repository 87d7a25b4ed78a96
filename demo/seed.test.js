import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { after, before, test } from "node:test";
import sharp from "sharp";
import { updateOffer, updatePlot, writeCatalogue } from "../server/catalogue/write/index.js";
import { startServer } from "../server/test/server.js";
import { seedDemo } from "./index.js";
import { stableId } from "./random.js";
import { DEVELOPMENTS } from "./sample/developments.js";
import { daysFrom } from "./sample/records.js";

let server;
let accounts;

// Drawing is slow, so these tests share one seeded development.
const seed = (options) =>
  seedDemo({
    db: server.db,
    settings: server.settings,
    developments: DEVELOPMENTS.slice(0, 1),
    ...options,
  });
const larkfield = async (path = "") =>
  (await server.guest.get(`/developments/${stableId("Larkfield Rise")}${path}`)).body;
const signIn = async (role) => {
  const { email, password } = accounts.find((account) => account.role === role);
  const { body } = await server.guest.post("/auth/session", { email, password });
  return (path) => server.guest.get(path, { headers: { authorization: `Bearer ${body.token}` } });
};

before(async () => {
  server = await startServer();
  const interrupt = () => {
    throw new Error("Interrupted");
  };
  await assert.rejects(seed({ onProgress: interrupt }), /Interrupted/);
  ({ accounts } = await seed());
});
after(() => server.close());

test("every picture and video of a seeded development is served", async () => {
  const { heroMediaUrl, sitePlanImageUrl, media, houseTypes } = await larkfield();
  const pictured = houseTypes.flatMap((houseType) => [houseType, ...houseType.floorPlans]);
  const urls = [
    heroMediaUrl,
    sitePlanImageUrl,
    ...media.map(({ url }) => url),
    ...pictured.map(({ imageUrl }) => imageUrl),
  ];
  for (const url of urls) {
    const response = await fetch(server.origin + url);
    assert.match(response.headers.get("content-type"), /^(image\/webp|video\/mp4)/, url);
    assert.ok((await response.arrayBuffer()).byteLength > 5000, url);
  }
  assert.ok(media.every((item) => item.isCgi));
});

test("the panorama is twice as wide as it is high, and its ends meet", async () => {
  const { url } = (await larkfield()).media.find(({ kind }) => kind === "tour_panorama");
  const picture = await (await fetch(server.origin + url)).arrayBuffer();
  const { data, info } = await sharp(picture)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  assert.equal(info.width, info.height * 2);
  let difference = 0;
  for (let row = 0; row < data.length; row += info.width) {
    difference += Math.abs(data[row] - data[row + info.width - 1]);
  }
  assert.ok(difference / info.height < 4);
});

test("buyers see reductions, a running offer and places marked as samples", async () => {
  const { plots, offers } = await larkfield();
  const savings = plots
    .filter((plot) => plot.wasPriceGbp)
    .map((plot) => plot.wasPriceGbp - plot.priceGbp);
  assert.deepEqual(new Set(savings), new Set([15_000, 7500]));
  assert.equal(offers.length, 1);
  const samples = (await larkfield("/nearby")).filter(({ name }) => name.endsWith("(sample)"));
  assert.deepEqual(
    new Set(samples.map(({ category }) => category)),
    new Set(["school", "transport", "shop"]),
  );
});

test("the printed passwords sign in an editor, and a buyer with a reduced favourite", async () => {
  const [asEditor, asBuyer] = [await signIn("editor"), await signIn("buyer")];
  assert.equal((await asEditor("/editor/developments")).body.length, 1);
  assert.equal((await asBuyer("/alert-preferences")).body.enabled, true);
  const { plots } = await larkfield();
  const savings = (await asBuyer("/favourites")).body.map(
    ({ plotId, savedPriceGbp }) => savedPriceGbp - plots.find(({ id }) => id === plotId).priceGbp,
  );
  assert.deepEqual(savings.filter(Boolean), [15_000]);
});

test("a phase waits for Saturday morning, and a later start adds no second one", async () => {
  const developments = [{ ...DEVELOPMENTS[0], phaseSize: 2 }];
  await seed({ developments });
  await seed({ developments });
  const { nextReleaseAt, plots } = await larkfield();
  assert.equal(new Date(nextReleaseAt).getUTCDay(), 6);
  assert.equal(plots.filter(({ releaseAt }) => releaseAt === nextReleaseAt).length, 2);
});

test("a later start draws nothing, keeps edits and passwords, and renews an ended offer", async () => {
  const { plots, offers } = await larkfield();
  const reduced = plots.find((plot) => plot.wasPriceGbp);
  await writeCatalogue(server.db, async (change) => {
    await updatePlot(change, reduced.id, { priceGbp: 399_000 });
    await updateOffer(change, offers[0].id, { endsAt: daysFrom(Date.now(), -1) });
  });
  const files = await readdir(server.settings.mediaDir);

  assert.deepEqual((await seed()).accounts, accounts);

  const later = await larkfield();
  assert.deepEqual(await readdir(server.settings.mediaDir), files);
  assert.equal(later.plots.find(({ id }) => id === reduced.id).priceGbp, 399_000);
  assert.equal(later.offers.length, 1);
});
