// The catalogue's answers, for the OpenAPI document. Tests hold the real answers to them.
import { z } from "zod";
import { DEVELOPMENT_STATUSES } from "../../domain/catalogue/developments.js";
import { PLOT_ONLY_FACTS, SHARED_FACTS } from "../../domain/catalogue/listingFacts.js";
import { mapValues } from "../../domain/mapValues.js";
import { PLOT_STATUSES } from "../../domain/plots/plotStatus.js";
import { MEDIA_KINDS } from "../../domain/schemas/catalogue.js";

const [id, time, string, number] = [z.guid(), z.iso.datetime(), z.string(), z.number()];
const [maybeTime, maybeString, maybeNumber] = [time, string, number].map((type) => type.nullable());

const partOfDevelopment = (fields) =>
  z.object({ id, developmentId: id, ...fields, updatedAt: time });

const factShape = ({ kind }) => (["text", "choice"].includes(kind) ? maybeString : maybeNumber);

export const salesSuiteShape = partOfDevelopment({
  name: maybeString,
  phone: string,
  email: string,
  openingHours: string,
  address: string,
});

const roomShape = z.object({ id, floorPlanId: id, name: string, lengthM: number, widthM: number });

const floorPlanShape = z.object({
  id,
  houseTypeId: id,
  floorLabel: string,
  imageUrl: maybeString,
  sortOrder: number,
  rooms: z.array(roomShape),
});

const home = { bedrooms: number, bathrooms: number, areaM2: number, imageUrl: maybeString };

export const houseTypeShape = partOfDevelopment({
  name: string,
  ...home,
  floorPlans: z.array(floorPlanShape),
});

export const plotShape = partOfDevelopment({
  houseTypeId: id,
  houseTypeName: string,
  ...home,
  plotNumber: string,
  status: z.enum(PLOT_STATUSES),
  priceGbp: maybeNumber,
  wasPriceGbp: maybeNumber,
  reducedAt: maybeTime,
  releaseAt: maybeTime,
  hotspotX: maybeNumber,
  hotspotY: maybeNumber,
  ...mapValues(PLOT_ONLY_FACTS, factShape),
  ...mapValues(SHARED_FACTS, (fact) => factShape(fact).optional()),
  version: number,
});

export const mediaShape = partOfDevelopment({
  kind: z.enum(MEDIA_KINDS),
  url: string,
  title: string,
  isCgi: z.boolean(),
  sortOrder: number,
});

export const offerShape = partOfDevelopment({
  title: string,
  body: string,
  startsAt: time,
  endsAt: time,
  plotIds: z.array(id).nullable(),
});

const developmentShape = z.object({
  id,
  name: string,
  town: string,
  county: string,
  lat: number,
  lng: number,
  summary: string,
  status: z.enum(DEVELOPMENT_STATUSES),
  sitePlanImageUrl: maybeString,
  heroMediaUrl: maybeString,
  heroIsCgi: z.boolean(),
  ...mapValues(SHARED_FACTS, factShape),
  fromPriceGbp: maybeNumber,
  availableCount: number,
  reservedCount: number,
  comingSoonCount: number,
  plotCount: number,
  minBedrooms: maybeNumber,
  maxBedrooms: maybeNumber,
  releasedAt: maybeTime,
  nextReleaseAt: maybeTime,
  updatedAt: time,
  version: number,
  detailVersion: number,
});

const parts = {
  salesSuite: salesSuiteShape.nullable(),
  houseTypes: z.array(houseTypeShape),
  plots: z.array(plotShape),
  media: z.array(mediaShape),
  offers: z.array(offerShape),
};

export const summaryShape = developmentShape.extend({
  imageUrl: maybeString,
  offers: parts.offers,
});
export const detailShape = summaryShape.extend(parts);

export const syncShape = z.object({
  plots: parts.plots,
  removedIds: z.array(id),
  developments: z.array(summaryShape),
  removedDevelopmentIds: z.array(id),
  cursor: string,
  epoch: string,
  version: number,
  reset: z.literal(true).optional(),
});

export const editorSummaryShape = developmentShape.extend({
  publishAt: maybeTime,
  heldPublishAt: maybeTime,
});

export const editorPlotShape = plotShape.extend({
  releaseId: id.nullable(),
  releasePriceGbp: maybeNumber,
});

export const releaseShape = partOfDevelopment({
  releaseAt: time,
  state: z.enum(["waiting", "held", "done"]),
  plots: z.array(z.object({ plotId: id, priceGbp: maybeNumber })),
  leftOutPlotNumbers: z.array(string),
});

export const editorDetailShape = editorSummaryShape.extend({
  ...parts,
  plots: z.array(editorPlotShape),
  releases: z.array(releaseShape),
});

export const historyShape = z.object({
  priceGbp: maybeNumber,
  status: plotShape.shape.status,
  previousPriceGbp: maybeNumber,
  previousStatus: plotShape.shape.status.nullable(),
  changedAt: time,
  changedBy: maybeString,
});
