import { formatPrice } from "../formats/money.js";
import { formatSquareFeet } from "../formats/units.js";
import { dotted } from "../formats/words.js";
import { bedroomsTag } from "../homes/bedrooms.js";
import { PLOT_STATUS_LABELS } from "./plotStatus.js";

/** The price that a buyer may know, sort by or filter on. */
export const visiblePrice = (plot) => (plot.status === "sold" ? null : (plot.priceGbp ?? null));

export const plotPriceLabel = (plot) => {
  if (plot.status === "sold") return "Sold";
  return visiblePrice(plot) === null ? "Price to be confirmed" : formatPrice(plot.priceGbp);
};

export const plotTitle = (plot) => `Plot ${plot.plotNumber} · ${plot.houseTypeName}`;

export const plotSizeLabel = ({ bedrooms, bathrooms, areaM2 }) =>
  dotted(bedroomsTag(bedrooms), `${bathrooms} bath`, formatSquareFeet(areaM2));

const PLOT_WORDS = /^(?:plot(?![a-z])[\s.:-]*(?:(?:no|number)(?![a-z])[\s.:]*)?|#\s*)+/i;

/** Screens put "Plot" before a number, so "Plot 7", "Plot no. 7" and "#7" are all kept as "7". */
export const barePlotNumber = (typed) => typed.trim().replace(PLOT_WORDS, "");

/** "12a" and "12A" are the same plot. */
export const plotNumberKey = (plotNumber) => barePlotNumber(plotNumber).toLowerCase();

/** Sorts as people count: 2, 12, 12A, 100. Hermes's collator is too slow for whole catalogues. */
export const plotNumberSortKey = (plotNumber) =>
  plotNumberKey(plotNumber).replace(/\d+/g, (digits) => digits.padStart(12, "0"));

export const comparePlotNumbers = (a, b) => {
  const [keyA, keyB] = [plotNumberSortKey(a), plotNumberSortKey(b)];
  return Number(keyA > keyB) - Number(keyA < keyB);
};

/** What a screen reader says when a plot changes in front of it. */
export const speakPlotChange = (plot) => {
  const [status, price] = [PLOT_STATUS_LABELS[plot.status], plotPriceLabel(plot)];
  return `Plot ${plot.plotNumber} is now ${price === status ? status : `${status}, ${price}`}`;
};
