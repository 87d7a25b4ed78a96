import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * Shares runs of `work` between callers. Runs never overlap, and every caller gets one that began
 * after it asked, so what it reads is never older than the call.
 */
export const coalesce = (work) => {
  let latest = Promise.resolve();
  let waiting = null;
  // Waiting a turn of the event loop gathers the requests that arrived together.
  const start = async () => {
    await nextTurn();
    waiting = null;
    return work();
  };
  return () => (waiting ??= latest = latest.then(start, start));
};
