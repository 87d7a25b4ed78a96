const KEYS_A_COLUMN = 10_000;
const AROUND = [0, -1, 1].flatMap((across) =>
  [0, -1, 1].map((down) => across * KEYS_A_COLUMN + down),
);

/**
 * Holds `{x, y}` items, and finds one that passes a test within `reach` of a point. The cost grows
 * with the items and not their square.
 */
export const createGrid = (reach) => {
  const cells = new Map();
  const keyOf = ({ x, y }) => Math.floor(x / reach) * KEYS_A_COLUMN + Math.floor(y / reach);
  return {
    add: (item) => {
      const key = keyOf(item);
      if (cells.has(key)) cells.get(key).push(item);
      else cells.set(key, [item]);
    },
    findNear: (point, test) => {
      const key = keyOf(point);
      for (let index = 0; index < AROUND.length; index++) {
        const found = cells.get(key + AROUND[index])?.find(test);
        if (found) return found;
      }
      return undefined;
    },
  };
};
