import { randomUUID } from "node:crypto";
import { NEARBY_RADIUS_M } from "../../domain/nearby.js";
import { insertAll, upsert } from "../db/queries.js";

/** A little under the true figure, so that the box always holds the whole circle. */
const METRES_PER_DEGREE = 111_000;

export const PLACE_FIELDS = ["category", "kind", "name", "lat", "lng"];

async function emptyList(trx, { id, credit, categories }) {
  const fields = { credit, categories: [...categories].join(), revision: randomUUID() };
  // Written first, so that two imports of one list take turns.
  await upsert(trx, "placeLists", { id }, fields);
  await trx.deleteFrom("places").where("listId", "=", id).execute();
}

export const toPlaceRow = (listId, { category, kind = null, name, lat, lng }) => {
  return { listId, category, kind, name, lat, lng };
};

/**
 * Stores each `{id, credit, categories}` in place of the list with that id: all of them, or none.
 * `batches` yields their rows, a few at a time.
 */
export const replaceLists = (db, lists, batches, { removeOthers = false } = {}) =>
  db.transaction().execute(async (trx) => {
    if (removeOthers) await trx.deleteFrom("placeLists").execute();
    for (const list of lists) await emptyList(trx, list);
    for await (const rows of batches) await insertAll(trx, "places", rows);
  });

export function replacePlaces(db, source, places) {
  const categories = new Set(places.map((place) => place.category));
  const rows = places.map((place) => toPlaceRow(source.id, place));
  return replaceLists(db, [{ ...source, categories }], [rows]);
}

export async function loadedLists(db) {
  const lists = await db.selectFrom("placeLists").selectAll().orderBy("id").execute();
  return lists.map((list) => ({ ...list, categories: list.categories.split(",") }));
}

/** A query for the places in the square around the radius, which the position index can answer. */
export function placesInReach(db, { lat, lng }) {
  const latReach = NEARBY_RADIUS_M / METRES_PER_DEGREE;
  const lngReach = latReach / Math.cos((lat * Math.PI) / 180);
  return db
    .selectFrom("places")
    .select(PLACE_FIELDS)
    .where((eb) => eb.between("lat", lat - latReach, lat + latReach))
    .where((eb) => eb.between("lng", lng - lngReach, lng + lngReach));
}
