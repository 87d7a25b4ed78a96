import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DAY_MS,
  DEVELOPMENT,
  fromNow,
  HOUSE_TYPE,
  SALES_SUITE,
} from "../../test/builders/catalogue.js";
import { startServer } from "../../test/server.js";

const setUp = async (t, fields) => {
  const server = await startServer(t);
  const development = await server.make.development(fields);
  const editor = await server.make.editor({ displayName: "Sales desk" });
  const paths = {
    site: `/editor/developments/${development.id}`,
    plot: `/editor/plots/${development.plots[0].id}`,
  };
  return { ...server, development, editor, ...paths };
};

const refusal = ({ status, body }) => [status, ...Object.keys(body.error.fields ?? {})];

test("an editor takes a development from nothing to released", async (t) => {
  const { make, guest } = await startServer(t);
  const editor = await make.editor({ developmentIds: [] });
  const created = await editor.post("/editor/developments", {
    ...DEVELOPMENT,
    status: "published",
  });
  assert.deepEqual([created.status, created.body.status], [201, "draft"]);
  const site = `/editor/developments/${created.body.id}`;

  await editor.put(`${site}/sales-suite`, { ...SALES_SUITE, phone: "01632 960999" });
  const { body: houseType } = await editor.post(`${site}/house-types`, HOUSE_TYPE);
  const { body: plot } = await editor.post(`${site}/plots`, {
    houseTypeId: houseType.id,
    plotNumber: "7",
    status: "available",
    priceGbp: 329_995,
  });
  await editor.post(`${site}/offers`, {
    title: "Carpets",
    body: "Throughout.",
    startsAt: "2020-06-01T10:00:00+01:00",
    endsAt: fromNow(DAY_MS),
    plotIds: [plot.id],
  });
  await editor.post(`${site}/media`, {
    kind: "tour_web",
    url: "https://example.com/tour",
    title: "Tour",
  });
  await editor.patch(site, { status: "published", heroIsCgi: true });

  const { body: seen } = await guest.get(`/developments/${created.body.id}`);
  assert.deepEqual(
    [
      seen.fromPriceGbp,
      seen.heroIsCgi,
      seen.salesSuite.phone,
      seen.offers[0].startsAt,
      seen.offers[0].plotIds,
      seen.media[0].title,
    ],
    [329_995, true, "+441632960999", "2020-06-01T09:00:00.000Z", [plot.id], "Tour"],
  );
  assert.deepEqual(seen.houseTypes, [houseType]);
  assert.equal((await editor.get("/editor/developments")).body.length, 1);
});

test("only the legal status moves are accepted, and each change is recorded", async (t) => {
  const { editor, plot } = await setUp(t);
  const move = (status) => editor.patch(plot, { status, priceGbp: 440_000 });
  assert.deepEqual(refusal(await move("sold")), [409, "status"]);
  assert.deepEqual(refusal(await move("coming_soon")), [409, "status"]);
  for (const status of ["reserved", "available", "reserved", "sold", "sold"]) {
    assert.equal((await move(status)).body.priceGbp, 440_000);
  }
  assert.deepEqual(refusal(await move("reserved")), [409, "status"]);

  const { body: history } = await editor.get(`${plot}/history`);
  assert.deepEqual(
    history.map(({ status }) => status),
    ["sold", "reserved", "available", "reserved", "available"],
  );
  assert.deepEqual([history[3].previousPriceGbp, history[3].changedBy], [450_000, "Sales desk"]);
});

test("of two saves from the same reading, the second gets the first one's record", async (t) => {
  const { editor, development, site, plot } = await setUp(t);
  const [houseType] = development.houseTypes;
  const races = [
    [plot, development.plots[0], [{ priceGbp: 410_000 }, { priceGbp: 420_000 }]],
    [site, development, [{ town: "Romsey" }, { town: "Alton" }]],
    [`/editor/house-types/${houseType.id}`, houseType, [{ bedrooms: 4 }, { bedrooms: 5 }]],
  ];
  for (const [path, { updatedAt }, edits] of races) {
    const saves = await Promise.all(
      edits.map((edit) => editor.patch(path, { ...edit, expectedUpdatedAt: updatedAt })),
    );
    const [won, lost] = saves.sort((a, b) => a.status - b.status);
    assert.deepEqual([won.status, lost.status], [200, 409]);
    assert.deepEqual(lost.body.error.current, won.body);
  }
});

