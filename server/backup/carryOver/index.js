import { carryPasswords, carryRoles } from "./accounts.js";
import { carryConsent, carryDevices, carryUnsubscribes } from "./consent.js";
import { carryDeletions } from "./deletions.js";

/**
 * Does again, to the restored tables in `trx`, what must never be undone. `stocks` holds the
 * `present` data that they replaced, and the `backup`'s. Resolves to how many of each it did.
 */
export async function carryOver(trx, stocks) {
  await carryDevices(trx, stocks);
  return {
    passwords: await carryPasswords(trx, stocks),
    editors: await carryRoles(trx, stocks),
    consents: await carryConsent(trx, stocks),
    unsubscribes: await carryUnsubscribes(trx, stocks),
    ...(await carryDeletions(trx, stocks)),
  };
}
