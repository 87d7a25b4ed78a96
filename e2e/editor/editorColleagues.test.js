import assert from "node:assert/strict";
import { test } from "node:test";
import { makePicture } from "../../server/test/builders/pictures.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { answer, fill, heading, openEditor } from "../support/editor.js";
import { press, see, seeNo } from "../support/see.js";

/** Opens the Editor at `sectionOf(development, server)`. */
const setUp = async (t, sectionOf, fields) => {
  const server = await startServer(t);
  const development = await server.make.development(fields);
  const colleague = await server.make.editor({ displayName: "Sales desk" });
  const site = `/developments/${development.id}`;
  const stored = async () => (await colleague.get(`/editor${site}`)).body;
  const page = await openEditor(server, site + (await sectionOf(development, server)));
  return { server, development, colleague, page, stored };
};

test("two editors change different parts of one house type, and both are kept", async (t) => {
  const { server, development, page, stored } = await setUp(t, () => "/house-types");
  await press(page, /^The Alder/);
  await fill(page.getByRole("group", { name: "Floor 2" }), { "Width (m)": "3.3" });
  const [{ id, floorPlans }] = development.houseTypes;
  const imageUrl = await makePicture(server);
  const rooms = [...floorPlans[1].rooms, { name: "Bathroom", lengthM: 2, widthM: 1.9 }];
  const plain = ({ floorLabel, rooms }) => ({
    floorLabel,
    rooms: rooms.map(({ name, lengthM, widthM }) => ({ name, lengthM, widthM })),
  });
  await server.change.houseType(id, {
    floorPlans: [{ ...plain(floorPlans[0]), imageUrl }, plain({ ...floorPlans[1], rooms })],
  });

  await press(page, "Save");
  await see(page, "First floor · Bedroom 1 · Width (m)");
  await see(page, "Ground floor · Floor plan");
  await assertAccessible(page);
  await press(page, "Save my changes");
  await heading(page, "House types");

  const [ground, first] = (await stored()).houseTypes[0].floorPlans;
  assert.deepEqual(
    [ground.imageUrl, first.rooms.map(({ name, widthM }) => `${name} ${widthM}`)],
    [imageUrl, ["Bedroom 1 3.3", "Bathroom 1.9"]],
  );
});

test("two editors each add a plot to an offer, and then one ends it", async (t) => {
  const addOffer = async (development, { make }) => {
    await make.offer(development, { plotIds: [development.plots[0].id] });
    return "/offers";
  };
  const { server, development, page, stored } = await setUp(t, addOffer, { plots: [{}, {}, {}] });
  const plotIds = development.plots.map(({ id }) => id);
  await press(page, /^Stamp duty paid/);
  await press(page, "Plot 3", "checkbox");
  await server.change.offer((await stored()).offers[0].id, { plotIds: plotIds.slice(0, 2) });
  await press(page, "Save");
  await press(page, "Save my changes");
  await heading(page, "Offers");
  assert.deepEqual((await stored()).offers[0].plotIds.sort(), plotIds.sort());

  await assertAccessible(page);
  await press(page, "End now: Stamp duty paid");
  await answer(page, "End the offer");
  await see(page, /^Ended$/);
  assert.deepEqual((await server.guest.get("/developments")).body[0].offers, []);
});

test("the second editor to reserve a plot is told who was first", async (t) => {
  const { colleague, development, page } = await setUp(t, ({ plots }) => `/plots/${plots[0].id}`);
  await press(page, "Reserved", "radio");
  await colleague.patch(`/editor/plots/${development.plots[0].id}`, { status: "reserved" });
  await press(page, "Save");

  await see(page, "Sales desk has already marked plot 1 as reserved.");
  await seeNo(page, "Save my changes");
  await press(page, "Keep theirs");
  await press(page, "Save");
  await see(page, "No changes to save");
});

test("deleting a plot that a colleague has just reserved asks again", async (t) => {
  const { server, development, page, stored } = await setUp(t, () => "/plots");
  await press(page, /^Plot 1/);
  await press(page, "Delete this plot");
  await server.change.plot(development.plots[0].id, { status: "reserved" });
  await answer(page, "Delete");

  await see(page, /Status: Reserved/);
  await answer(page, "Keep it");
  assert.equal((await stored()).plots.length, 1);
});

test("a draft lists its stored slips, and deleting it asks again if a colleague has added to it", async (t) => {
  const { server, development, page } = await setUp(t, () => "", {
    status: "draft",
    lat: -1.308,
    lng: 51.06,
    plots: [{ plotNumber: "Plot 7", priceGbp: 450 }],
  });
  await see(page, "1 plot priced under £10,000");
  await press(page, "The position is outside the UK");
  await press(page, "Save");
  await see(page, "Latitude and longitude are the wrong way round.");
  await fill(page, { Latitude: "51.06", Longitude: "-1.308" });
  await press(page, "Save");
  await heading(page, "Larkfield Rise");
  await seeNo(page, "The position is outside the UK");

  await press(page, "Delete this draft");
  await server.make.plot(development, { plotNumber: "8" });
  await answer(page, "Delete");
  await answer(page, "Delete anyway");
  await see(page, "No developments yet");
});

test("a first price far from its house type's, and a reserved plot's new price, ask first", async (t) => {
  const { page, stored } = await setUp(t, () => "/plots", { plots: [{ status: "reserved" }] });
  await press(page, /^Plot 1/);
  await fill(page, { "Price (£)": "451000" });
  await press(page, "Save");
  await see(page, "Plot 1 is reserved, and its price would become £451,000.");
  await answer(page, "Change the price");
  await heading(page, "Plots");

  await press(page, "Add a plot");
  await fill(page, { "Plot number": "Plot 7", "Price (£)": "450" });
  await press(page, "Save");
  await see(page, /^Price must be a whole number from 10,000/);
  await fill(page, { "Price (£)": "45000" });
  await press(page, "Save");
  await see(page, "Plot 7 would be £45,000, and others of its house type are about £451,000.");
  await answer(page, "Set the price");
  await heading(page, "Plots");
  assert.equal((await stored()).plots[1].plotNumber, "7");
});
