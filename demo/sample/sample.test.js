import assert from "node:assert/strict";
import { test } from "node:test";
import { hotspotsOf } from "../pictures/sitePlan.js";
import { text } from "../render/svg.js";
import { fromPlace, rectangle } from "../site/geometry.js";
import { isOnLot, isOnStreet, layOutSite } from "../site/layout.js";
import { DEVELOPMENTS } from "./developments.js";
import { floorsOf } from "./floors.js";
import { HOUSE_TYPES } from "./houseTypes.js";

for (const development of DEVELOPMENTS) {
  test(`${development.name} has 20 to 120 houses, each on its own land and on the plan`, () => {
    const site = layOutSite(development);
    assert.ok(site.lots.length >= 20 && site.lots.length <= 120);
    for (const lot of site.lots) {
      const corners = rectangle(0.1 - lot.width / 2, 0, lot.width - 0.2, lot.depth).map(
        fromPlace(lot),
      );
      assert.ok(!corners.some((corner) => isOnStreet(corner, site.streets)));
      const middle = fromPlace(lot)([0, lot.depth / 2]);
      assert.deepEqual(
        site.lots.filter((other) => isOnLot(middle, other)),
        [lot],
      );
    }
    assert.ok(
      hotspotsOf(site)
        .flatMap(Object.values)
        .every((share) => share > 0.03 && share < 0.97),
    );
  });
}

const overlaps = (a, b) =>
  a.x < b.x + b.lengthM && b.x < a.x + a.lengthM && a.y < b.y + b.widthM && b.y < a.y + a.widthM;

for (const houseType of Object.values(HOUSE_TYPES)) {
  test(`${houseType.name}'s rooms fit inside it, and it has the bedrooms it claims`, () => {
    const floors = floorsOf(houseType);
    for (const { rooms } of floors) {
      for (const room of rooms) {
        assert.ok(room.x + room.lengthM < houseType.width + 0.01, room.name);
        assert.ok(room.y + room.widthM < houseType.depth + 0.01, room.name);
        assert.deepEqual(
          rooms.filter((other) => overlaps(room, other)),
          [room],
        );
      }
    }
    const count = (pattern) => floors[1].rooms.filter(({ name }) => pattern.test(name)).length;
    assert.equal(count(/Bedroom/), houseType.bedrooms);
    assert.equal(count(/Bathroom|En suite/), houseType.bathrooms);
  });
}

test("The Alder's living room is 4.20 m long", () => {
  const [{ name, lengthM }] = floorsOf(HOUSE_TYPES.alder)[0].rooms;
  assert.deepEqual([name, lengthM], ["Living room", 4.2]);
});

test("lettering is a valid path wherever it is set", () => {
  for (let x = 0; x < 600; x += 2.5) {
    assert.doesNotMatch(text("Utility 5.20 × 3.20 m", x, 160, 24, "#000"), /NaN|undefined/);
  }
});
