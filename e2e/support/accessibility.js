import assert from "node:assert/strict";
import axe from "axe-core";
import { eventually } from "./lists.js";

const assertNoSeriousFinding = async (page) => {
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  const serious = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
  assert.deepEqual(serious, [], `on ${page.url()}`);
};

/** Fails on any serious or critical finding by axe that lasts: text fading in is briefly pale. */
export const assertAccessible = async (page) => {
  await page.evaluate(axe.source);
  await eventually(() => assertNoSeriousFinding(page));
};
