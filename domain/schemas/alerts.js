import { z } from "zod";
import { mailedCode } from "./accounts.js";

const MOST_DEVELOPMENTS = 1000;

export const pushTokenSchema = z
  .string()
  .regex(/^[\x21-\x7e]{16,256}$/, "A push token is 16 to 256 characters, without spaces.");

export const alertCursorSchema = z
  .string()
  .regex(/^[\w-]{1,64}\.\d{1,15}$/, "Send the cursor that came with the alerts.");

export const alertPreferencesSchema = z.object({
  enabled: z.boolean("Say whether alerts are on."),
  developmentIds: z
    .array(z.uuid("Choose from the listed developments."))
    .max(MOST_DEVELOPMENTS, "That is too many. Choose all developments instead.")
    .transform((ids) => [...new Set(ids)]),
  savedPlots: z.boolean().optional(),
  byEmail: z.boolean().optional(),
  pushToken: pushTokenSchema.nullish(),
});

export const confirmEmailSchema = z.object({ code: mailedCode });
