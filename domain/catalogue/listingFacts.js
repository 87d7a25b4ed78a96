import { formatPrice } from "../formats/money.js";
import { countOf } from "../formats/words.js";

export const TENURE_LABELS = {
  freehold: "Freehold",
  leasehold: "Leasehold",
  share_of_freehold: "Share of freehold",
  commonhold: "Commonhold",
};
export const COUNCIL_TAX_BANDS = [..."ABCDEFGH"];
export const ENERGY_RATINGS = [..."ABCDEFG"];

/** The optional fields that developments and plots both carry. */
export const LISTING_FACT_FIELDS = [
  "tenure",
  "leaseYears",
  "serviceChargeGbp",
  "councilTaxBand",
  "energyRating",
  "propertyStyle",
  "parking",
];

/** A plot takes its development's facts where it states none. A lease goes with its tenure. */
export const factsForPlot = (plot, development) => ({
  ...Object.fromEntries(
    LISTING_FACT_FIELDS.map((field) => [field, plot[field] ?? development[field]]),
  ),
  ...(plot.tenure && plot.tenure !== development.tenure && { leaseYears: plot.leaseYears }),
});

const describeTenure = ({ tenure, leaseYears }) =>
  tenure !== "freehold" && leaseYears
    ? `${TENURE_LABELS[tenure]}, ${countOf(leaseYears, "year")}`
    : TENURE_LABELS[tenure];

const describeCharge = (gbp) => (gbp === 0 ? "None" : `${formatPrice(gbp)} a year`);

/** The facts that are given, as `{label, value}` rows. */
export const describeFacts = (facts) =>
  [
    ["Property style", facts.propertyStyle],
    ["Tenure", facts.tenure && describeTenure(facts)],
    [
      "Service or estate charge",
      facts.serviceChargeGbp != null && describeCharge(facts.serviceChargeGbp),
    ],
    ["Council tax band", facts.councilTaxBand],
    ["Predicted energy rating", facts.energyRating],
    ["Parking", facts.parking],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => ({ label, value }));
