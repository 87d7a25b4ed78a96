import assert from "node:assert/strict";
import { test } from "node:test";
import { readLink } from "./links.js";
import { CLAIMED_PATHS, PUBLIC_PAGES } from "./publicLinks.js";

const ID = "3f2a9c1b-7d4e-4a6f-9b21-0c5d8e7f6a10";

const isClaimed = (link) =>
  CLAIMED_PATHS.some((path) =>
    path.endsWith("*") ? link.startsWith(path.slice(0, -1)) : link === path,
  );

test("every public page is claimed for the app, and survives a full stop", () => {
  for (const page of PUBLIC_PAGES) {
    const link = page.replace(/:\w+/g, ID);
    assert.ok(isClaimed(link), link);
    assert.deepEqual(readLink(`${link}.`), { link });
    assert.deepEqual(readLink(`${link}?a=1,2.`), { link: `${link}?a=1,2` });
  }
});

test("the server's own paths are left to the browser", () => {
  const paths = ["/api/plots", "/media/a.jpg", "/tours/panorama.html", "/editor/inbox"];
  assert.deepEqual(paths.filter(isClaimed), ["/editor/inbox"]);
});
