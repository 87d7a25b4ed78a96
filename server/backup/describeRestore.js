import { PLOT_STATUS_LABELS } from "../../domain/plots/plotStatus.js";
import { formatPrice } from "../../domain/formats/money.js";
import { formatMoment } from "../../domain/formats/ukTime.js";
import { countOf } from "../../domain/formats/words.js";

const NOTHING_TO_CARRY =
  "There was no data here, so there is nothing to carry over. Repeat any deletion, password " +
  "change, removal of an editor or withdrawal of consent that came after the backup.";

const CARRIED = {
  accounts: ["deleted account"],
  requests: ["deleted viewing request"],
  passwords: ["changed password"],
  signIns: ["ended sign-in"],
  editors: ["removed or narrowed editor"],
  consents: ["withdrawal of consent to alerts", "withdrawals of consent to alerts"],
  unsubscribes: ["unsubscription from e-mail", "unsubscriptions from e-mail"],
};

const section = (heading, lines) =>
  lines.length > 0 ? [heading, ...lines.map((line) => `  ${line}`)] : [];

const describeCarried = (carried) =>
  Object.entries(CARRIED)
    .filter(([kind]) => carried[kind] > 0)
    .map(([kind, words]) => countOf(carried[kind], ...words));

const describeHeld = ({ name, at }) =>
  `${name}, which was timed for ${formatMoment(at, Date.now())}, UK time`;

const standing = ({ priceGbp, status }) =>
  `${PLOT_STATUS_LABELS[status]} ${priceGbp ? `at ${formatPrice(priceGbp)}` : "with no price"}`;

const describePlot = ({ place, then, now }) =>
  `${place}, plot ${then.plotNumber}: from ${standing(now)} back to ${standing(then)}`;

const describePeople = ({ requests, accounts }) =>
  `${countOf(requests, "viewing request")} and ${countOf(accounts, "account")}`;

const describeReturned = (returned) =>
  `Back, having gone with no record of a deletion: ${describePeople(returned)}. ` +
  "Version 1.0 kept no such record, so repeat any deletion that it made after the backup.";

/** The lines that tell an operator what a restore carried over, held and took back. */
export function describeRestore({ hadData, carried, held, lost, returned }) {
  const holds = section("These releases are held until an editor acts:", held.map(describeHeld));
  if (!hadData) return [NOTHING_TO_CARRY, ...holds];
  return [
    ...section("Carried over:", describeCarried(carried)),
    ...holds,
    ...section("These plots have gone back:", lost.plots.map(describePlot)),
    `Lost, being newer than the backup: ${describePeople(lost)}.`,
    ...(returned.accounts + returned.requests > 0 ? [describeReturned(returned)] : []),
  ];
}
