import { z } from "zod";
import { MOST_FAVOURITES } from "../favourites.js";
import { formatNumber } from "../formats/money.js";
import { PLOT_STATUSES } from "../plots/plotStatus.js";
import { id } from "./text.js";

const PRICE = "The saved price must be a whole number of pounds.";

export const savedValuesSchema = z.object({
  savedPriceGbp: z.int(PRICE).min(1, PRICE).max(100_000_000, PRICE).nullable().default(null),
  savedStatus: z.enum(PLOT_STATUSES, "The saved status must be a plot status."),
});

/** `createdAt` keeps the order of favourites that were saved offline or as a guest. */
export const favouriteSchema = savedValuesSchema.extend({
  createdAt: z.iso.datetime("The time of saving must be an ISO time in UTC.").optional(),
});

export const mergeSchema = z.object({
  favourites: z
    .array(favouriteSchema.extend({ plotId: id() }), "Give a list of favourites.")
    .max(MOST_FAVOURITES, `Merge at most ${formatNumber(MOST_FAVOURITES)} favourites at a time.`),
});
