import assert from "node:assert/strict";
import { test } from "node:test";
import { highlightsOf } from "./nearby.js";

const kindsShown = (kinds) => highlightsOf(kinds.map((kind) => ({ kind }))).map((p) => p.kind);
const buses = (count) => Array(count).fill("bus");

test("a group shows its nearest five, and the nearest station of each kind", () => {
  assert.deepEqual(kindsShown([...buses(40), "rail", "rail", "ferry"]), [
    ...buses(5),
    "rail",
    "ferry",
  ]);
  assert.deepEqual(kindsShown(["rail", ...buses(9), "rail"]), ["rail", ...buses(4)]);
});
