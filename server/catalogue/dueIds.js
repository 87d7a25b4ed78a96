// A phone sets its reminder of a timed release under the id that the alert will have, and so is
// disturbed once. The subject, a draft or a phase, is hashed, since a draft's id is not public.
import { hash } from "node:crypto";

const ON_TIME_MS = 5 * 60_000;

export const dueId = (subjectId, at) =>
  `due-${hash("sha256", subjectId).slice(0, 24)}-${Date.parse(at)}`;

export const isSameSubject = (oneId, otherId) => oneId.split("-")[1] === otherId.split("-")[1];

/** A release that comes late must ring, though a reminder has. */
export const lateId = (id) => `${id}-late`;

export const timedAlertId = (subjectId, at, now) => {
  const id = dueId(subjectId, at);
  return Date.parse(now) - Date.parse(at) <= ON_TIME_MS ? id : lateId(id);
};

/** The id under which someone who follows only their saved plots hears of a timed release. */
export const savedPlotsId = (id) => `${id}-saved`;

export const withoutSavedPlots = (id) => id.replace(/-saved$/, "");
