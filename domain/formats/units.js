import { formatNumber } from "./money.js";
import { countOf } from "./words.js";

const FEET_PER_METRE = 3.28084;
const SQUARE_FEET_PER_SQUARE_METRE = 10.7639;

/** Rounds to whole inches before splitting, so that twelve inches carry into a foot. */
export const toFeetAndInches = (metres) => {
  const inches = Math.round(metres * FEET_PER_METRE * 12);
  return { feet: Math.floor(inches / 12), inches: inches % 12 };
};

export const formatFeet = (metres) => {
  const { feet, inches } = toFeetAndInches(metres);
  return `${feet}′${inches}″`;
};

/** Screen readers pronounce ′ and ″ as "prime", so they get words. */
export const speakFeet = (metres) => {
  const { feet, inches } = toFeetAndInches(metres);
  const wholeFeet = countOf(feet, "foot", "feet");
  return inches === 0 ? wholeFeet : `${wholeFeet} ${countOf(inches, "inch", "inches")}`;
};

const toSquareFeet = (areaM2) => Math.round(areaM2 * SQUARE_FEET_PER_SQUARE_METRE);

export const formatSquareFeet = (areaM2) => `${formatNumber(toSquareFeet(areaM2))} ft²`;

export const formatSquareMetres = (areaM2) => `${Number(areaM2.toFixed(1))} m²`;
