import { distanceBetween } from "./formats/distance.js";

export const NEARBY_RADIUS_M = 2000;
export const NEARBY_CACHE_MS = 30 * 24 * 60 * 60 * 1000;

export const PLACE_CATEGORIES = ["school", "transport", "shop"];

export const PLACE_CATEGORY_LABELS = { school: "Schools", transport: "Transport", shop: "Shops" };

export const PLACE_KIND_LABELS = {
  nursery: "Nursery",
  primary: "Primary school",
  secondary: "Secondary school",
  "all-through": "All-through school",
  "post-16": "Sixth form or college",
  independent: "Independent school",
  special: "Special school",
  bus: "Bus stop",
  "bus-station": "Bus station",
  rail: "Railway station",
  metro: "Tram or Underground",
  ferry: "Ferry",
  supermarket: "Supermarket",
  convenience: "Convenience store",
};

const SHOWN_AT_FIRST = 5;

/** A town centre has enough bus stops to bury these. */
export const STATION_KINDS = ["rail", "metro", "ferry"];

/** The places within the radius of `origin`, each with its `distanceM`, nearest first. */
export const placesAround = (origin, places) =>
  places
    .map((place) => ({ ...place, distanceM: distanceBetween(origin, place) }))
    .filter((place) => place.distanceM <= NEARBY_RADIUS_M)
    .sort((a, b) => a.distanceM - b.distanceM)
    .map((place) => ({ ...place, distanceM: Math.round(place.distanceM) }));

/** What a group shows before "Show all": its nearest few, and the nearest station of each kind. */
export const highlightsOf = (nearestFirst) => {
  const stations = STATION_KINDS.map((kind) => nearestFirst.find((p) => p.kind === kind));
  return nearestFirst.filter((place, index) => index < SHOWN_AT_FIRST || stations.includes(place));
};
