import { randomUUID } from "node:crypto";
import { isVisibleToBuyers } from "../../domain/catalogue/developments.js";
import { viewingRequestSchema } from "../../domain/schemas/viewings.js";
import { RESEND_GAP_MS } from "../../domain/viewings.js";
import { optionalUser } from "../accounts/guards.js";
import { findById } from "../db/queries.js";
import { conflict, invalid, notFound } from "../http/errors.js";
import { networkOf } from "../http/network.js";
import { throttle } from "../http/throttle.js";
import { wasDeleted } from "./deletions.js";

const REQUESTS_FROM_ONE_NETWORK = {
  limit: 50,
  windowMs: 10 * 60 * 1000,
  message: "Too many requests have come from this network. Try again in ten minutes.",
};

/** Answers carry only what the sender gave, never what editors have done since. */
const receipt = ({ userId, ...row }) => ({ ...row, state: "new" });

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

/** A plot deleted while the request was queued is no reason to lose the request. */
const linkedPlotId = async (db, { developmentId, plotId }) => {
  const plot = plotId && (await findById(db, "plots", plotId));
  if (plot && plot.developmentId !== developmentId) {
    throw invalid({ plotId: "That plot is not in this development." });
  }
  return plot?.id ?? null;
};

const storeRequest = async (db, { id = randomUUID(), writtenAt, ...fields }, user) => {
  const development = await findById(db, "developments", fields.developmentId);
  if (!development || !isVisibleToBuyers(development)) throw notFound("That development");
  const row = {
    ...fields,
    id,
    plotId: await linkedPlotId(db, fields),
    userId: user?.id ?? null,
    state: "new",
    createdAt: new Date().toISOString(),
  };
  // A resend can overtake a slow first attempt.
  await db
    .insertInto("viewingRequests")
    .values(row)
    .onConflict((onConflict) => onConflict.column("id").doNothing())
    .execute();
  return row;
};

export default async function requestRoutes(app) {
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
      await throttle(
        app.db,
        `viewing requests from ${networkOf(request)}`,
        REQUESTS_FROM_ONE_NETWORK,
      );
      return reply.code(201).send(receipt(await storeRequest(app.db, body, user)));
    },
  );
}
