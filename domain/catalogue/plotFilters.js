import { formatPrice, parsePrice } from "../formats/money.js";
import { plotNumberSortKey, visiblePrice } from "./plots.js";
import { PLOT_STATUS_LABELS } from "./plotStatus.js";
import { countOf } from "../formats/words.js";

/** An empty list or a null price lets everything through. */
export const NO_FILTERS = {
  towns: [],
  bedrooms: [],
  statuses: [],
  minPriceGbp: null,
  maxPriceGbp: null,
};

const STATUSES_BY_INTEREST = ["available", "coming_soon", "reserved", "sold"];

const isWithinPrices = (gbp, { minPriceGbp, maxPriceGbp }) =>
  gbp !== null && gbp >= (minPriceGbp ?? 0) && gbp <= (maxPriceGbp ?? Infinity);

/** The plots that pass the filters, in their order. `townOf(plot)` is needed only to choose towns. */
export const matchingPlots = (plots, filters, townOf) => {
  const { towns, bedrooms, statuses, minPriceGbp, maxPriceGbp } = filters;
  const testsInForce = [
    statuses.length > 0 && ((plot) => statuses.includes(plot.status)),
    bedrooms.length > 0 && ((plot) => bedrooms.includes(plot.bedrooms)),
    (minPriceGbp ?? maxPriceGbp) !== null &&
      ((plot) => isWithinPrices(visiblePrice(plot), filters)),
    towns.length > 0 && ((plot) => towns.includes(townOf(plot))),
  ].filter(Boolean);
  return testsInForce.reduce((left, test) => left.filter(test), plots);
};

/** Adds a value to one of the lists, or takes it out if it is there. */
export const toggleChoice = (filters, list, value) => ({
  ...filters,
  [list]: filters[list].includes(value)
    ? filters[list].filter((chosen) => chosen !== value)
    : [...filters[list], value],
});

const compareText = (a, b) => Number(a > b) - Number(a < b);

/** What there is to choose from. A chosen value stays on offer, so that it can be turned off. */
export const filterChoices = ({ plots, towns = [], filters = NO_FILTERS }) => {
  const bedrooms = new Set(filters.bedrooms);
  const statuses = new Set(filters.statuses);
  for (const plot of plots) {
    bedrooms.add(plot.bedrooms);
    statuses.add(plot.status);
  }
  return {
    towns: [...new Set([...towns, ...filters.towns])].sort(compareText),
    bedrooms: [...bedrooms].sort((a, b) => a - b),
    statuses: STATUSES_BY_INTEREST.filter((status) => statuses.has(status)),
  };
};

export const CHOICE_LABELS = {
  towns: (town) => town,
  bedrooms: (count) => countOf(count, "bed"),
  statuses: (status) => PLOT_STATUS_LABELS[status],
};

const PRICE_WORDS = { minPriceGbp: "From", maxPriceGbp: "Up to" };

/** Each filter in force, as its label and the filters that remain `without` it. */
export const activeFilters = (filters) => [
  ...Object.entries(CHOICE_LABELS).flatMap(([list, labelOf]) =>
    filters[list].map((value) => ({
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

/** Reads a typed minimum and maximum as `{range, errors}`. A bound with an error sets no limit. */
export const readPriceRange = (typed) => {
  const range = {};
  const errors = {};
  for (const bound of Object.keys(PRICE_WORDS)) {
    range[bound] = parsePrice(typed[bound]);
    if (range[bound] === null && typed[bound].trim() !== "") errors[bound] = UNREADABLE_PRICE;
  }
  if (range.maxPriceGbp !== null && range.minPriceGbp > range.maxPriceGbp) {
    const [min, max] = [range.minPriceGbp, range.maxPriceGbp].map(formatPrice);
    errors.maxPriceGbp = `The minimum, ${min}, is above the maximum, ${max}`;
    range.maxPriceGbp = null;
  }
  return { range, errors };
};

// One price change re-sorts the whole catalogue, so each plot's key is worked out only once.
const sortKeys = new WeakMap();

const sortKeyOf = (plot) => {
  if (!sortKeys.has(plot)) {
    sortKeys.set(plot, {
      plot,
      interest: STATUSES_BY_INTEREST.indexOf(plot.status),
      gbp: visiblePrice(plot) ?? Number.MAX_SAFE_INTEGER,
      place: `${plot.developmentId} ${plotNumberSortKey(plot.plotNumber)}`,
    });
  }
  return sortKeys.get(plot);
};

/** Available plots first and sold ones last. Within a status, cheapest first and unpriced last. */
export const sortForSearch = (plots) =>
  plots
    .map(sortKeyOf)
    .sort((a, b) => a.interest - b.interest || a.gbp - b.gbp || compareText(a.place, b.place))
    .map(({ plot }) => plot);
