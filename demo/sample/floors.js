export const PARTITION = 0.1;
const STAIR_WIDTH = 0.85;

const toCentimetres = (metres) => Math.round(metres * 100) / 100;

/**
 * A room between two corners, measured from the back left of the house. Its door is
 * [wall, metres along that wall]. Whatever no room covers is the hall or landing.
 */
const room = (name, [left, top, right, bottom], door) => ({
  name,
  x: left,
  y: top,
  lengthM: toCentimetres(right - left),
  widthM: toCentimetres(bottom - top),
  door,
});
const after = (edge) => edge + PARTITION;

function sideHall({ width, depth, living: [livingLength, livingWidth], bedrooms }) {
  const middle = depth - livingWidth - PARTITION;
  const hall = after(livingLength);
  const stairs = { x: width - STAIR_WIDTH, y: after(middle), width: STAIR_WIDTH, depth: 2.1 };
  const split = width * 0.55;
  const hasUtility = width > 6;
  const kitchenEnd = hasUtility ? hall + 0.9 : width;
  const ground = [
    room("Living room", [0, after(middle), livingLength, depth], ["right", 0.3]),
    room("Kitchen / dining", [0, 0, kitchenEnd, middle], ["front", hall + 0.05]),
    hasUtility && room("Utility", [after(kitchenEnd), 0, width, middle], ["left", middle - 0.85]),
    room("WC", [width - STAIR_WIDTH, depth - 1.35, width, depth], ["left", 0.05]),
  ];
  const backRooms =
    bedrooms === 2
      ? [room("Bedroom 2", [0, 0, width, 2.75], ["front", hall])]
      : [
          room("Bedroom 2", [0, 0, split, 2.9], ["front", split - 0.85]),
          room("Bedroom 3", [after(split), 0, width, 2.9], ["front", 0.15]),
        ];
  const first = [
    bedrooms === 2
      ? room("Bedroom 1", [0, 2.85, livingLength, depth], ["right", 0.3])
      : room("Bedroom 1", [0, 4.3, livingLength, depth], ["back", livingLength - 0.9]),
    ...backRooms,
    room("Bathroom", [hall, depth - 1.8, width, depth], ["back", 0.1]),
    bedrooms > 2 && room("En suite", [0, 3, 2.15, 4.2], ["front", 1.35]),
  ];
  return { ground, first, stairs, passage: [hall + 0.55, middle + 1.3], frontDoor: hall + 0.1 };
}

function centreHall({ width, depth, living: [livingLength, livingWidth] }) {
  const middle = depth - livingWidth - PARTITION;
  const hall = after(livingLength);
  const wing = hall + 2;
  const stairs = { x: wing - STAIR_WIDTH, y: middle + 0.9, width: STAIR_WIDTH, depth: 1.9 };
  const ground = [
    room("Living room", [0, after(middle), livingLength, depth], ["right", 0.3]),
    room("Kitchen / family", [0, 0, width - 1.9, middle], ["front", hall + 0.15]),
    room("Utility", [width - 1.8, 0, width, middle], ["left", middle - 0.85]),
    room("Study", [after(wing), middle + 1.5, width, depth], ["left", livingWidth - 2.4]),
    room("WC", [after(wing), after(middle), width, middle + 1.4], ["left", 0.02]),
  ];
  const band = middle + 1.15;
  const first = [
    room("Bedroom 1", [0, after(band), livingLength, depth], ["right", 0.15]),
    room("Bedroom 2", [0, 0, livingLength, middle - 0.2], ["front", livingLength - 0.85]),
    room("Bedroom 3", [after(wing), 0, width, middle + 0.7], ["left", middle - 0.1]),
    room("Bedroom 4", [after(wing), middle + 0.8, width, depth], ["left", depth - middle - 1.7]),
    room("Bathroom", [hall, 0, wing, middle - 0.5], ["front", 0.15]),
    room("En suite", [0, middle - 0.1, livingLength - 1.1, band], ["front", 1.4]),
  ];
  return { ground, first, stairs, passage: [hall + 0.55, middle + 1.3], frontDoor: hall + 0.3 };
}

/** A house type's floors. The room table and the drawing both come from these. */
export function floorsOf(houseType) {
  const { ground, first, stairs, passage, frontDoor } = { sideHall, centreHall }[houseType.plan](
    houseType,
  );
  const shared = { width: houseType.width, depth: houseType.depth, stairs, passage };
  return [
    { ...shared, floorLabel: "Ground floor", rooms: ground.filter(Boolean), frontDoor },
    { ...shared, floorLabel: "First floor", rooms: first.filter(Boolean), frontDoor: null },
  ];
}
