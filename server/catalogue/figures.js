import { summarisePlots } from "../../domain/catalogue/developments.js";

/** What a development's summary says of its plots. Each needs status, priceGbp and bedrooms. */
export const figuresOf = (plots) => {
  const bedrooms = [...new Set(plots.map((plot) => plot.bedrooms))].sort((a, b) => a - b);
  return {
    ...summarisePlots(plots),
    minBedrooms: bedrooms.at(0) ?? null,
    maxBedrooms: bedrooms.at(-1) ?? null,
  };
};
