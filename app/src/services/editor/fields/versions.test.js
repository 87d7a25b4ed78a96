import fc from "fast-check";
import { toInputs } from "./fieldKinds";
import { houseTypeFields, offerFields } from "./recordFields";
import { changesBetween, mergeVersions } from "./versions";

const room = (name, lengthM, widthM) => ({ name, lengthM, widthM });
const floor = (floorLabel, ...rooms) => ({ floorLabel, imageUrl: null, rooms });

const BASE = {
  name: "The Alder",
  areaM2: 97,
  floorPlans: [
    floor("Ground floor", room("Lounge", 4.2, 3.6), room("Kitchen", 3.9, 2.8), room("WC", 1.5, 1)),
    floor("First floor", room("Bedroom", 3.8, 3.1), room("Bedroom", 3, 2.5)),
    floor("Loft", room("Store", 2, 2.2)),
  ],
};

/** `edits` get the record, and the floors that it had before any of them. */
const edited = (...edits) => {
  const record = JSON.parse(JSON.stringify(BASE));
  const floors = record.floorPlans.map((each) => ({ floor: each, rooms: [...each.rooms] }));
  for (const edit of edits) edit(record, ...floors);
  return record;
};

const drop = (list, item) => list.splice(list.indexOf(item), 1);

// No two of these change the same thing.
const EDITS = [
  (record) => (record.areaM2 = 99),
  (_, ground) => (ground.floor.imageUrl = "/media/ground/screen.webp"),
  (_, ground) => (ground.floor.floorLabel = "Downstairs"),
  (_, ground) => drop(ground.floor.rooms, ground.rooms[0]),
  (_, ground) => (ground.rooms[1].name = "Kitchen and diner"),
  (_, ground) => (ground.rooms[1].widthM = 3.3),
  (_, ground) => (ground.rooms[2].lengthM = 1.7),
  (_, ground) => ground.floor.rooms.push(room("Study", 2.4, 2.1)),
  (_, _ground, first) => (first.floor.imageUrl = "/media/first/screen.webp"),
  (_, _ground, first) => (first.rooms[0].lengthM = 4),
  (_, _ground, first) => (first.rooms[1].widthM = 2.6),
  (record, _ground, _first, loft) => drop(record.floorPlans, loft.floor),
  (record) => record.floorPlans.push(floor("Cellar", room("Boot room", 5, 6))),
];

const merge = (theirs, mine) => mergeVersions(houseTypeFields, BASE, theirs, mine);
const expectSame = (one, other) =>
  expect(toInputs(houseTypeFields, one)).toEqual(toInputs(houseTypeFields, other));

test("however edits to different parts are shared between two editors, all are kept", () => {
  const owners = fc.array(fc.constantFrom("them", "me", "nobody"), {
    minLength: EDITS.length,
    maxLength: EDITS.length,
  });
  const keepsAll = (ownerOf) => {
    const by = (...people) =>
      edited(...EDITS.filter((_, index) => people.includes(ownerOf[index])));
    expectSame(merge(by("them"), by("me")), by("them", "me"));
  };
  fc.assert(fc.property(owners, keepsAll), { seed: 7, numRuns: 500 });
});

test("where both changed the same thing mine stands, and a floor that both added is one floor", () => {
  const setWidth = (widthM) => (_, ground) => (ground.rooms[0].widthM = widthM);
  const addCellar = (fields) => (record) =>
    record.floorPlans.push({ ...floor("Cellar"), ...fields });
  const [picture, rooms] = [{ imageUrl: "/media/cellar" }, { rooms: [room("Store", 1, 1)] }];
  expectSame(merge(edited(setWidth(3)), edited(setWidth(4))), edited(setWidth(4)));
  expectSame(merge(edited(EDITS[3]), edited(setWidth(4))), edited(setWidth(4)));
  expectSame(
    merge(edited(addCellar(picture)), edited(addCellar(rooms))),
    edited(addCellar({ ...picture, ...rooms })),
  );
});

test.each([
  ["ab", "abc", "abd", "abcd"],
  ["abc", "ab", "bcd", "bd"],
  ["", "a", "b", "ab"],
  ["a", "", "ab", ""],
  ["a", "ab", "", ""],
  // Nothing would be left, which would put the offer on every plot.
  ["ab", "a", "b", "b"],
])("an offer on plots %j, saved as %j and as %j, is on %j", (...lists) => {
  const [base, theirs, mine, merged] = lists.map((ids) => ({ plotIds: [...ids] }));
  const { plotIds } = mergeVersions(offerFields({ plots: [] }), base, theirs, mine);
  expect([...plotIds].sort()).toEqual(merged.plotIds);
});

test("a change inside a list is named by its floor and room", () => {
  const changes = changesBetween(houseTypeFields, BASE, edited(EDITS[3], EDITS[5], EDITS[7]));
  expect(changes.map(({ label, text }) => `${label}: ${text}`)).toEqual([
    "Ground floor · Lounge: Removed",
    "Ground floor · Kitchen · Width (m): 3.3",
    "Ground floor · Study: Added: Study (2.4 × 2.1 m)",
  ]);
});
