/** "The Alder" and "the  alder" are the same house type. */
export const houseTypeKey = (name) => name.trim().replace(/\s+/g, " ").toLowerCase();
