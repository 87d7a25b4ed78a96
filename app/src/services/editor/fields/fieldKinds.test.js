import fc from "fast-check";
import { differences, number, pounds, toInputs, toValues } from "./fieldKinds";
import { houseTypeFields, offerFields } from "./recordFields";

const SEEDED = { seed: 7, numRuns: 300 };
const length = number("Length");
const price = pounds("Price");

test.each([
  ["4.2", 4.2],
  [" 4,20 ", 4.2],
  [".5", 0.5],
  ["−1.308", -1.308],
  ["", null],
  ["1,200", NaN],
  ["4.2 m", NaN],
  ["1e3", NaN],
])("the number %j is read as %p", (typed, value) => {
  expect(length.toValue(typed)).toBe(value);
});

test("a price that cannot be read is an error, and never an empty price", () => {
  expect(price.toValue("45o,000")).toBeNaN();
  expect(price.toValue(" ")).toBeNull();
});

test("every number and price comes back from its field unchanged", () => {
  const survives = (field) => (value) => field.toValue(field.toInput(value)) === value;
  const decimals = fc.integer({ min: -1.8e9, max: 1.8e9 }).map((whole) => whole / 1e7);
  fc.assert(fc.property(decimals, survives(length)), SEEDED);
  fc.assert(fc.property(fc.nat(100_000_000), survives(price)), SEEDED);
});

test("a record differs from its form's values only where it was edited", () => {
  const room = { id: "room", name: "Kitchen", lengthM: 3.9, widthM: 2.8 };
  const floor = { id: "floor", floorLabel: "Ground floor", imageUrl: null, rooms: [room] };
  const record = { name: "The Alder", bedrooms: 0, bathrooms: 1, areaM2: 100, floorPlans: [floor] };
  const inputs = toInputs(houseTypeFields, record);
  const edited = () => differences(houseTypeFields, record, toValues(houseTypeFields, inputs));

  inputs.areaM2 = "100.0";
  expect(edited()).toEqual([]);
  inputs.floorPlans[0].rooms[0].widthM = "2.9";
  expect(edited()).toEqual(["floorPlans"]);
});

test("an offer's plots are the same in any order, and none is the same as an empty list", () => {
  const fields = offerFields({ plots: [] });
  expect(differences(fields, { plotIds: ["b", "a"] }, { plotIds: ["a", "b"] })).toEqual([]);
  expect(differences(fields, { plotIds: null }, { plotIds: [] })).toEqual([]);
});
