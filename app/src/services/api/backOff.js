const FIRST_MS = 2000;
const LONGEST_MS = 30_000;

/** The wait after `failures` in a row. Jitter keeps thousands of phones from returning at once. */
const backOff = (failures, longestMs = LONGEST_MS) =>
  Math.min(longestMs, FIRST_MS * 2 ** (failures - 1)) * (0.25 + Math.random() * 0.75);

export default backOff;
