import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { largestRoom, speakRoom } from "../homes/rooms.js";
import { formatFeet, formatSquareFeet, toFeetAndInches } from "./units.js";

test("metres become feet and whole inches, and twelve inches carry", () => {
  assert.deepEqual([4.2, 3.65].map(formatFeet), ["13′9″", "12′0″"]);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), (centimetres) => {
      const { feet, inches } = toFeetAndInches(centimetres / 100);
      return inches < 12 && Math.abs((feet * 12 + inches) * 2.54 - centimetres) <= 1.271;
    }),
    { seed: 1 },
  );
});

test("square feet are rounded to the nearest", () => {
  assert.deepEqual([97, 128].map(formatSquareFeet), ["1,044 ft²", "1,378 ft²"]);
});

test("a room is spoken in words", () => {
  assert.equal(
    speakRoom({ name: "Living room", lengthM: 4.2, widthM: 3.65 }),
    "Living room, 4.2 by 3.65 metres, 13 feet 9 inches by 12 feet",
  );
});

test("the largest room has the greatest area, not the longest wall", () => {
  const hall = { lengthM: 9, widthM: 1 };
  const bedroom = { lengthM: 4, widthM: 3 };
  assert.equal(largestRoom([{ rooms: [hall] }, { rooms: [bedroom] }]), bedroom);
  assert.equal(largestRoom([{ rooms: [] }]), null);
});
