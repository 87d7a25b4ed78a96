import { setTimeout as sleep } from "node:timers/promises";

/**
 * Turns `handleAll(items)`, which may resolve to a result for each, into a function of one item.
 * Calls made within `waitMs` of the first share one run: a release brings thousands of devices at
 * once, and a query or a commit for each would keep the last of them waiting for seconds.
 */
export const gather = (waitMs, handleAll) => {
  let batch = null;
  const open = () => {
    const items = [];
    const results = sleep(waitMs).then(() => {
      batch = null;
      return handleAll(items);
    });
    return { items, results };
  };
  return async (item) => {
    const { items, results } = (batch ??= open());
    const index = items.push(item) - 1;
    return (await results)?.[index];
  };
};
