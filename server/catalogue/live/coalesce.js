import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * Shares runs of `work` between callers. Runs never overlap, and every caller gets one that began
 * after it asked, so what it reads is never older than the call.
 */
export const coalesce = (work) => {
  let running = null;
  let waiting = null;
  const start = async () => {
    [running, waiting] = [waiting, null];
    try {
      return await work();
    } finally {
      running = null;
    }
  };
  // Callers gather behind the run in hand or, if there is none, for one turn of the event loop.
  return () => (waiting ??= (running ?? nextTurn()).then(start, start));
};
