import { z } from "zod";
import { id } from "../../../domain/schemas/text.js";
import { findById } from "../../db/queries.js";

// An editor whose reply was lost saves again, and must not get a second offer and a second alert.
// So a POST may carry a key, which becomes the new record's id, and a repeat changes that record.

const KEY = "idempotency-key";

export const repeatableHeaders = z.looseObject({ [KEY]: id().optional() });

/** The record that an earlier copy of this request made, if any, and the fields for a new one. */
export const readRepeat = async ({ trx }, table, { headers, body }) => {
  const key = headers[KEY];
  if (!key) return { fields: body };
  return { earlier: await findById(trx, table, key), fields: { ...body, id: key } };
};
