import { hash } from "node:crypto";

/** Repeatable random numbers: one seed always gives the same catalogue and the same pictures. */
export function createRandom(seed) {
  let state = hash("md5", String(seed), "buffer").readUInt32LE();
  const next = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  return {
    between: (low, high) => low + next() * (high - low),
    chance: (probability) => next() < probability,
    pick: (choices) => choices[Math.floor(next() * choices.length)],
  };
}

/** A UUID that depends only on its parts, so that links to sample homes work on any machine. */
export function stableId(...parts) {
  const hex = hash("md5", parts.join("/"));
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-");
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
