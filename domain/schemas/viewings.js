import { z } from "zod";
import { toUkE164 } from "../formats/ukPhone.js";
import { DAYS_AHEAD, MESSAGE_LIMIT, VIEWING_STATES, viewingDays } from "../viewings.js";
import { id, optionalText, text } from "./text.js";

const PHONE_RULE = "Enter a UK phone number, such as 07700 900123.";
const DAY_RULE = `Choose a date between today and ${DAYS_AHEAD} days from now.`;

const typedFields = {
  name: text("Name", { min: 2, max: 80 }),
  phone: z.string(PHONE_RULE).max(40, PHONE_RULE).transform(toUkE164).pipe(z.string(PHONE_RULE)),
  preferredDate: z.iso.date(DAY_RULE),
  message: optionalText("Message", { max: MESSAGE_LIMIT }).transform((message) => message ?? ""),
};

/** A request that waited in a phone's queue is judged by the day on which it was written. */
const isDayInRange = ({ preferredDate, writtenAt }) => {
  const { first, last } = viewingDays(Math.min(Date.parse(writtenAt) || Infinity, Date.now()));
  return first <= preferredDate && preferredDate <= last;
};

const withDayInRange = (schema) =>
  schema.refine(isDayInRange, {
    path: ["preferredDate"],
    error: DAY_RULE,
    // By default zod would hold this back until every other field was right.
    when: ({ value }) => typeof value?.preferredDate === "string",
  });

export const viewingFormSchema = withDayInRange(z.object(typedFields));

export const viewingRequestSchema = withDayInRange(
  z.object({
    id: id().optional(),
    developmentId: id(),
    plotId: id().nullish(),
    ...typedFields,
    writtenAt: z.iso.datetime({ offset: true, error: "That is not a valid time." }).nullish(),
  }),
);

export const viewingState = z.enum(VIEWING_STATES, "Choose new, contacted or closed.");
