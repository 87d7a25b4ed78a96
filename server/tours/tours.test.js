import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../test/server.js";

test("the panorama page and everything that it loads come from this server", async (t) => {
  const { origin } = await startServer(t);
  const address = `${origin}/tours/panorama.html?picture=/media/a/zoom.webp`;
  const page = await fetch(address);
  assert.match(page.headers.get("content-type"), /^text\/html/);

  const links = [...(await page.text()).matchAll(/(?:src|href)="([^"]+)"/g)];
  assert.equal(links.length, 3);
  for (const [, link] of links) {
    const url = new URL(link, address);
    assert.equal(url.origin, origin);
    const file = await fetch(url);
    assert.match(file.headers.get("content-type"), /javascript|css/, link);
    assert.notEqual(await file.text(), "");
  }
});
