// Each optional fact about a home is declared here, as plain data so that buyers' screens need no
// schema. "Adding things" in docs/architecture.md explains the keys.
import { formatNumber, formatPrice } from "../formats/money.js";
import { countOf } from "../formats/words.js";
import { mapValues } from "../mapValues.js";

export const TENURE_LABELS = {
  freehold: "Freehold",
  leasehold: "Leasehold",
  share_of_freehold: "Share of freehold",
  commonhold: "Commonhold",
};

const letters = (all) => Object.fromEntries([...all].map((letter) => [letter, letter]));

/** A development states these for all of its plots, and a plot only where it differs. */
export const SHARED_FACTS = {
  propertyStyle: {
    label: "Property style",
    kind: "text",
    max: 80,
    placeholder: "Semi-detached house",
  },
  tenure: {
    label: "Tenure",
    kind: "choice",
    options: TENURE_LABELS,
    inErrors: "a tenure",
    sample: "freehold",
    describe: (tenure, { leaseYears }) =>
      tenure !== "freehold" && leaseYears
        ? `${TENURE_LABELS[tenure]}, ${countOf(leaseYears, "year")}`
        : TENURE_LABELS[tenure],
  },
  leaseYears: {
    label: "Lease length",
    kind: "wholeNumber",
    unit: "years",
    min: 1,
    max: 9999,
    isShownElsewhere: true,
  },
  serviceChargeGbp: {
    label: "Service or estate charge",
    kind: "pounds",
    unit: "£ a year",
    max: 1_000_000,
    inErrors: "The yearly charge",
    describe: (gbp) => (gbp === 0 ? "None" : `${formatPrice(gbp)} a year`),
  },
  councilTaxBand: {
    label: "Council tax band",
    kind: "choice",
    options: letters("ABCDEFGH"),
    inErrors: "a band from A to H",
  },
  energyRating: {
    label: "Predicted energy rating",
    kind: "choice",
    options: letters("ABCDEFG"),
    inErrors: "a rating from A to G",
    sample: "A",
  },
  parking: {
    label: "Parking",
    kind: "text",
    max: 160,
    placeholder: "Garage and driveway",
    sample: "Driveway with car charger",
  },
};

export const PLOT_ONLY_FACTS = {
  completionNote: {
    label: "Completion note",
    kind: "text",
    max: 300,
    placeholder: "Ready spring 2028",
    isShownElsewhere: true,
    column: {
      titles: /^(estimated|est|anticipated|expected|build)?completion(date|note)?$/,
      whenEmpty: "No note",
    },
  },
};

export const LISTING_FACTS = { ...SHARED_FACTS, ...PLOT_ONLY_FACTS };

/** Those that a price list can set. */
export const PRICE_LIST_FACTS = Object.fromEntries(
  Object.entries(LISTING_FACTS).filter(([, fact]) => fact.column),
);

/** A plot takes its development's facts where it states none. A lease goes with its tenure. */
export const factsForPlot = (plot, development) => ({
  ...mapValues(LISTING_FACTS, (_fact, field) => plot[field] ?? development[field]),
  ...(plot.tenure && plot.tenure !== development.tenure && { leaseYears: plot.leaseYears }),
});

const WORDING = {
  text: (text) => text,
  choice: (value, { options }) => options[value],
  wholeNumber: formatNumber,
  pounds: formatPrice,
};

export const wordFact = (fact, value) => WORDING[fact.kind](value, fact);

/** The facts that are given, as `{label, value}` rows. */
export const describeFacts = (facts) =>
  Object.entries(LISTING_FACTS)
    .filter(([field, fact]) => facts[field] != null && !fact.isShownElsewhere)
    .map(([field, fact]) => ({
      label: fact.label,
      value: fact.describe?.(facts[field], facts) ?? wordFact(fact, facts[field]),
    }))
    .filter(({ value }) => value);
