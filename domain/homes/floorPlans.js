const SIZE_FACTS = ["bedrooms", "bathrooms", "areaM2"];

/**
 * A plot's floor plans among its development's house types. Plots arrive ahead of house types, so
 * this is null when the plot's own is missing, or describes the home as it used to be.
 */
export const floorPlansOf = (plot, houseTypes) => {
  const houseType = houseTypes?.find(({ id }) => id === plot.houseTypeId);
  const isCurrent = houseType && SIZE_FACTS.every((fact) => houseType[fact] === plot[fact]);
  return isCurrent ? houseType.floorPlans : null;
};

/** The usual names of each storey, from the bottom up. */
const STOREYS = [
  ["basement", "cellar"],
  ["lower ground"],
  ["ground", "downstairs", "0", "gf"],
  ["first", "upstairs", "1st", "1", "ff"],
  ["second", "2nd", "2"],
  ["third", "3rd", "3"],
];

/** "1st Floor plan" and "First floor" are one floor. Other names are only the same as themselves. */
const floorNamed = (label) => {
  const name = label
    .toLowerCase()
    .split(/[\s-]+/)
    .filter((word) => !["", "floor", "level", "plan"].includes(word))
    .join(" ");
  const storey = STOREYS.findIndex((names) => names.includes(name));
  return storey < 0 ? { name, storey: STOREYS.length } : { name: STOREYS[storey][0], storey };
};

/**
 * Lines up several homes' floors by name, from the bottom up. Each is `{label, plans}`, with a plan
 * or null for each home. Homes that all have one plan, as flats do, share a row whatever its name.
 */
export const alignFloors = (homes) => {
  if (homes.every((floorPlans) => floorPlans.length <= 1)) {
    return [{ label: null, plans: homes.map(([only]) => only ?? null) }];
  }
  const floors = [];
  homes.forEach((floorPlans, home) => {
    for (const plan of floorPlans) {
      const { name, storey } = floorNamed(plan.floorLabel);
      let floor = floors.find((other) => other.name === name && !other.plans[home]);
      if (!floor) {
        floor = { name, storey, label: plan.floorLabel, plans: homes.map(() => null) };
        floors.push(floor);
      }
      floor.plans[home] = plan;
    }
  });
  return floors.sort((a, b) => a.storey - b.storey).map(({ label, plans }) => ({ label, plans }));
};

/**
 * The share of a square that each drawing's longer side takes, so that their sizes follow the
 * floors' areas. Each is `{areaM2, aspect}` or null. Drawings carry no scale, so this is as near as we get.
 */
export const relativeSides = (drawings) => {
  const sides = drawings.map((drawing) =>
    drawing ? Math.sqrt(drawing.areaM2 * Math.max(drawing.aspect, 1 / drawing.aspect)) : 0,
  );
  const longest = Math.max(...sides);
  return sides.map((side) => side && side / longest);
};
