import { PLOT_ONLY_FACTS, SHARED_FACTS } from "../../domain/catalogue/listingFacts.js";
import { mapValues } from "../../domain/mapValues.js";
import { createRandom, stableId } from "../random.js";
import { floorsOf } from "./floors.js";
import { floorAreaOf } from "./houseTypes.js";

const DAY_MS = 86_400_000;
const SEASONS = ["winter", "spring", "summer", "autumn"];
const MONTHS_TO_BUILD = { available: 0, reserved: 0, coming_soon: 8 };

export const daysFrom = (now, days) => new Date(now + days * DAY_MS).toISOString();

/** What a sample development or house type says of each fact, or else the fact's own `sample`. */
const sampleFacts = (facts, source) =>
  mapValues(facts, ({ sample }, field) => source[field] ?? sample);

function completionNote(status, progress, now) {
  if (status === "sold") return null;
  const months = MONTHS_TO_BUILD[status] + Math.floor(progress * 11) - 3;
  if (months <= 0) return "Ready to move into";
  const date = new Date(now + months * 30 * DAY_MS);
  return `Ready ${SEASONS[Math.floor(date.getUTCMonth() / 3)]} ${date.getUTCFullYear()}`;
}

/** Sites are built in plot order, so the last plots are unreleased and more of the first are sold. */
function statusAt(progress, [sold, reserved, comingSoon], random) {
  if (progress >= 1 - comingSoon) return "coming_soon";
  if (sold === 1 || random.chance(sold * (1.6 - 1.2 * progress))) return "sold";
  return random.chance(reserved * 1.5) ? "reserved" : "available";
}

const houseTypeRecord = (developmentId, houseType) => ({
  id: stableId(developmentId, houseType.name),
  name: houseType.name,
  bedrooms: houseType.bedrooms,
  bathrooms: houseType.bathrooms,
  areaM2: floorAreaOf(houseType),
  floorPlans: floorsOf(houseType).map(({ floorLabel, rooms }) => ({
    id: stableId(developmentId, houseType.name, floorLabel),
    floorLabel,
    rooms: rooms.map(({ name, lengthM, widthM }) => ({ name, lengthM, widthM })),
  })),
});

function plotRecords(developmentId, source, homes, now) {
  const random = createRandom(developmentId);
  return homes.map(({ houseType, hotspotX, hotspotY }, index) => {
    const progress = index / homes.length;
    const status = statusAt(progress, source.sales, random);
    const value = floorAreaOf(houseType) * source.poundsPerM2 * random.between(1, 1.045);
    const priceGbp = Math.round(value / 2500) * 2500;
    return {
      id: stableId(developmentId, "plot", index),
      houseTypeId: stableId(developmentId, houseType.name),
      plotNumber: String(index + 1),
      status,
      priceGbp: status === "coming_soon" && random.chance(0.5) ? null : priceGbp,
      hotspotX,
      hotspotY,
      ...sampleFacts(PLOT_ONLY_FACTS, houseType),
      completionNote: completionNote(status, progress, now),
      propertyStyle: houseType.propertyStyle,
      councilTaxBand: "CDEF"[houseType.bedrooms - 2 + Number(priceGbp > 440_000)],
    };
  });
}

function offerRecords(developmentId, { offer }, homes, plots, now) {
  if (!offer) return [];
  const { title, body, bedrooms } = offer;
  const covered = plots.filter((_plot, index) => homes[index].houseType.bedrooms === bedrooms);
  const plotIds = bedrooms ? covered.map((plot) => plot.id) : null;
  return [{ id: stableId(developmentId, "offer"), title, body, plotIds, ...offerPeriod(now) }];
}

export const offerPeriod = (now) => ({ startsAt: daysFrom(now, -7), endsAt: daysFrom(now, 45) });

function salesSuiteRecord({ name, town, postcode }) {
  // Ofcom keeps 01632 960000 to 960999 for fiction.
  const line = String(Math.floor(createRandom(name).between(100, 1000)));
  return {
    name: `${name} Sales Suite`,
    phone: `+441632960${line}`,
    email: `${name.toLowerCase().replaceAll(" ", ".")}@newhomes.example`,
    openingHours: "Thursday to Monday, 10am to 5pm",
    address: `The Show Home, ${name}, ${town} ${postcode}`,
  };
}

/** A development's records, without pictures. Each of `homes` is a house type and a hotspot. */
export function developmentRecords(source, homes, now) {
  const { name, town, county, lat, lng, summary, releasedDaysAgo } = source;
  const id = stableId(name);
  const plots = plotRecords(id, source, homes, now);
  return {
    id,
    name,
    town,
    county,
    lat,
    lng,
    summary,
    ...sampleFacts(SHARED_FACTS, source),
    releasedAt: releasedDaysAgo === null ? null : daysFrom(now, -releasedDaysAgo),
    salesSuite: salesSuiteRecord(source),
    houseTypes: [...new Set(source.houseTypes)].map((houseType) => houseTypeRecord(id, houseType)),
    plots,
    offers: offerRecords(id, source, homes, plots, now),
    media: [],
  };
}
