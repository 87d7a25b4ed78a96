import { isVisibleToBuyers } from "../../../domain/catalogue/developments.js";
import { findPositionProblem } from "../../../domain/schemas/catalogue.js";
import { deleteById } from "../../db/queries.js";
import { conflict, invalid } from "../../http/errors.js";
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
    // Publishing, archiving, timing or cancelling it is the decision that a held release waits for.
    heldPublishAt: status === "draft" && publishAt === undefined ? undefined : null,
    releasedAt: row.releasedAt ?? (isVisible ? now : null),
    visibleSince: isVisible ? (row.visibleSince ?? now) : null,
  };
};

export const updateDevelopment = async (change, id, fields) => {
  await touchDetail(change, id);
  const row = await mustFind(change.trx, "developments", id);
  const { lat = row.lat, lng = row.lng } = fields;
  // A wrong position that is already stored must not block other changes, such as archiving.
  const problem = (lat !== row.lat || lng !== row.lng) && findPositionProblem({ lat, lng });
  if (problem) throw invalid(problem);
  return updateRecord(change, "developments", row, {
    ...fields,
    ...publication(row, fields, change.now),
  });
};

/** Stops a timed release, and keeps its time so that editors can see that it waits for them. */
export const holdRelease = async (change, { id, publishAt }) =>
  updateRecord(change, "developments", await touchDetail(change, id), {
    publishAt: null,
    heldPublishAt: publishAt,
  });

/** Only before its first release: after that, phones, favourites and requests refer to it. */
export const deleteDevelopment = async (change, id) => {
  const { name, releasedAt } = await touchDetail(change, id);
  if (releasedAt) throw conflict(`${name} has been released, so it can only be archived.`);
  // Before their house types go. The foreign keys take everything else.
  await change.trx.deleteFrom("plots").where("developmentId", "=", id).execute();
  await deleteById(change.trx, "developments", id);
  change.touched.delete(id);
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
