import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { PUBLIC_PAGES } from "../../domain/publicLinks.js";
import { makePicture } from "../../server/test/builders/pictures.js";
import { startServer } from "../../server/test/server.js";
import { assertAccessible } from "../support/accessibility.js";
import { openApp } from "../support/app.js";
import { LAN_HOST } from "../support/browser.js";
import { fillCatalogue } from "../support/screens.js";
import { press, see } from "../support/see.js";

test("every public link opens a screen of its own", async (t) => {
  const server = await startServer(t);
  const { development, tour } = await fillCatalogue(server, await makePicture(server));
  const ids = { developmentId: development.id, plotId: development.plots[0].id, mediaId: tour.id };
  const page = await openApp(server);
  for (const pattern of PUBLIC_PAGES) {
    const link = pattern.replace(/:(\w+)/g, (_match, name) => ids[name]);
    await page.goto(link);
    // The navigator has set both the title and the address once its first screen has a name.
    await page.waitForFunction(() => document.title.endsWith(" · New Homes"));
    assert.doesNotMatch(await page.title(), /not found/, link);
    assert.equal(new URL(page.url()).pathname, link);
  }
});

test("an unknown link says so, and leads to the map", async (t) => {
  const server = await startServer(t);
  await server.make.development();
  const page = await openApp(server, "/homes/for-sale");
  await see(page, "We can’t find that page");
  await assertAccessible(page);
  await press(page, "Explore the map");
  await see(page, "From £450,000");
});

test("over plain http, Share shows the link to copy", async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development();
  const link = `${server.origin.replace("127.0.0.1", LAN_HOST)}/plots/${plots[0].id}`;
  const page = await openApp(server, link);
  const pressed = press(page, "Share");
  const [dialog] = await once(page, "dialog");
  assert.equal(dialog.defaultValue(), link);
  await Promise.all([dialog.dismiss(), pressed]);
});

test("a link that is cut short, or has punctuation run into it, opens what it still names", async (t) => {
  const server = await startServer(t);
  const { id, plots } = await server.make.development();
  const link = `/plots/${plots[0].id}`;
  const page = await openApp(server, link.slice(0, 12));
  await see(page, "This link is damaged");
  await assertAccessible(page);

  for (const damaged of [`${link}.`, `${link}%`, link.slice(0, -5)]) {
    await page.goto(damaged);
    await see(page, "Plot 1 · The Alder");
    await page.waitForURL(link);
  }
  await page.goto(`/developments/${id.slice(0, 20)}%`);
  await see(page, "From £450,000");
  await page.waitForURL(`/developments/${id}`);
});
