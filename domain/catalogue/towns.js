/** Editors type towns by hand: "St. Ives" and "st ives" are one place. */
export const townKey = (town) => town.toLowerCase().replace(/[\s.'’-]+/g, "");

const isCapitalised = (town) => town[0] !== town[0].toLowerCase() && town !== town.toUpperCase();

/** Each town once, in its first spelling that is capitalised as a name, or else its first. */
export const distinctTowns = (towns) => {
  const spellings = new Map();
  for (const town of towns) {
    const held = spellings.get(townKey(town));
    if (!held || (isCapitalised(town) && !isCapitalised(held))) spellings.set(townKey(town), town);
  }
  return [...spellings.values()];
};
