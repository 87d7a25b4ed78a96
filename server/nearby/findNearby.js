import { hash } from "node:crypto";
import { NEARBY_CACHE_MS, PLACE_CATEGORIES } from "../../domain/nearby.js";
import { insertAll, readTogether, upsert } from "../db/queries.js";
import { outageOf } from "../outages.js";
import { bundledStations } from "./bundledStations.js";
import { mergePlaces } from "./mergePlaces.js";
import { loadedLists, PLACE_FIELDS, placesInReach } from "./placeStore.js";

/** Changes when the development moves or any list is loaded, which is what outdates a lookup. */
const basisOf = ({ lat, lng }, lists) =>
  hash("sha256", JSON.stringify([lat, lng, lists.map((list) => list.revision)]));

async function readCache(db, developmentId, basis) {
  const lookup = await db
    .selectFrom("amenityLookups")
    .select("developmentId")
    .where("developmentId", "=", developmentId)
    .where("basis", "=", basis)
    .where("fetchedAt", ">", new Date(Date.now() - NEARBY_CACHE_MS).toISOString())
    .executeTakeFirst();
  if (!lookup) return null;
  return db
    .selectFrom("amenityCache")
    .select([...PLACE_FIELDS, "distanceM"])
    .where("developmentId", "=", developmentId)
    .orderBy("sortOrder")
    .execute();
}

const writeCache = (db, developmentId, basis, places) =>
  db.transaction().execute(async (trx) => {
    const fetchedAt = new Date().toISOString();
    // Written first, so that two instances filling one cache take turns.
    await upsert(trx, "amenityLookups", { developmentId }, { basis, fetchedAt });
    await trx.deleteFrom("amenityCache").where("developmentId", "=", developmentId).execute();
    const rows = places.map((place, sortOrder) => ({
      ...place,
      developmentId,
      sortOrder,
      fetchedAt,
    }));
    await insertAll(trx, "amenityCache", rows);
  });

// The answer is in hand, and keeping it only saves time.
const unlessDiskIsFull = (error) => {
  if (outageOf(error) !== "disk") throw error;
};

/**
 * A development's nearby `places`, the `categories` that have any data loaded, whether transport
 * `hasOnlyStations`, and the `credits`.
 */
export async function findNearby(db, development) {
  const { lists, basis, cached, inReach } = await readTogether(db, async (trx) => {
    const lists = [...(await loadedLists(trx)), bundledStations];
    const basis = basisOf(development, lists);
    const cached = await readCache(trx, development.id, basis);
    const inReach = cached ? null : await placesInReach(trx, development).execute();
    return { lists, basis, cached, inReach };
  });

  const places = cached ?? mergePlaces(development, inReach, bundledStations.places);
  if (!cached) await writeCache(db, development.id, basis, places).catch(unlessDiskIsFull);

  return {
    places,
    categories: PLACE_CATEGORIES.filter((name) => lists.some((l) => l.categories.includes(name))),
    hasOnlyStations: !lists.some(
      (l) => l !== bundledStations && l.categories.includes("transport"),
    ),
    credits: [...new Set(lists.map((list) => list.credit).filter(Boolean))],
  };
}
