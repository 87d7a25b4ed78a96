import assert from "node:assert/strict";
import { test } from "node:test";
import { makePicture } from "../../server/test/builders/pictures.js";
import { loadPlaces } from "../../server/test/builders/places.js";
import { startServer } from "../../server/test/server.js";
import { viewingRequest } from "../../server/test/builders/viewings.js";
import { openApp } from "../support/app.js";
import { openEditor } from "../support/editor.js";
import { everyScreen, fillCatalogue } from "../support/screens.js";
import { press, see } from "../support/see.js";
import { visit } from "../support/visit.js";

const MARKUP = ` "'></title><s>&amp;%s$& 🏡`;

/** Whatever a person can read or hear on the page, with the elements that markup has made. */
const readPage = (page) =>
  page.evaluate(() => ({
    words: [
      document.body.textContent,
      ...[...document.querySelectorAll("input, textarea")].map(({ value }) => value),
    ].join("\n"),
    injected: [...document.querySelectorAll("s")].map(({ outerHTML }) => outerHTML),
  }));

test("markup, quotes and emoji stay text on every screen", async (t) => {
  const server = await startServer(t);
  const typed = [];
  const decorate = (words) => typed[typed.push(words + MARKUP) - 1];
  const records = await fillCatalogue(server, await makePicture(server), decorate);
  const { development, tour } = records;
  const { id, name, lat, lng } = development;
  const school = decorate("St Mary’s");
  await loadPlaces(server, [
    { category: "school", kind: null, name: school, lat: lat + 0.01, lng },
  ]);
  const request = viewingRequest(development, { name: decorate("Sam"), message: decorate("Hi") });
  assert.equal((await server.guest.post("/viewing-requests", request)).status, 201);

  let seen = "";
  const look = async (page, where) => {
    const { words, injected } = await readPage(page);
    assert.deepEqual(injected, [], where);
    seen += words;
  };

  const guest = await openApp(server, `/plots/${development.plots[0].id}`);
  await press(guest, /^Save plot/);
  await press(guest, "Add to compare");
  // These are below the fold, so they come a moment after the rest of a screen.
  await see(guest, /^Garage/);
  await look(guest, "the listing facts");
  const pages = { guest, editor: await openEditor(server) };
  for (const { person, path, shows } of everyScreen(records)) {
    await visit(pages[person], path);
    await see(pages[person], shows);
    await look(pages[person], path);
  }
  assert.deepEqual(
    typed.filter((words) => !seen.includes(words)),
    [],
  );

  await t.test("in the maps' pins", async () => {
    await visit(guest, "/");
    await guest.locator(".map-pin").and(guest.getByLabel(name)).waitFor();
    await look(guest, "the regional map");
    await visit(guest, `/developments/${id}/nearby`);
    await press(guest, "Map", "radio");
    await guest.locator(".map-pin").and(guest.getByLabel(school)).click();
    await see(guest, school);
    await look(guest, "the nearby map");
  });

  await t.test("in the page's title and a mail's subject", async () => {
    await visit(guest, `/developments/${id}/contact`);
    await guest.waitForFunction((title) => document.title === title, `${name} · New Homes`);
    // Stopped in the page, so that no mail program opens.
    await guest.evaluate(() => {
      window.navigation.addEventListener("navigate", (event) => {
        window.leftFor = event.destination.url;
        event.preventDefault();
      });
    });
    await press(guest, "E-mail");
    const link = new URL(await (await guest.waitForFunction(() => window.leftFor)).jsonValue());
    assert.deepEqual([...link.searchParams], [["subject", name]]);
  });

  await t.test("in the panorama page, whose address anyone can write", async () => {
    await guest.goto(`/developments/${id}/tours/${tour.id}`);
    await guest.getByTitle(tour.title).waitFor();
    await guest.goto(`/tours/panorama.html?picture=${encodeURIComponent(`/media/${MARKUP}`)}`);
    await guest.locator(".pnlm-error-msg").waitFor();
    await look(guest, "the panorama page");
  });
});
