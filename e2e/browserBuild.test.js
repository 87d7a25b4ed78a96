import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../server/test/server.js";
import { openApp } from "./support/app.js";
import { press, see } from "./support/see.js";

test("the browser build reopens with the server out of reach, forms included", async (t) => {
  const server = await startServer(t);
  const { plots } = await server.make.development();
  const page = await openApp(server, `/plots/${plots[0].id}`, { serviceWorkers: "allow" });
  await see(page, "13′9″ × 12′0″");
  await page.evaluate(() => navigator.serviceWorker.ready);

  server.faults.add({ path: /./, drop: true });
  await page.context().setOffline(true);
  await page.reload();

  await see(page, "£450,000");
  await see(page, /^Offline – prices and availability as of/);
  await press(page, "Arrange a viewing");
  await page.getByRole("textbox", { name: /name/i }).waitFor();
});

test("a first visit downloads one icon font, and no editor code or panorama viewer", async (t) => {
  const server = await startServer(t);
  await server.make.development();
  const urls = [];
  const prepare = (page) => page.on("request", (request) => urls.push(request.url()));
  const page = await openApp(server, "/", { prepare });
  await see(page, "From £450,000");
  await page.evaluate(() => document.fonts.ready);

  assert.deepEqual(
    urls.filter((url) => /Editor|pannellum/.test(url)),
    [],
  );
  assert.deepEqual(
    urls.filter((url) => url.endsWith(".ttf") && !url.includes("Ionicons")),
    [],
  );
});

test("the code needed for the first price stays under 750 KB", async (t) => {
  const server = await startServer(t);
  const page = await openApp(server, "/");

  const sizes = await page.evaluate(() =>
    [...document.querySelectorAll("script[defer]")].map(
      ({ src }) => performance.getEntriesByName(src)[0].encodedBodySize,
    ),
  );

  const bytes = sizes.reduce((sum, size) => sum + size, 0);
  assert.ok(bytes > 0 && bytes < 750_000, `${bytes} bytes`);
});