test("bad input is refused by field and changes nothing", async (t) => {
  const { editor, make, development, site, plot } = await setUp(t, {
    plots: [{}, { plotNumber: "12a" }],
  });
  const offer = await make.offer(development);
  const picture = await make.media(development);
  const before = (await editor.get(site)).body;
  const badRoom = { floorLabel: "Ground", rooms: [{ name: "Hall", lengthM: 0, widthM: 1 }] };
  const cases = [
    [plot, { priceGbp: 0 }, 400, "priceGbp"],
    [plot, { priceGbp: "450000" }, 400, "priceGbp"],
    [plot, { priceGbp: 410_000, hotspotX: 1.1 }, 400, "hotspotX"],
    [plot, { priceGbp: 410_000, plotNumber: " 12A " }, 409, "plotNumber"],
    [plot, [], 400, "body"],
    [site, { name: "a\u0000b", lat: 91 }, 400, "name", "lat"],
    [site, { name: null }, 400, "name"],
    [site, { status: "sold_out" }, 400, "status"],
    [site, { heroMediaUrl: "javascript:alert(1)" }, 400, "heroMediaUrl"],
    [site, { sitePlanImageUrl: "//example.com/plan.png" }, 400, "sitePlanImageUrl"],
    [site, { publishAt: fromNow(DAY_MS) }, 400, "publishAt"],
    [site, { status: "draft", publishAt: fromNow(-DAY_MS) }, 400, "publishAt"],
    [`/editor/offers/${offer.id}`, { endsAt: offer.startsAt }, 400, "endsAt"],
    [`/editor/offers/${offer.id}`, { startsAt: "2027-02-30T10:00:00Z" }, 400, "startsAt"],
    [`/editor/media/${picture.id}`, { kind: "tour_web" }, 400, "url"],
    [
      `/editor/house-types/${development.houseTypes[0].id}`,
      { floorPlans: [badRoom] },
      400,
      "floorPlans.0.rooms.0.lengthM",
    ],
    ["/editor/plots/12", {}, 400, "id"],
  ];
  for (const [path, body, ...expected] of cases) {
    assert.deepEqual(refusal(await editor.patch(path, body)), expected, JSON.stringify(body));
  }
  assert.deepEqual((await editor.get(site)).body, before);
});

test("a change touches only the fields that it names", async (t) => {
  const { editor, development, plot } = await setUp(t, {
    plots: [{ completionNote: "Spring", parking: "Garage" }],
  });
  const { body } = await editor.patch(plot, { parking: " " });
  assert.deepEqual([body.parking, body.completionNote, body.priceGbp], [null, "Spring", 450_000]);

  const [{ id, floorPlans }] = development.houseTypes;
  const patch = async (fields) =>
    (await editor.patch(`/editor/house-types/${id}`, fields)).body.floorPlans;
  assert.deepEqual(await patch({ name: "The Birch" }), floorPlans);
  assert.deepEqual(await patch({ floorPlans: [{ floorLabel: "Flat" }] }), [
    { ...floorPlans[0], floorLabel: "Flat", rooms: [] },
  ]);
});

test("deleting never leaves a plot without a type, nor widens an offer to every plot", async (t) => {
  const { editor, make, development, site, plot } = await setUp(t, { plots: [{}, {}] });
  const [first, second] = development.plots;
  const offer = await make.offer(development, { plotIds: [first.id, second.id] });
  const remove = async (path) => (await editor.delete(path)).status;
  const houseType = `/editor/house-types/${first.houseTypeId}`;

  assert.equal(await remove(houseType), 409);
  assert.deepEqual([await remove(plot), await remove(plot)], [204, 404]);
  assert.deepEqual((await editor.get(site)).body.offers[0].plotIds, [second.id]);
  assert.equal(await remove(`/editor/plots/${second.id}`), 409);
  for (const path of [`/editor/offers/${offer.id}`, `/editor/plots/${second.id}`, houseType]) {
    assert.equal(await remove(path), 204);
  }
});
