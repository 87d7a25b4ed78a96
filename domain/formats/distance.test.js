import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceBetween, formatMiles } from "./distance.js";

test("a degree of latitude is 111,195 m, and of longitude half that at 60°", () => {
  assert.equal(Math.round(distanceBetween({ lat: 51, lng: -1 }, { lat: 52, lng: -1 })), 111_195);
  assert.equal(Math.round(distanceBetween({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })), 55_597);
});

test("miles are whole", () => {
  assert.deepEqual([900, 1700, 17_700].map(formatMiles), ["under a mile", "1 mile", "11 miles"]);
});
