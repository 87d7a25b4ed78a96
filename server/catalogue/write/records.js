import { randomUUID } from "node:crypto";
import { findById, updateById } from "../../db/queries.js";
import { notFound } from "../../http/errors.js";

const NAMES = {
  developments: "That development",
  houseTypes: "That house type",
  plots: "That plot",
  offers: "That offer",
  releases: "That release",
  media: "That media item",
};

export const mustFind = async (db, table, id) => {
  const row = await findById(db, table, id);
  if (!row) throw notFound(NAMES[table]);
  return row;
};

/** Leaves out what was not given, and stores true and false as 1 and 0. */
export const toColumns = (fields) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === "boolean" ? Number(value) : value]),
  );

/** Always later than before, so that `expectedUpdatedAt` tells two saves in one millisecond apart. */
const nextUpdatedAt = (change, row) =>
  new Date(Math.max(Date.parse(change.now), Date.parse(row.updatedAt) + 1)).toISOString();

export const insertRecord = (change, table, fields) =>
  change.trx
    .insertInto(table)
    .values({ id: randomUUID(), ...toColumns(fields), updatedAt: change.now })
    .returningAll()
    .executeTakeFirst();

export const updateRecord = (change, table, row, fields) =>
  updateById(change.trx, table, row.id, {
    ...toColumns(fields),
    updatedAt: nextUpdatedAt(change, row),
  });

/** Notes that a development's plots are changing, and gives its row as this write found it. */
export const touch = async (change, developmentId) => {
  if (!change.touched.has(developmentId)) {
    change.touched.set(developmentId, await mustFind(change.trx, "developments", developmentId));
  }
  return change.touched.get(developmentId);
};

/** The same for anything else about it, which phones must fetch its detail again to see. */
export const touchDetail = (change, developmentId) => {
  change.touchedDetails.add(developmentId);
  return touch(change, developmentId);
};

/** Puts plots in the next answer to `since` although their own fields have not changed. */
export const resendPlots = (change, column, id) =>
  change.trx.updateTable("plots").set({ version: change.version }).where(column, "=", id).execute();
