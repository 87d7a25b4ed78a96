import { LRUCache } from "lru-cache";
import { PLOT_ONLY_FACTS, SHARED_FACTS } from "../../../domain/catalogue/listingFacts.js";
import { isVideoUrl } from "../../../domain/pictures.js";
import { plotNumberSortKey, visiblePrice } from "../../../domain/plots/plots.js";
import { lastReduction } from "../../../domain/plots/reductions.js";
import { toDevelopment, toOffer } from "../rows.js";

// The database hands over a new copy of every word, and neighbouring plots mostly say the same.
const recentTexts = new LRUCache({ max: 1000, memoMethod: (text) => text });
const shared = (value) => (typeof value === "string" ? recentTexts.memo(value) : value);

/** The only way that a plot reaches a buyer, and so the one place where a sold price is dropped. */
export const toBuyerPlot = (row, houseType) => {
  const { wasPriceGbp, reducedAt } = lastReduction(row);
  const plot = {
    id: row.id,
    developmentId: houseType.developmentId,
    houseTypeId: houseType.id,
    plotNumber: shared(row.plotNumber),
    status: shared(row.status),
    priceGbp: visiblePrice(row),
    wasPriceGbp,
    reducedAt,
    releaseAt: shared(row.releaseAt),
    hotspotX: row.hotspotX,
    hotspotY: row.hotspotY,
    houseTypeName: houseType.name,
    bedrooms: houseType.bedrooms,
    bathrooms: houseType.bathrooms,
    areaM2: houseType.areaM2,
    imageUrl: houseType.imageUrl,
    updatedAt: shared(row.updatedAt),
    version: row.version,
  };
  for (const field in PLOT_ONLY_FACTS) plot[field] = shared(row[field]);
  for (const field in SHARED_FACTS) if (row[field] !== null) plot[field] = shared(row[field]);
  return plot;
};

const stillOf = ({ heroMediaUrl }, media) =>
  heroMediaUrl && !isVideoUrl(heroMediaUrl)
    ? heroMediaUrl
    : (media.find((item) => item.kind === "image")?.url ?? null);

export const toSummary = (row, { media, offers }) => {
  const { publishAt, heldPublishAt, ...development } = toDevelopment(row);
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

export const toDetail = (summary, parts, plots) => ({
  ...parts,
  ...summary,
  plots: inPlotOrder(plots),
});
