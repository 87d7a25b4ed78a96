import { isOfferActive } from "../../../domain/catalogue/offers.js";
import { findOfferProblem } from "../../../domain/schemas/catalogue.js";
import { deleteById, updateById } from "../../db/queries.js";
import { conflict, invalid } from "../../http/errors.js";
import { toOffer } from "../rows.js";
import { insertRecord, mustFind, touchDetail, updateRecord } from "./records.js";

/** Where an offer stands, and when that next changes. */
const timing = (offer, now) => {
  if (isOfferActive(offer, Date.parse(now))) return { phase: "active", dueAt: offer.endsAt };
  if (now < offer.startsAt) return { phase: "scheduled", dueAt: offer.startsAt };
  return { phase: "ended", dueAt: null };
};

const noteStart = (change, before, after) => {
  if (after.phase === "active" && before?.phase !== "active" && after.announcedAt === null) {
    change.startedOffers.push(toOffer(after));
  }
  return after;
};

const storedPlotIds = async (change, developmentId, plotIds) => {
  if (!plotIds?.length) return null;
  const wanted = [...new Set(plotIds)];
  const found = await change.trx
    .selectFrom("plots")
    .select("id")
    .where("developmentId", "=", developmentId)
    .where("id", "in", wanted)
    .execute();
  if (found.length < wanted.length) throw invalid({ plotIds: "Choose plots of this development." });
  return JSON.stringify(wanted);
};

export const createOffer = async (change, developmentId, fields) => {
  await touchDetail(change, developmentId);
  const row = await insertRecord(change, "offers", {
    ...fields,
    ...timing(fields, change.now),
    developmentId,
    plotIds: await storedPlotIds(change, developmentId, fields.plotIds),
  });
  return noteStart(change, null, row);
};

export const updateOffer = async (change, id, fields) => {
  const row = await mustFind(change.trx, "offers", id);
  const offer = { ...toOffer(row), ...fields };
  const problem = findOfferProblem(offer);
  if (problem) throw invalid(problem);
  await touchDetail(change, row.developmentId);
  const saved = await updateRecord(change, "offers", row, {
    ...fields,
    ...timing(offer, change.now),
    plotIds: await storedPlotIds(change, row.developmentId, offer.plotIds),
  });
  return noteStart(change, row, saved);
};

export const deleteOffer = async (change, id) => {
  const row = await mustFind(change.trx, "offers", id);
  await touchDetail(change, row.developmentId);
  await deleteById(change.trx, "offers", id);
};

/** By the server's clock, since an editor's may be wrong. Ending it again changes nothing. */
export const endOffer = async (change, id) => {
  const row = await mustFind(change.trx, "offers", id);
  const { phase } = timing(row, change.now);
  if (phase === "scheduled") throw conflict("This offer has not started. Delete it instead.");
  if (phase === "active") await updateOffer(change, id, { endsAt: change.now });
};

/** Puts an offer in the phase that the clock gives it. That is no edit, so `updatedAt` stays. */
export const retimeOffer = async (change, row) => {
  await touchDetail(change, row.developmentId);
  const fields = timing(row, change.now);
  // A clock that ran ahead started it, and most buyers have yet to hear of it.
  if (fields.phase === "scheduled") fields.announcedAt = null;
  noteStart(change, row, await updateById(change.trx, "offers", row.id, fields));
};

/** An offer that names no plots covers them all, so it must never lose its last one this way. */
export const removePlotFromOffers = async (change, plot) => {
  const rows = await change.trx
    .selectFrom("offers")
    .selectAll()
    .where("developmentId", "=", plot.developmentId)
    .execute();
  for (const offer of rows.map(toOffer).filter(({ plotIds }) => plotIds?.includes(plot.id))) {
    const plotIds = offer.plotIds.filter((id) => id !== plot.id);
    if (plotIds.length === 0) {
      throw conflict(`“${offer.title}” is for this plot alone. Change or delete that offer first.`);
    }
    await updateOffer(change, offer.id, { plotIds });
  }
};

/** Marks a development's running offers as announced, and gives those that were not yet. */
export const markOffersAnnounced = async (change, developmentId) => {
  const rows = await change.trx
    .updateTable("offers")
    .set({ announcedAt: change.now })
    .where("developmentId", "=", developmentId)
    .where("phase", "=", "active")
    .where("announcedAt", "is", null)
    .returningAll()
    .execute();
  return rows.map(toOffer);
};
