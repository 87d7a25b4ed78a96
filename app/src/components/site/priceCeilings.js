import { visiblePrice } from "@new-homes/domain/plots/plots";

const ROUND_STEPS = [10_000, 25_000, 50_000, 100_000, 250_000, 500_000, 1_000_000, 10_000_000];
const MOST_CHOICES = 6;

/**
 * Round maximum prices to choose from: the first admits the cheapest plot and the last the dearest.
 * The one already `chosen` stays on offer when prices move, so that it can be turned off.
 */
export const priceCeilings = (plots, chosen = null) => {
  const prices = plots.map(visiblePrice).filter((gbp) => gbp !== null);
  const kept = chosen === null ? [] : [chosen];
  if (prices.length === 0) return kept;

  const [cheapest, dearest] = [Math.min(...prices), Math.max(...prices)];
  const countAt = (step) => Math.ceil(dearest / step) - Math.ceil(cheapest / step) + 1;
  const step = ROUND_STEPS.find((size) => countAt(size) <= MOST_CHOICES) ?? ROUND_STEPS.at(-1);
  const first = Math.ceil(cheapest / step);
  const ceilings = Array.from({ length: countAt(step) }, (_, index) => (first + index) * step);
  return [...new Set([...ceilings, ...kept])].sort((a, b) => a - b);
};
