import { isVisibleToBuyers } from "../../../domain/catalogue/developments.js";
import { invalid } from "../../http/errors.js";
import { figuresOf } from "../figures.js";
import { insertRecord, mustFind, touchDetail, updateRecord } from "./records.js";

export const createDevelopment = async (change, fields) => {
  const row = await insertRecord(change, "developments", {
    ...fields,
    status: "draft",
    figures: JSON.stringify(figuresOf([])),
    version: change.version,
    detailVersion: change.version,
  });
  await touchDetail(change, row.id);
  return row;
};

const publication = (row, { status = row.status, publishAt }, now) => {
  if (publishAt && publishAt !== row.publishAt) {
    if (status !== "draft") throw invalid({ publishAt: "Only a draft can have a release time." });
    if (publishAt <= now) throw invalid({ publishAt: "The release time must be in the future." });
  }
  const isVisible = isVisibleToBuyers({ status });
  return {
    publishAt: status === "draft" ? publishAt : null,
    releasedAt: row.releasedAt ?? (isVisible ? now : null),
    visibleSince: isVisible ? (row.visibleSince ?? now) : null,
  };
};

export const updateDevelopment = async (change, id, fields) => {
  await touchDetail(change, id);
  const row = await mustFind(change.trx, "developments", id);
  return updateRecord(change, "developments", row, {
    ...fields,
    ...publication(row, fields, change.now),
  });
};

export const findSalesSuite = (db, developmentId) =>
  db
    .selectFrom("salesSuites")
    .selectAll()
    .where("developmentId", "=", developmentId)
    .executeTakeFirst();

export const saveSalesSuite = async (change, developmentId, fields) => {
  await touchDetail(change, developmentId);
  const row = await findSalesSuite(change.trx, developmentId);
  return row
    ? updateRecord(change, "salesSuites", row, { ...fields, name: fields.name ?? null })
    : insertRecord(change, "salesSuites", { ...fields, developmentId });
};
