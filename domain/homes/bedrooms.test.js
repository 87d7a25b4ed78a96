import assert from "node:assert/strict";
import { test } from "node:test";
import * as bedrooms from "./bedrooms.js";

test("a home with no bedroom is a studio in every wording", () => {
  const { bedroomsFigure, bedroomsTag, bedroomsChoice, bedroomsInFull } = bedrooms;
  const words = (count) =>
    [bedroomsFigure, bedroomsTag, bedroomsChoice, bedroomsInFull].map((word) => word(count));
  assert.deepEqual(words(0), Array(4).fill("Studio"));
  assert.deepEqual(words(1), ["1", "1 bed", "1 bed", "1 bedroom"]);
  assert.deepEqual(words(3), ["3", "3 bed", "3 beds", "3 bedrooms"]);
});

test("ranges and lists name a studio too", () => {
  const { bedroomsRange, bedroomsChoices } = bedrooms;
  assert.equal(bedroomsRange(0, 0), "Studio");
  assert.equal(bedroomsRange(0, 1), "Studio to 1 bedroom");
  assert.equal(bedroomsRange(2, 4), "2–4 bedrooms");
  assert.equal(bedroomsChoices([0]), "Studio");
  assert.equal(bedroomsChoices([3, 0, 2]), "Studio, 2, 3 beds");
});
