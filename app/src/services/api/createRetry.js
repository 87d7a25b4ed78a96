const FIRST_MS = 2000;
const LONGEST_MS = 30_000;

/** The wait after `failures` in a row. Jitter keeps thousands of phones from returning at once. */
const backOff = (failures, longestMs) =>
  Math.min(longestMs, FIRST_MS * 2 ** (failures - 1)) * (0.25 + Math.random() * 0.75);

/**
 * Runs `task` again after a failure, waiting longer each time.
 * - `later()` follows a failure. It does nothing if a try is already due, or after `stop()`.
 * - `cancel()` calls off the try that is due.
 * - `reset()` follows a success: it cancels, and makes the next wait short again.
 */
const createRetry = (task, longestMs = LONGEST_MS) => {
  let failures = 0;
  let timer = null;
  let isStopped = false;

  const cancel = () => {
    clearTimeout(timer);
    timer = null;
  };
  const run = () => {
    timer = null;
    task();
  };

  return {
    later: () => {
      if (!isStopped) timer ??= setTimeout(run, backOff(++failures, longestMs));
    },
    cancel,
    reset: () => {
      cancel();
      failures = 0;
    },
    stop: () => {
      cancel();
      isStopped = true;
    },
  };
};

export default createRetry;
