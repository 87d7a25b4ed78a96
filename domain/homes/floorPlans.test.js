import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { alignFloors, floorPlansOf, relativeSides } from "./floorPlans.js";

const align = (...homes) =>
  alignFloors(homes.map((labels) => labels.map((floorLabel) => ({ floorLabel })))).map(
    ({ plans }) => plans.map((plan) => plan?.floorLabel ?? null),
  );

test("a plot has floor plans only from a house type that agrees with it", () => {
  const size = { bedrooms: 3, bathrooms: 2, areaM2: 97 };
  const houseTypes = [{ id: "alder", ...size, floorPlans: [] }];
  const plot = { houseTypeId: "alder", ...size };
  assert.equal(floorPlansOf(plot, houseTypes), houseTypes[0].floorPlans);
  assert.equal(floorPlansOf({ ...plot, areaM2: 120 }, houseTypes), null);
  assert.equal(floorPlansOf({ ...plot, houseTypeId: "oak" }, houseTypes), null);
  assert.equal(floorPlansOf(plot, undefined), null);
});

test("floors line up by name, from the bottom up", () => {
  assert.deepEqual(align(["First floor", "Loft"], ["1st Floor plan", "GROUND-FLOOR"], []), [
    [null, "GROUND-FLOOR", null],
    ["First floor", "1st Floor plan", null],
    ["Loft", null, null],
  ]);
});

test("flats on different floors are still side by side", () => {
  assert.deepEqual(align(["First floor"], ["Third floor"]), [["First floor", "Third floor"]]);
});

test("every plan appears once, in its own home's column", () => {
  const label = fc.constantFrom("Ground floor", "ground", "First floor", "Loft", "Floor", "Garage");
  const homes = fc.array(fc.array(label, { maxLength: 4 }), { minLength: 1, maxLength: 3 });
  const losesNothing = (all) =>
    all.forEach((labels, home) => {
      const column = align(...all).flatMap((row) => row[home] ?? []);
      assert.deepEqual(column.sort(), [...labels].sort());
    });
  fc.assert(fc.property(homes, losesNothing), { seed: 1 });
});

test("drawings cover areas in proportion to their floors, whatever their shapes", () => {
  const drawings = [{ areaM2: 38, aspect: 0.75 }, { areaM2: 64, aspect: 1.25 }, null];
  const [small, large, none] = relativeSides(drawings);
  assert.deepEqual([large, none], [1, 0]);
  assert.equal(((small ** 2 * 0.75) / (large ** 2 / 1.25)).toFixed(6), (38 / 64).toFixed(6));
});
