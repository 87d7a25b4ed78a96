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

/** By their ids, since PostgreSQL takes a subquery to mean typical developments, and reads every request. */
const ownedBy = (editor) => (query) => {
  if (editor.hasAllDevelopments) return query;
  const ids = editor.editorDevelopmentIds;
  return query.where((eb) => (ids.length > 0 ? eb("developmentId", "in", ids) : eb.lit(false)));
};

const olderThan = (cursor) => (eb) =>
  eb(eb.refTuple("createdAt", "id"), "<", eb.tuple(...cursor.split("_")));

const newestFirst = (table) => (query) =>
  query.orderBy(`${table}.createdAt`, "desc").orderBy(`${table}.id`, "desc");

/** Newest first. */
export const readInbox = (db, editor, { state, developmentId, before, limit }) => {
  const wanted = db
    .selectFrom("viewingRequests")
    .select(["id", "createdAt"])
    .$call(ownedBy(editor))
    .$if(state, (query) => query.where("state", "=", state))
    .$if(developmentId, (query) => query.where("developmentId", "=", developmentId))
    .$if(before, (query) => query.where(olderThan(before)));
  // Left to itself, a planner may look for a few developments' requests among everyone's, by date.
  const isNarrow = developmentId || !editor.hasAllDevelopments;
  const page = db
    .with(
      (cte) => (isNarrow ? cte("wanted").materialized() : cte("wanted")),
      () => wanted,
    )
    .selectFrom("wanted")
    .select("id")
    .$call(newestFirst("wanted"))
    .limit(limit);
  return withNames(db).where("request.id", "in", page).$call(newestFirst("request")).execute();
};

export const countNew = (db, editor) =>
  db
    .selectFrom("viewingRequests")
    .select((eb) => eb.fn.countAll().as("newCount"))
    .where("state", "=", "new")
    .$call(ownedBy(editor))
    .executeTakeFirstOrThrow();
