// A reminder is a notification that a phone sets for itself, for the time of a release.

/** The notice for an entry in `upcoming`. It stands for no alert, so it can never swallow one. */
export const toReminder = ({ id, kind, title, body }) => ({
  id,
  kind,
  title,
  body,
  isReminder: true,
  alertIds: [],
});

/** What a buyer who tapped one reads, by the state of its release, until the homes can be shown. */
export const OUTCOME_TEXTS = {
  checking: { title: "Checking the release…", body: "The homes will open in a moment." },
  waiting: {
    title: "Not released just yet",
    body: "Leave this open, and the homes will show as soon as they are released.",
  },
  unreachable: {
    title: "No signal to check the release",
    body: "Leave this open, and we will check as soon as there is signal.",
  },
  moved: {
    title: "That release has been moved",
    body: "It did not go ahead at that time. You will hear when it does.",
  },
  cancelled: {
    title: "That release has been cancelled or put on hold",
    body: "You will hear if it goes ahead.",
  },
  unknown: {
    title: "We couldn’t check that release",
    body: "The map shows every home that is on sale.",
  },
};
