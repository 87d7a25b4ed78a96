import { findMediaProblem } from "../../../domain/schemas/catalogue.js";
import { deleteById, updateById } from "../../db/queries.js";
import { conflict, invalid } from "../../http/errors.js";
import { insertRecord, mustFind, touchDetail, updateRecord } from "./records.js";

export const createMedia = async (change, developmentId, fields) => {
  await touchDetail(change, developmentId);
  const { last } = await change.trx
    .selectFrom("media")
    .select((eb) => eb.fn.max("sortOrder").as("last"))
    .where("developmentId", "=", developmentId)
    .executeTakeFirst();
  const sortOrder = fields.sortOrder ?? (last ?? -1) + 1;
  return insertRecord(change, "media", { ...fields, developmentId, sortOrder });
};

export const updateMedia = async (change, id, fields) => {
  const row = await mustFind(change.trx, "media", id);
  const problem = findMediaProblem({ ...row, ...fields });
  if (problem) throw invalid(problem);
  await touchDetail(change, row.developmentId);
  return updateRecord(change, "media", row, fields);
};

/**
 * Puts an item just before another, or last if `beforeId` is null. Unlike a whole new order, that
 * keeps what a colleague has moved or added meanwhile. It is no edit, so `updatedAt` stays.
 */
export const placeMedia = async (change, id, beforeId) => {
  const row = await mustFind(change.trx, "media", id);
  await touchDetail(change, row.developmentId);
  const others = await change.trx
    .selectFrom("media")
    .select(["id", "sortOrder"])
    .where("developmentId", "=", row.developmentId)
    .where("id", "!=", id)
    .orderBy("sortOrder")
    .orderBy("id")
    .execute();
  const place = beforeId ? others.findIndex((other) => other.id === beforeId) : others.length;
  if (place < 0) throw conflict("The item that it was to go before is no longer in the list.");
  for (const [sortOrder, item] of others.toSpliced(place, 0, row).entries()) {
    if (item.sortOrder !== sortOrder) await updateById(change.trx, "media", item.id, { sortOrder });
  }
  return row;
};

export const deleteMedia = async (change, id) => {
  const row = await mustFind(change.trx, "media", id);
  await touchDetail(change, row.developmentId);
  await deleteById(change.trx, "media", id);
  return row;
};
