import { setTimeout as sleep } from "node:timers/promises";

// Generous, because only a failing test waits this long.
const PATIENCE_MS = 60_000;

/** Waits for `check` to give something truthy, and resolves to that. */
export const until = async (check) => {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(10);
  }
  throw new Error(`This never came true: ${check}`);
};
