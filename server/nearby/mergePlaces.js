import { distanceBetween } from "../../domain/formats/distance.js";
import { placesAround, STATION_KINDS } from "../../domain/nearby.js";
import { wordKey } from "../spreadsheets/readTable.js";

/** A stop's two sides can be staggered along the road; two shops of one chain can be close. */
const SAME_PLACE_WITHIN_M = { school: 150, transport: 300, shop: 50 };

const isClose = (a, b) => distanceBetween(a, b) <= SAME_PLACE_WITHIN_M[a.category];

/** A bus stop can be named after the station beside it, and must not stand in for it. */
const identityOf = ({ category, kind, name }) =>
  [category, STATION_KINDS.includes(kind) ? kind : "", wordKey(name)].join();

/**
 * The places around `origin`, nearest first, with one row for stops that share a name across a
 * road and for a place that two lists hold. Lists spell stations differently, so a bundled station
 * gives way to any imported one at the same spot.
 */
export function mergePlaces(origin, imported, bundledStations) {
  const importedStations = imported.filter((place) => place.kind === "rail");
  const otherStations = placesAround(origin, bundledStations).filter(
    (station) => !importedStations.some((other) => isClose(station, other)),
  );

  const keptByIdentity = new Map();
  return placesAround(origin, [...imported, ...otherStations]).filter((place) => {
    const namesakes = keptByIdentity.get(identityOf(place)) ?? [];
    if (namesakes.some((kept) => isClose(place, kept))) return false;
    keptByIdentity.set(identityOf(place), [...namesakes, place]);
    return true;
  });
}
