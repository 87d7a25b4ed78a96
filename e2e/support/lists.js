import { setTimeout as sleep } from "node:timers/promises";

const PATIENCE_MS = 30_000;

/** Repeats an assertion until it holds. */
export const eventually = async (check) => {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
};

/** The text of a list's rows as they stand on screen. Recycled rows are out of order in the DOM. */
export const rowsOf = (page, testId) =>
  page
    .getByTestId(testId)
    .filter({ visible: true })
    .evaluateAll((rows) =>
      rows
        .map((row) => ({ text: row.innerText, box: row.getBoundingClientRect() }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(({ text }) => text),
    );
