// By their own paths: the app would otherwise bundle the whole library.
import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { ukDay } from "./formats/ukTime.js";

export const VIEWING_STATES = ["new", "contacted", "closed"];
export const MESSAGE_LIMIT = 500;
export const DAYS_AHEAD = 90;
export const RESEND_GAP_MS = 30_000;

/** The first and last UK calendar day that a request written at this instant may ask for. */
export const viewingDays = (writtenAt) => {
  const first = ukDay(writtenAt);
  return {
    first,
    last: formatISO(addDays(parseISO(first), DAYS_AHEAD), { representation: "date" }),
  };
};

/** Whole seconds until the form may be sent again. A clock that was put back holds nobody up. */
export const secondsUntilResend = (lastSentAt, now) => {
  const elapsed = now - Date.parse(lastSentAt);
  return elapsed >= 0 && elapsed < RESEND_GAP_MS ? Math.ceil((RESEND_GAP_MS - elapsed) / 1000) : 0;
};
