import { randomUUID } from "node:crypto";
import { NEARBY_RADIUS_M } from "../../domain/nearby.js";
import { insertAll } from "../db/queries.js";

/** A little under the true figure, so that the box always holds the whole circle. */
const METRES_PER_DEGREE = 111_000;

export const PLACE_FIELDS = ["category", "kind", "name", "lat", "lng"];

async function replaceList(trx, { id, credit, places }) {
  const categories = [...new Set(places.map((place) => place.category))].join();
  const fields = { credit, categories, revision: randomUUID() };
  // Written first, so that two imports of one list take turns.
  await trx
    .insertInto("placeLists")
    .values({ id, ...fields })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(fields))
    .execute();
  await trx.deleteFrom("places").where("listId", "=", id).execute();
  const rows = places.map(({ category, kind = null, name, lat, lng }) => {
    return { listId: id, category, kind, name, lat, lng };
  });
  await insertAll(trx, "places", rows);
}

/** Stores each `{id, credit, places}` in place of the list with that id: all of them, or none. */
export const replaceLists = (db, lists, { removeOthers = false } = {}) =>
  db.transaction().execute(async (trx) => {
    if (removeOthers) await trx.deleteFrom("placeLists").execute();
    for (const list of lists) await replaceList(trx, list);
  });

export const replacePlaces = (db, source, places) => replaceLists(db, [{ ...source, places }]);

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
