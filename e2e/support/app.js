import assert from "node:assert/strict";
import { after } from "node:test";
import { launchBrowser, newDevice } from "./browser.js";

let browser;
const uncaught = [];

after(async () => {
  await (await browser)?.close();
  assert.deepEqual(uncaught, [], "The app threw in the page");
});

/**
 * Opens the app at `path` on a fresh device, which closes with the server. `prepare(page)` runs
 * first, for a fake clock or an init script; the other options are Playwright's for a context.
 */
export const openApp = async (server, path = "/", { prepare, ...options } = {}) => {
  browser ??= launchBrowser();
  const page = await newDevice(await browser, { baseURL: server.origin, ...options });
  page.on("pageerror", (error) => uncaught.push(`${page.url()}: ${error.stack}`));
  server.closeFirst(() => page.context().close());
  await prepare?.(page);
  await page.goto(path);
  return page;
};
