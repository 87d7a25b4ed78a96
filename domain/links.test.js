import assert from "node:assert/strict";
import { test } from "node:test";
import { URL } from "node:url";
import fc from "fast-check";
import { readLink, tidyLink } from "./links.js";

const ID = "3f2a9c1b-7d4e-4a6f-9b21-0c5d8e7f6a10";
const TWIN = "3f2a9c1b-ffff-4a6f-9b21-0c5d8e7f6a10";

test("whatever follows a whole id, the link opens its record", () => {
  for (const kind of ["plots", "developments"]) {
    for (const junk of ["", ".", "%", "%25", "%E2%80%A6", ").", "/", "and", "/flo", "#top", "?"]) {
      assert.deepEqual(readLink(`/${kind}/${ID}${junk}`), { link: `/${kind}/${ID}` }, junk);
    }
    assert.deepEqual(readLink(`${kind}/${ID.toUpperCase()}`), { link: `/${kind}/${ID}` });
  }
});

test("a link keeps its page and its query", () => {
  const links = [
    "/",
    "/search?town=Caf%C3%A9",
    `/plots/${ID}/floor-plan?floorPlanId=${TWIN}`,
    `/developments/${ID}/contact?plotId=${TWIN}`,
    `/developments/${ID}/tours/${TWIN}`,
    `/editor/developments/${ID}/plots/new`,
  ];
  for (const link of links) {
    assert.deepEqual([readLink(link), readLink(`${link}.`)], [{ link }, { link }]);
  }
  assert.equal(readLink(`/developments/${ID}/tours/3f2a`).link, `/developments/${ID}/tours`);
});

test("an id that is cut short is mended only when it fits one record", () => {
  const mendOf = (length) => readLink(`/plots/${ID.slice(0, length)}...`).cutShort.mend;
  assert.equal(mendOf(35)([ID, TWIN]), `/plots/${ID}`);
  assert.equal(mendOf(8)([ID]), `/plots/${ID}`);
  assert.equal(mendOf(8)([ID, TWIN]), null);
  assert.equal(mendOf(20)([TWIN]), null);
  assert.equal(mendOf(7), null);
  assert.deepEqual(readLink("/developments"), { cutShort: { kind: "developments", mend: null } });
});

test("a tidied link stays on this server, and its path can be decoded", () => {
  const piece = fc.constantFrom("/", "\\", "%", ".", "?", ":", "@", "#", "a", "example.com");
  const staysHere = (pieces) => {
    const { origin, pathname } = new URL(tidyLink(pieces.join("")), "https://homes.test");
    assert.deepEqual([origin, decodeURIComponent(pathname)], ["https://homes.test", pathname]);
  };
  fc.assert(fc.property(fc.array(piece), staysHere), { seed: 1, numRuns: 500 });
});
