import { countOf } from "../formats/words.js";

/** A home with no separate bedroom is a studio, however the others are worded. */
const orStudio = (word) => (count) => (count === 0 ? "Studio" : word(count));

/** "3", under a heading that says bedrooms. */
export const bedroomsFigure = orStudio(String);

/** "3 bed", among a home's other facts. */
export const bedroomsTag = orStudio((count) => `${count} bed`);

/** "3 beds", as a choice. */
export const bedroomsChoice = orStudio((count) => countOf(count, "bed"));

/** "3 bedrooms". */
export const bedroomsInFull = orStudio((count) => countOf(count, "bedroom"));

/** "2–4 bedrooms", "Studio to 2 bedrooms". */
export const bedroomsRange = (fewest, most) => {
  if (fewest === most) return bedroomsInFull(most);
  return `${bedroomsFigure(fewest)}${fewest === 0 ? " to " : "–"}${bedroomsInFull(most)}`;
};

/** Several choices at once: "Studio, 2, 3 beds". */
export const bedroomsChoices = (counts) => {
  const ordered = [...counts].sort((a, b) => a - b);
  return [...ordered.slice(0, -1).map(bedroomsFigure), bedroomsChoice(ordered.at(-1))].join(", ");
};
