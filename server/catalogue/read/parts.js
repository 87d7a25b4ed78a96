import { groupBy } from "../../../domain/groupBy.js";
import { toMedia } from "../rows.js";

/** The house types whose `column` is one of `ids`, each with its floor plans and their rooms. */
export const loadHouseTypes = async (db, column, ids) => {
  const chosen = db.selectFrom("houseTypes").where(column, "in", ids);
  const theirFloors = db.selectFrom("floorPlans").where("houseTypeId", "in", chosen.select("id"));
  const houseTypes = await chosen
    .selectAll()
    .orderBy("bedrooms")
    .orderBy("areaM2")
    .orderBy("id")
    .execute();
  const floorPlans = await theirFloors.selectAll().orderBy("sortOrder").execute();
  const rooms = await db
    .selectFrom("rooms")
    .select(["id", "floorPlanId", "name", "lengthM", "widthM"])
    .where("floorPlanId", "in", theirFloors.select("id"))
    .orderBy("sortOrder")
    .execute();
  const roomsOf = groupBy(rooms, "floorPlanId");
  const floorPlansOf = groupBy(
    floorPlans.map((floorPlan) => ({ ...floorPlan, rooms: roomsOf(floorPlan.id) })),
    "houseTypeId",
  );
  return houseTypes.map((houseType) => ({ ...houseType, floorPlans: floorPlansOf(houseType.id) }));
};

/** Maps each development's id to all that it has but plots. Offers are left as stored rows. */
export const loadParts = async (db, developmentIds) => {
  if (developmentIds.length === 0) return new Map();
  const load = async (table, order) => {
    const query = db.selectFrom(table).selectAll().where("developmentId", "in", developmentIds);
    return groupBy(await query.orderBy(order).orderBy("id").execute(), "developmentId");
  };
  const suitesOf = await load("salesSuites", "updatedAt");
  const mediaOf = await load("media", "sortOrder");
  const offersOf = await load("offers", "startsAt");
  const houseTypesOf = groupBy(
    await loadHouseTypes(db, "developmentId", developmentIds),
    "developmentId",
  );
  const partsOf = (id) => ({
    salesSuite: suitesOf(id)[0] ?? null,
    houseTypes: houseTypesOf(id),
    media: mediaOf(id).map(toMedia),
    offers: offersOf(id),
  });
  return new Map(developmentIds.map((id) => [id, partsOf(id)]));
};
