import { formatPrice, parsePrice } from "../formats/money.js";
import { bedroomsChoice } from "../homes/bedrooms.js";
import { compareText, STATUSES_BY_INTEREST } from "./plotOrder.js";
import { visiblePrice } from "./plots.js";
import { PLOT_STATUS_LABELS } from "./plotStatus.js";
import { distinctTowns, townKey } from "../catalogue/towns.js";

/** An empty list or a null price lets everything through. */
export const NO_FILTERS = {
  towns: [],
  bedrooms: [],
  statuses: [],
  minPriceGbp: null,
  maxPriceGbp: null,
};

const isWithinPrices = (gbp, { minPriceGbp, maxPriceGbp }) =>
  gbp !== null && gbp >= (minPriceGbp ?? 0) && gbp <= (maxPriceGbp ?? Infinity);

const isSameChoice = (list, a, b) => (list === "towns" ? townKey(a) === townKey(b) : a === b);

/** Whether one of the lists, such as "towns", holds that value among those `chosen`. */
export const isChosen = (list, chosen, value) =>
  chosen.some((other) => isSameChoice(list, other, value));

/** Thousands of plots share a few spellings, so each is judged once. */
const inTowns = (towns, townOf) => {
  const verdicts = new Map([[undefined, false]]);
  return (plot) => {
    const town = townOf(plot);
    if (!verdicts.has(town)) verdicts.set(town, isChosen("towns", towns, town));
    return verdicts.get(town);
  };
};

/** The plots that pass the filters, in their order. `townOf(plot)` is needed only to choose towns. */
export const matchingPlots = (plots, filters, townOf) => {
  const { towns, bedrooms, statuses, minPriceGbp, maxPriceGbp } = filters;
  const testsInForce = [
    statuses.length > 0 && ((plot) => statuses.includes(plot.status)),
    bedrooms.length > 0 && ((plot) => bedrooms.includes(plot.bedrooms)),
    (minPriceGbp ?? maxPriceGbp) !== null &&
      ((plot) => isWithinPrices(visiblePrice(plot), filters)),
    towns.length > 0 && inTowns(towns, townOf),
  ].filter(Boolean);
  return testsInForce.reduce((left, test) => left.filter(test), plots);
};

/** Adds a value to one of the lists, or takes it out if it is there. */
export const toggleChoice = (filters, list, value) => ({
  ...filters,
  [list]: isChosen(list, filters[list], value)
    ? filters[list].filter((chosen) => !isSameChoice(list, chosen, value))
    : [...filters[list], value],
});

/** What there is to choose from. A chosen value stays on offer, so that it can be turned off. */
export const filterChoices = ({ plots, towns = [], filters = NO_FILTERS }) => {
  const bedrooms = new Set(filters.bedrooms);
  const statuses = new Set(filters.statuses);
  for (const plot of plots) {
    bedrooms.add(plot.bedrooms);
    statuses.add(plot.status);
  }
  return {
    towns: distinctTowns([...towns, ...filters.towns]).sort((a, b) =>
      compareText(townKey(a), townKey(b)),
    ),
    bedrooms: [...bedrooms].sort((a, b) => a - b),
    statuses: STATUSES_BY_INTEREST.filter((status) => statuses.has(status)),
  };
};

export const CHOICE_LABELS = {
  towns: (town) => town,
  bedrooms: bedroomsChoice,
  statuses: (status) => PLOT_STATUS_LABELS[status],
};

const PRICE_WORDS = { minPriceGbp: "From", maxPriceGbp: "Up to" };

/** Each filter in force, as its label and the filters that remain `without` it. */
export const activeFilters = (filters) => [
  ...Object.entries(CHOICE_LABELS).flatMap(([list, labelOf]) =>
    (list === "towns" ? distinctTowns(filters.towns) : filters[list]).map((value) => ({
      label: labelOf(value),
      without: toggleChoice(filters, list, value),
    })),
  ),
  ...Object.entries(PRICE_WORDS)
    .filter(([bound]) => filters[bound] !== null)
    .map(([bound, word]) => ({
      label: `${word} ${formatPrice(filters[bound])}`,
      without: { ...filters, [bound]: null },
    })),
];

const UNREADABLE_PRICE = "Type a price such as 450000, £450,000 or 450k";

/**
 * Reads a typed minimum and maximum as `{range, errors}`. What cannot be used changes nothing: it
 * keeps its value from `before`, the range that was in force.
 */
export const readPriceRange = (typed, before = NO_FILTERS) => {
  const range = {};
  const errors = {};
  for (const bound of Object.keys(PRICE_WORDS)) {
    range[bound] = parsePrice(typed[bound]);
    if (range[bound] !== null || typed[bound].trim() === "") continue;
    errors[bound] = UNREADABLE_PRICE;
    range[bound] = before[bound];
  }
  if (range.maxPriceGbp !== null && range.minPriceGbp > range.maxPriceGbp) {
    const [min, max] = [range.minPriceGbp, range.maxPriceGbp].map(formatPrice);
    errors.maxPriceGbp ??= `The minimum, ${min}, is above the maximum, ${max}`;
    for (const bound of Object.keys(range)) range[bound] = before[bound];
  }
  return { range, errors };
};
