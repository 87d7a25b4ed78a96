import { z } from "zod";
import { formatNumber } from "../formats/money.js";

// PostgreSQL cannot store NUL, and half of a surrogate pair is not text in any encoding.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

/** Text that a person typed. `label` is how messages name it: "Name must be…". */
export const text = (label, { min = 1, max }) =>
  z
    .string({ error: ({ input }) => `${label} ${input == null ? "is required" : "must be text"}.` })
    .trim()
    .min(min, min > 1 ? `${label} must be at least ${min} characters.` : `${label} is required.`)
    .max(max, `${label} must be at most ${formatNumber(max)} characters.`)
    .refine((value) => !UNSTORABLE.test(value), `${label} has a character that cannot be saved.`);

/** The same where it may be left out. Blank text becomes null. */
export const optionalText = (label, { max }) =>
  text(label, { min: 0, max })
    .transform((value) => value || null)
    .nullish();

const EMAIL_RULE = "Enter an address like name@example.com.";

/** The browsers' own rule: zod's default refuses real addresses such as "r&d@example.com". */
export const emailForm = z
  .email({ pattern: z.regexes.html5Email, error: EMAIL_RULE })
  .refine((address) => /@.+\./.test(address), EMAIL_RULE);

export const id = (message = "That is not a valid id.") => z.guid(message).toLowerCase();
