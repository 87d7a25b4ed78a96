import { settleStatus } from "../../../domain/catalogue/developments.js";
import { inScope } from "../../accounts/guards.js";
import { inPlotOrder, toBuyerPlot, toDetail, toSummary } from "../read/buyerRecords.js";
import { loadHouseTypes, loadParts } from "../read/parts.js";
import { toDevelopment, toMedia, toOffer } from "../rows.js";
import { findWaitingPlots } from "../write/heldPrices.js";
import { mustFind } from "../write/records.js";
import { findMembers, outcomeOf } from "../write/releases.js";

const HISTORY_LENGTH = 200;

/** Editors also see a sold plot's price, a release's, and the facts that are not set. */
const toEditorPlot = (row, houseType, waiting) => ({
  ...toBuyerPlot(row, houseType),
  ...row,
  ...(waiting.get(row.id) ?? { releaseId: null, releasePriceGbp: null }),
});

const toRelease = async (db, { outcome, ...row }) => ({
  ...row,
  ...(outcome ? JSON.parse(outcome) : outcomeOf(await findMembers(db, row.id))),
});

const readReleases = async (db, developmentId) => {
  const theirs = db.selectFrom("releases").selectAll().where("developmentId", "=", developmentId);
  const releases = [];
  for (const row of await theirs.orderBy("releaseAt").orderBy("id").execute()) {
    releases.push(await toRelease(db, row));
  }
  return releases;
};

export const listDevelopments = async (db, editor) => {
  const query = db.selectFrom("developments").selectAll().$call(inScope(editor, "id"));
  return (await query.execute()).map(toDevelopment).sort((a, b) => a.name.localeCompare(b.name));
};

const loadDevelopment = async (db, id) => {
  const row = await mustFind(db, "developments", id);
  const parts = (await loadParts(db, [id])).get(id);
  const plots = await db.selectFrom("plots").selectAll().where("developmentId", "=", id).execute();
  const houseTypeOf = (plot) => parts.houseTypes.find((type) => type.id === plot.houseTypeId);
  return { row, parts, plots, houseTypeOf };
};

export const readDevelopment = async (db, id) => {
  const { row, parts, plots, houseTypeOf } = await loadDevelopment(db, id);
  const waiting = await findWaitingPlots(db, id);
  return {
    ...toDevelopment(row),
    ...parts,
    offers: parts.offers.map(toOffer),
    plots: inPlotOrder(plots).map((plot) => toEditorPlot(plot, houseTypeOf(plot), waiting)),
    releases: await readReleases(db, id),
  };
};

/** What buyers would get if the development were published now. */
export const readPreview = async (db, id) => {
  const { row, parts, plots, houseTypeOf } = await loadDevelopment(db, id);
  const summary = toSummary(row, parts);
  return toDetail(
    { ...summary, status: settleStatus("published", summary) },
    parts,
    plots.map((plot) => toBuyerPlot(plot, houseTypeOf(plot))),
  );
};

export const readRelease = async (db, id) => toRelease(db, await mustFind(db, "releases", id));

export const readHouseType = async (db, id) => (await loadHouseTypes(db, "id", [id]))[0];

export const readPlot = async (db, id) => {
  const row = await mustFind(db, "plots", id);
  const houseType = await mustFind(db, "houseTypes", row.houseTypeId);
  return toEditorPlot(row, houseType, await findWaitingPlots(db, row.developmentId));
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
