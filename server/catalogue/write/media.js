import { findMediaProblem } from "../../../domain/schemas/catalogue.js";
import { deleteById } from "../../db/queries.js";
import { invalid } from "../../http/errors.js";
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

export const deleteMedia = async (change, id) => {
  const row = await mustFind(change.trx, "media", id);
  await touchDetail(change, row.developmentId);
  await deleteById(change.trx, "media", id);
  return row;
};
