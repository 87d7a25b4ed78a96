import { inScope } from "../../accounts/guards.js";
import { inPlotOrder, toBuyerPlot } from "../read/buyerRecords.js";
import { loadHouseTypes, loadParts } from "../read/parts.js";
import { toDevelopment, toMedia, toOffer } from "../rows.js";
import { mustFind } from "../write/records.js";

const HISTORY_LENGTH = 200;

/** Editors also see a sold plot's price, and the facts that are not set. */
const toEditorPlot = (row, houseType) => ({ ...toBuyerPlot(row, houseType), ...row });

export const listDevelopments = async (db, editor) => {
  const query = db.selectFrom("developments").selectAll().$call(inScope(editor, "id"));
  return (await query.execute()).map(toDevelopment).sort((a, b) => a.name.localeCompare(b.name));
};

export const readDevelopment = async (db, id) => {
  const row = await mustFind(db, "developments", id);
  const parts = (await loadParts(db, [id])).get(id);
  const plots = await db.selectFrom("plots").selectAll().where("developmentId", "=", id).execute();
  const houseTypeOf = (plot) => parts.houseTypes.find((type) => type.id === plot.houseTypeId);
  return {
    ...toDevelopment(row),
    ...parts,
    offers: parts.offers.map(toOffer),
    plots: inPlotOrder(plots).map((plot) => toEditorPlot(plot, houseTypeOf(plot))),
  };
};

export const readHouseType = async (db, id) => (await loadHouseTypes(db, "id", [id]))[0];

export const readPlot = async (db, id) => {
  const row = await mustFind(db, "plots", id);
  return toEditorPlot(row, await mustFind(db, "houseTypes", row.houseTypeId));
};

export const readOffer = async (db, id) => toOffer(await mustFind(db, "offers", id));

export const readMedia = async (db, id) => toMedia(await mustFind(db, "media", id));

export const readPlotHistory = (db, plotId) =>
  db
    .selectFrom("plotHistory")
    .leftJoin("users", "users.id", "plotHistory.userId")
    .selectAll("plotHistory")
    .select((eb) => eb.fn.coalesce("displayName", "authSubject").as("changedBy"))
    .where("plotId", "=", plotId)
    .orderBy("version", "desc")
    .limit(HISTORY_LENGTH)
    .execute();
