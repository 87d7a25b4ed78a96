import { z } from "zod";
import { PLOT_STATUS_LABELS } from "../../../domain/plots/plotStatus.js";
import { id } from "../../../domain/schemas/text.js";
import { findById } from "../../db/queries.js";
import { readPlotHistory } from "./queries.js";

// An editor whose reply was lost saves again, and must not get a second offer and a second alert.
// So a POST may carry a key, which becomes the new record's id, and a repeat changes that record.
// On a plot's PATCH, the key tells a repeat from a colleague's save of the same status.

const KEY = "idempotency-key";

export const repeatableHeaders = z.looseObject({ [KEY]: id().optional() });

export const saveKeyOf = ({ headers }) => headers[KEY];

/** The record that an earlier copy of this request made, if any, and the fields for a new one. */
export const readRepeat = async ({ trx }, table, request) => {
  const [key, body] = [saveKeyOf(request), request.body];
  if (!key) return { fields: body };
  return { earlier: await findById(trx, table, key), fields: { ...body, id: key } };
};

/** Two editors who reserve one plot each have a buyer, so the second is told who came first. */
export const findRivalMove = async ({ trx }, plot, request) => {
  if (request.body?.status !== plot.status) return undefined;
  const history = await readPlotHistory(trx, plot.id);
  const move = history.find(({ status, previousStatus }) => status !== previousStatus);
  if (!move || move.saveKey === saveKeyOf(request)) return undefined;
  const [who, label] = [move.changedBy ?? "Someone else", PLOT_STATUS_LABELS[plot.status]];
  return { status: `${who} has already marked plot ${plot.plotNumber} as ${label.toLowerCase()}.` };
};
