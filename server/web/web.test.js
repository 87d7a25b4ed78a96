import assert from "node:assert/strict";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { brotliCompressSync } from "node:zlib";
import { startServer } from "../test/server.js";

const HASH = "0123456789abcdef0123456789abcdef";
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const FONT = `/assets/node_modules/@expo-google-fonts/inter/Inter.${HASH}.ttf`;
const FILES = {
  "/index.html": "the app",
  [SCRIPT]: "code",
  [`${SCRIPT}.br`]: brotliCompressSync("code"),
  [FONT]: "font",
};

const serveBuild = async (t) => {
  const webDir = await mkdtemp(path.join(tmpdir(), "new-homes-web-"));
  t.after(() => rm(webDir, { recursive: true }));
  for (const [name, content] of Object.entries(FILES)) {
    await mkdir(path.dirname(webDir + name), { recursive: true });
    await writeFile(webDir + name, content);
  }
  const { origin } = await startServer(t, { settings: { webDir } });
  return (address) => fetch(origin + address, { headers: { "accept-encoding": "br, gzip" } });
};

test("every link opens the app, which is checked afresh each time", async (t) => {
  const get = await serveBuild(t);
  for (const link of ["/", "/search", "/editor/", "/plots/12?from=a.b", "/developments/12/tours"]) {
    const response = await get(link);
    assert.deepEqual([response.status, await response.text()], [200, "the app"], link);
    assert.equal(response.headers.get("cache-control"), "no-cache");
    assert.match(response.headers.get("content-security-policy"), /default-src 'self'/);
  }
});

test("a link with punctuation run into it opens the app too", async (t) => {
  const get = await serveBuild(t);
  for (const link of ["/plots/12", "/developments/12/site", "/search"]) {
    for (const junk of [".", "...", ").", "%", "%2", "%E2%80", "%20", "%00", "/.", "%?from=sign"]) {
      const response = await get(link + junk);
      assert.deepEqual([response.status, await response.text()], [200, "the app"], link + junk);
    }
  }
  assert.equal((await (await get("/api/plots%")).json()).error.code, "invalid");
});

test("hashed files are kept for good, and sent compressed where the build made a copy", async (t) => {
  const get = await serveBuild(t);
  const [script, font] = [await get(SCRIPT), await get(FONT)];
  assert.deepEqual([await script.text(), await font.text()], ["code", "font"]);
  assert.equal(script.headers.get("content-encoding"), "br");
  for (const { headers } of [script, font]) assert.match(headers.get("cache-control"), /immutable/);
});

test("a missing file or route is a 404 and not the app", async (t) => {
  const get = await serveBuild(t);
  for (const address of [
    "/api/nothing",
    "/api",
    "/_expo/static/old.js",
    "/favicon.png",
    "/.well-known/assetlinks.json",
    "/assets/",
    "/media/x",
  ]) {
    const response = await get(address);
    assert.deepEqual(
      [response.status, (await response.json()).error.code],
      [404, "not_found"],
      address,
    );
  }
});
