import { eraseAccount, userIdHashOf } from "../../accounts/deletion.js";
import { inBatches } from "../../db/queries.js";
import { eraseRequest } from "../../viewings/deletions.js";
import { byKey, followsOn } from "./stock.js";

const RECORDS = ["deletedAccounts", "deletedViewingRequests", "endedSignIns"];

/** The rows of a backup's `table` that have been deleted since, with a record or from before those. */
const findDeleted = ({ present, backup }, table, isRecorded) => {
  const remaining = byKey(present[table]);
  const wentUnrecorded = ({ id, createdAt }) =>
    followsOn(present, backup) && createdAt < present.recordedSince && !remaining.has(id);
  return backup[table].filter((row) => isRecorded(row.id) || wentUnrecorded(row));
};

/** Deleted accounts and requests stay deleted, and ended sign-ins stay ended. */
export async function carryDeletions(trx, { present, backup }) {
  for (const table of RECORDS) {
    for (const rows of inBatches(present[table])) {
      await trx
        .insertInto(table)
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
  const [hashes, ids] = [
    byKey(present.deletedAccounts, "userIdHash"),
    byKey(present.deletedViewingRequests),
  ];
  const accounts = findDeleted({ present, backup }, "users", (id) => hashes.has(userIdHashOf(id)));
  const requests = findDeleted({ present, backup }, "viewingRequests", (id) => ids.has(id));
  for (const { id } of accounts) await eraseAccount(trx, id);
  for (const { id } of requests) await eraseRequest(trx, id);
  const known = byKey(backup.endedSignIns);
  const signIns = present.endedSignIns.filter(({ id }) => !known.has(id));
  return { accounts: accounts.length, requests: requests.length, signIns: signIns.length };
}
