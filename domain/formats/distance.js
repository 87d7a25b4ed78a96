import { formatNumber } from "./money.js";
import { countOf } from "./words.js";

const EARTH_RADIUS_M = 6_371_008.8;
const METRES_PER_MILE = 1609.344;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The straight-line (haversine) distance in metres between two `{lat, lng}` points. */
export const distanceBetween = (a, b) => {
  const alongLat = Math.sin(toRadians(b.lat - a.lat) / 2) ** 2;
  const alongLng = Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  const chord = alongLat + Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * alongLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
};

export const formatMiles = (metres) => {
  const miles = metres / METRES_PER_MILE;
  return miles < 1 ? "under a mile" : countOf(Math.round(miles), "mile");
};

export const formatMetres = (metres) => `${formatNumber(metres)} m`;
