import { LISTING_FACT_FIELDS } from "../../../domain/listingFacts.js";
import { isVideoUrl } from "../../../domain/pictures.js";
import { plotNumberSortKey, visiblePrice } from "../../../domain/plots.js";
import { lastReduction } from "../../../domain/reductions.js";
import { toDevelopment, toOffer } from "../rows.js";

/** The only way that a plot reaches a buyer, and so the one place where a sold price is dropped. */
export const toBuyerPlot = (row, houseType) => {
  const { wasPriceGbp, reducedAt } = lastReduction(row);
  const plot = {
    id: row.id,
    developmentId: houseType.developmentId,
    houseTypeId: houseType.id,
    plotNumber: row.plotNumber,
    status: row.status,
    priceGbp: visiblePrice(row),
    wasPriceGbp,
    reducedAt,
    hotspotX: row.hotspotX,
    hotspotY: row.hotspotY,
    completionNote: row.completionNote,
    houseTypeName: houseType.name,
    bedrooms: houseType.bedrooms,
    bathrooms: houseType.bathrooms,
    areaM2: houseType.areaM2,
    imageUrl: houseType.imageUrl,
    updatedAt: row.updatedAt,
    version: row.version,
  };
  for (const field of LISTING_FACT_FIELDS) if (row[field] !== null) plot[field] = row[field];
  return plot;
};

const stillOf = ({ heroMediaUrl }, media) =>
  heroMediaUrl && !isVideoUrl(heroMediaUrl)
    ? heroMediaUrl
    : (media.find((item) => item.kind === "image")?.url ?? null);

export const toSummary = (row, { media, offers }) => {
  const { publishAt, ...development } = toDevelopment(row);
  return {
    ...development,
    imageUrl: stillOf(row, media),
    offers: offers.filter((offer) => offer.phase === "active").map(toOffer),
  };
};

export const inPlotOrder = (plots) =>
  [...plots]
    .map((plot) => [plotNumberSortKey(plot.plotNumber) + " " + plot.id, plot])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, plot]) => plot);
