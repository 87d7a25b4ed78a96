import { NEARBY_CACHE_MS, PLACE_CATEGORIES, placesAround } from "@new-homes/domain/nearby";
import client from "./api/client";

/** A missing category is one that the operator has yet to import, so it is worth asking again. */
const INCOMPLETE_CACHE_MS = 24 * 60 * 60 * 1000;

const listIn = (header) => (header ? header.split(",").map(decodeURIComponent) : []);

const fetchNearby = async (id) => {
  const { data, headers } = await client.get(`/developments/${id}/nearby`, {
    signedInAs: null,
    // Its failure is told in its own tab, and says nothing about prices.
    failsAlone: true,
  });
  return {
    places: data,
    categories: listIn(headers["x-loaded-categories"]),
    hasOnlyStations: headers["x-only-stations"] === "true",
    credits: listIn(headers["x-credits"]),
  };
};

const isComplete = (nearby) =>
  nearby?.hasOnlyStations === false &&
  PLACE_CATEGORIES.every((name) => nearby?.categories.includes(name));

/** The position is in the key, so a development that is moved gets its new neighbours. */
export const nearbyQuery = ({ id, lat, lng }) => ({
  queryKey: ["nearby", id, lat, lng],
  queryFn: async () => {
    const nearby = await fetchNearby(id);
    const known = nearby.places.filter((place) => PLACE_CATEGORIES.includes(place.category));
    const places = placesAround({ lat, lng }, known).map((place, at) => ({ ...place, id: at }));
    return { ...nearby, places };
  },
  staleTime: ({ state }) => (isComplete(state.data) ? NEARBY_CACHE_MS : INCOMPLETE_CACHE_MS),
  meta: { persist: true },
});
