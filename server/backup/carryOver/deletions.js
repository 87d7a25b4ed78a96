import { eraseAccount, userIdHashOf } from "../../accounts/deletion.js";
import { inBatches } from "../../db/queries.js";
import { eraseRequest } from "../../viewings/deletions.js";
import { byKey } from "./stock.js";

const RECORDS = ["deletedAccounts", "deletedViewingRequests", "endedSignIns"];

/**
 * Deleted accounts and requests stay deleted, and ended sign-ins stay ended. Only a record counts:
 * what is merely missing may be the very loss that the restore is to put right.
 */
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
  const accounts = backup.users.filter(({ id }) => hashes.has(userIdHashOf(id)));
  const requests = backup.viewingRequests.filter(({ id }) => ids.has(id));
  for (const { id } of accounts) await eraseAccount(trx, id);
  for (const { id } of requests) await eraseRequest(trx, id);
  const known = byKey(backup.endedSignIns);
  const signIns = present.endedSignIns.filter(({ id }) => !known.has(id));
  return { accounts: accounts.length, requests: requests.length, signIns: signIns.length };
}
