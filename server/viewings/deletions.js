import { deleteById, findById, insertMissing } from "../db/queries.js";

/** The id stays for good, since a phone that lost the reply may send the request again at any time. */
export const eraseRequest = async (trx, id) => {
  await deleteById(trx, "viewingRequests", id);
  await insertMissing(trx, "deletedViewingRequests", [{ id }]);
};

export const deleteRequest = (db, id) => db.transaction().execute((trx) => eraseRequest(trx, id));

export const wasDeleted = async (db, id) =>
  Boolean(await findById(db, "deletedViewingRequests", id));
