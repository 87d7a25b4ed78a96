import { randomUUID } from "node:crypto";
import { houseTypeKey } from "../../../domain/homes/houseTypes.js";
import { countOf } from "../../../domain/formats/words.js";
import { deleteById, insertAll } from "../../db/queries.js";
import { conflict, fieldConflict } from "../../http/errors.js";
import { insertRecord, mustFind, resendPlots, touchDetail, updateRecord } from "./records.js";

// No unique index does this, since a development may already hold two of one name.
const assertNameIsFree = async ({ trx }, developmentId, name) => {
  const houseTypes = await trx
    .selectFrom("houseTypes")
    .select("name")
    .where("developmentId", "=", developmentId)
    .execute();
  if (houseTypes.some((other) => houseTypeKey(other.name) === houseTypeKey(name))) {
    throw fieldConflict("name", "This development already has a house type with that name.");
  }
};

const replaceFloorPlans = async ({ trx }, houseTypeId, floorPlans) => {
  const replaced = await trx
    .deleteFrom("floorPlans")
    .where("houseTypeId", "=", houseTypeId)
    .returning(["id", "sortOrder"])
    .execute();
  for (const [sortOrder, { rooms = [], ...floorPlan }] of floorPlans.entries()) {
    // Each floor keeps its id, so a plan that a buyer has open stays open.
    const id =
      replaced.find((old) => old.sortOrder === sortOrder)?.id ?? floorPlan.id ?? randomUUID();
    await insertAll(trx, "floorPlans", [{ ...floorPlan, id, houseTypeId, sortOrder }]);
    const toRow = (room, index) => ({
      id: randomUUID(),
      ...room,
      floorPlanId: id,
      sortOrder: index,
    });
    await insertAll(trx, "rooms", rooms.map(toRow));
  }
};

export const createHouseType = async (change, developmentId, { floorPlans = [], ...fields }) => {
  await touchDetail(change, developmentId);
  await assertNameIsFree(change, developmentId, fields.name);
  const row = await insertRecord(change, "houseTypes", { ...fields, developmentId });
  await replaceFloorPlans(change, row.id, floorPlans);
  return row;
};

export const updateHouseType = async (change, id, { floorPlans, ...fields }) => {
  const row = await mustFind(change.trx, "houseTypes", id);
  await touchDetail(change, row.developmentId);
  if (fields.name && houseTypeKey(fields.name) !== houseTypeKey(row.name)) {
    await assertNameIsFree(change, row.developmentId, fields.name);
  }
  if (floorPlans) await replaceFloorPlans(change, id, floorPlans);
  await resendPlots(change, "houseTypeId", id);
  return updateRecord(change, "houseTypes", row, fields);
};

export const deleteHouseType = async (change, id) => {
  const row = await mustFind(change.trx, "houseTypes", id);
  const plots = await change.trx
    .selectFrom("plots")
    .select("id")
    .where("houseTypeId", "=", id)
    .execute();
  if (plots.length > 0) {
    throw conflict(
      `${row.name} is the house type of ${countOf(plots.length, "plot")}, so it cannot be deleted.`,
    );
  }
  await touchDetail(change, row.developmentId);
  await deleteById(change.trx, "houseTypes", id);
};
