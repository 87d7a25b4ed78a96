import { randomUUID } from "node:crypto";
import { isVisibleToBuyers } from "../../domain/catalogue/developments.js";
import { viewingRequestSchema } from "../../domain/schemas/viewings.js";
import { RESEND_GAP_MS } from "../../domain/viewings.js";
import { optionalUser } from "../accounts/guards.js";
import { findById, holdById, insertMissing } from "../db/queries.js";
import { conflict, invalid, notFound } from "../http/errors.js";
import { wasDeleted } from "./deletions.js";
import { limitFlooding } from "./flooding.js";
import { queueSuiteMail, suiteLetters } from "./suiteMail.js";

/** Answers carry only what the sender gave, never what editors have done since. */
const receipt = ({ userId, plotNumber, ...row }) => ({ ...row, state: "new" });

/** The same id again is a resend. Without an id, so are the same words within 30 seconds. */
const findEarlierCopy = async (db, { id, developmentId, plotId = null, writtenAt, ...typed }) => {
  if (id) {
    const earlier = await findById(db, "viewingRequests", id);
    if (earlier && earlier.phone !== typed.phone) throw conflict("That id is already in use.");
    if (earlier || !(await wasDeleted(db, id))) return earlier;
    // Nothing is left of a deleted request, so its sender gets their own words back.
    return { id, developmentId, plotId, ...typed, createdAt: new Date().toISOString() };
  }
  return db
    .selectFrom("viewingRequests")
    .selectAll()
    .where("createdAt", ">", new Date(Date.now() - RESEND_GAP_MS).toISOString())
    .where((eb) => eb.and({ developmentId, plotId, ...typed }))
    .executeTakeFirst();
};

/** A plot deleted while the request was queued is no reason to lose the request, or its number. */
const askedPlot = async (trx, { developmentId, plotId }) => {
  if (!plotId) return { plotId: null };
  const listed = await holdById(trx, "plots", plotId);
  const plot = listed ?? (await findById(trx, "removedPlots", plotId));
  if (plot && plot.developmentId !== developmentId) {
    throw invalid({ plotId: "That plot is not in this development." });
  }
  return { plotId: listed?.id ?? null, plotNumber: plot?.plotNumber };
};

const storeRequest = async (trx, { id = randomUUID(), writtenAt, ...fields }, user) => {
  const development = await findById(trx, "developments", fields.developmentId);
  if (!development || !isVisibleToBuyers(development)) throw notFound("That development");
  // An account deleted this moment leaves a guest's request, as it would have a moment later.
  const sender = user && (await holdById(trx, "users", user.id));
  const row = {
    ...fields,
    ...(await askedPlot(trx, fields)),
    id,
    userId: sender?.id ?? null,
    state: "new",
    createdAt: new Date().toISOString(),
  };
  // A resend can overtake a slow first attempt.
  await insertMissing(trx, "viewingRequests", [row]);
  return row;
};

export default async function requestRoutes(app) {
  app.outbox?.compose("viewing", (ids) => suiteLetters(app, ids));

  app.post(
    "/viewing-requests",
    {
      onRequest: optionalUser,
      schema: { summary: "Ask for a viewing", tags: ["Viewings"], body: viewingRequestSchema },
    },
    async (request, reply) => {
      const { body, user } = request;
      const earlier = await findEarlierCopy(app.db, body);
      if (earlier) return receipt(earlier);
      await limitFlooding(request);
      const row = await app.db.transaction().execute(async (trx) => {
        const stored = await storeRequest(trx, body, user);
        if (app.outbox) await queueSuiteMail(trx, stored.id);
        return stored;
      });
      return reply.code(201).send(receipt(row));
    },
  );
}
