import assert from "node:assert/strict";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { fromUkClock } from "../../domain/formats/ukTime.js";
import { startServer } from "../../server/test/server.js";
import { dayFromToday } from "../../server/test/builders/viewings.js";
import { assertAccessible } from "../support/accessibility.js";
import * as editor from "../support/editor.js";
import { eventually } from "../support/lists.js";
import { press, see, seeNo } from "../support/see.js";

const { answer, aPicture, fill, heading, openEditor, pickFile, saveTo, upload } = editor;

const setUp = async (t, section, fields) => {
  const server = await startServer(t);
  const development = await server.make.development(fields);
  const colleague = await server.make.editor();
  const stored = async () => (await colleague.get(`/editor/developments/${development.id}`)).body;
  const page = await openEditor(server, `/developments/${development.id}/${section}`);
  return { server, development, page, stored };
};

test("an offer takes UK times and chosen plots", async (t) => {
  const { development, page, stored } = await setUp(t, "offers", { plots: [{}, {}] });
  await press(page, "Add an offer");
  await fill(page, { Title: "Carpets included", Details: "In every room." });
  await page.getByLabel("End date").fill(dayFromToday(-2));
  await press(page, "Plot 2", "checkbox");
  await press(page, "Save");
  await see(page, "The end must be after the start.");
  await assertAccessible(page);

  await page.getByLabel("End date").fill(dayFromToday(180));
  await saveTo(page, "Offers");
  await see(page, "Running");
  await assertAccessible(page);
  const [{ endsAt, plotIds }] = (await stored()).offers;
  assert.equal(endsAt, fromUkClock({ day: dayFromToday(180), time: "23:59" }));
  assert.deepEqual(plotIds, [development.plots[1].id]);

  await press(page, /^Carpets included/);
  await press(page, "All plots", "checkbox");
  await saveTo(page, "Offers");
  assert.equal((await stored()).offers[0].plotIds, null);
});

test("pictures and tour pages are added, put in order and deleted", async (t) => {
  const { page, stored } = await setUp(t, "media");
  const titles = async () => (await stored()).media.map(({ title }) => title);

  await press(page, "Add a picture or tour");
  await fill(page, { Title: "The green" });
  await press(page, "Save");
  await see(page, "Choose a file.");
  await upload(page, "File");
  await assertAccessible(page);
  await saveTo(page, "Pictures and tours");

  await press(page, "Add a picture or tour");
  await press(page, "Tour page", "radio");
  await fill(page, { Title: "Show home", "Tour page address": "https://tours.example/1" });
  await saveTo(page, "Pictures and tours");
  await assertAccessible(page);

  await press(page, "Move Show home up");
  await eventually(async () => assert.deepEqual(await titles(), ["Show home", "The green"]));
  await press(page, /^The green/);
  await press(page, "Delete this item");
  await answer(page, "Delete");
  await heading(page, "Pictures and tours");
  assert.deepEqual(await titles(), ["Show home"]);
});

test("an upload that is refused says why, and one that stalls or fails can be stopped or retried", async (t) => {
  const { server, page } = await setUp(t, "media/new");
  const picture = await aPicture();
  const uploads = { method: "POST", path: "/editor/media", times: 1 };

  await pickFile(page, "Choose: File", { ...picture, buffer: Buffer.from("<script></script>") });
  await see(page, /JPEG/);

  server.faults.add({ ...uploads, hang: true });
  await pickFile(page, "Choose: File", picture);
  await page.getByRole("progressbar", { name: "Uploading: File" }).waitFor();
  await see(page, "Preparing it for buyers…");
  assert.ok(await page.getByRole("button", { name: "Save" }).isDisabled());
  await assertAccessible(page);
  await press(page, "Cancel: File");

  server.faults.add({ ...uploads, status: 500 });
  await pickFile(page, "Choose: File", picture);
  await press(page, "Try again: File");
  await page.getByRole("button", { name: "Replace: File" }).waitFor();
});

test("a house type's rooms are edited in place, with each error beside its field", async (t) => {
  const { page, stored } = await setUp(t, "house-types");
  await press(page, /^The Alder/);
  const ground = page.getByRole("group", { name: "Floor 1" });
  await press(ground, "Remove room 1");
  await fill(ground, { "Length (m)": "390" });
  await press(page, "Save");
  await see(ground, "Length must be a number from 0.1 to 100.");

  await fill(ground, { "Length (m)": "3.95" });
  await saveTo(page, "House types");
  const [{ floorPlans }] = (await stored()).houseTypes;
  assert.deepEqual(
    floorPlans.map(({ rooms }) => rooms.map(({ name, lengthM }) => `${name} ${lengthM}`)),
    [["Kitchen 3.95"], ["Bedroom 1 3.8"]],
  );

  await press(page, /^The Alder/);
  await press(page, "Delete this house type");
  await answer(page, "Delete");
  await see(page, "The Alder is the house type of 1 plot, so it cannot be deleted.");
});

test("a price list shows its errors, sets warnings apart, and is previewed again if a plot changes", async (t) => {
  const { server, development, page, stored } = await setUp(t, "price-list", {
    plots: [{}, { status: "reserved" }],
  });
  const csv = (...rows) => ({
    name: "prices.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(["Plot,House type,Price,Status", ...rows].join("\n")),
  });

  await pickFile(
    page,
    "Choose a file",
    fileURLToPath(new URL("../../app/assets/icon.png", import.meta.url)),
  );
  await page.getByRole("alert").filter({ hasText: "CSV" }).waitFor();
  await pickFile(page, "Choose a file", csv("1,,440000,", "2,,450000,Gone"));
  await see(page, "Row 3 · Plot 2");
  await seeNo(page, "Apply");

  const rows = ["1,,440000,", "2,,,Available", "3,The Alder,460k,"];
  await pickFile(page, "Choose another file", csv(...rows));
  for (const words of ["1 warning to check", "3 changes", "£450,000 → £440,000"])
    await see(page, words);
  await assertAccessible(page);

  await server.change.plot(development.plots[0].id, { priceGbp: 445_000 });
  await press(page, "Apply");
  await answer(page, "Apply the list");
  await see(page, "£445,000 → £440,000");
  assert.equal((await stored()).plots.length, 2);

  await press(page, "Apply");
  await answer(page, "Apply the list");
  await see(page, "3 plots updated");
  assert.deepEqual(
    (await stored()).plots.map(({ priceGbp, status }) => `${priceGbp} ${status}`),
    ["440000 available", "450000 available", "460000 available"],
  );
});
