import assert from "node:assert/strict";
import axe from "axe-core";

/** Fails on any serious or critical finding by axe. */
export const assertAccessible = async (page) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  const serious = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
  assert.deepEqual(serious, [], `on ${page.url()}`);
};
