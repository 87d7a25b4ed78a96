import { inScope } from "../accounts/guards.js";

const COLUMNS = [
  "id",
  "developmentId",
  "plotId",
  "userId",
  "name",
  "phone",
  "preferredDate",
  "message",
  "state",
  "createdAt",
];

const withNames = (db) =>
  db
    .selectFrom("viewingRequests as request")
    .innerJoin("developments", "developments.id", "request.developmentId")
    .leftJoin("plots", "plots.id", "request.plotId")
    .select(COLUMNS.map((column) => `request.${column}`))
    .select("developments.name as developmentName")
    // A deleted plot is still named, by the number that it had when the request came.
    .select((eb) => eb.fn.coalesce("plots.plotNumber", "request.plotNumber").as("plotNumber"));

export const findInboxRow = (db, id) =>
  withNames(db).where("request.id", "=", id).executeTakeFirst();

/** A place in the inbox that holds while requests arrive or are deleted. */
export const cursorOf = ({ createdAt, id }) => `${createdAt}_${id}`;

const olderThan = (cursor) => (eb) =>
  eb(eb.refTuple("request.createdAt", "request.id"), "<", eb.tuple(...cursor.split("_")));

/** Newest first. */
export const readInbox = (db, editor, { state, developmentId, before, limit }) =>
  withNames(db)
    .$call(inScope(editor, "request.developmentId"))
    .$if(state, (query) => query.where("request.state", "=", state))
    .$if(developmentId, (query) => query.where("request.developmentId", "=", developmentId))
    .$if(before, (query) => query.where(olderThan(before)))
    .orderBy("request.createdAt", "desc")
    .orderBy("request.id", "desc")
    .limit(limit)
    .execute();

export const countNew = (db, editor) =>
  db
    .selectFrom("viewingRequests")
    .select((eb) => eb.fn.countAll().as("newCount"))
    .where("state", "=", "new")
    .$call(inScope(editor, "developmentId"))
    .executeTakeFirstOrThrow();
