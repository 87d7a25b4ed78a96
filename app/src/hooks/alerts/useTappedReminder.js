import { OUTCOME_TEXTS } from "@new-homes/domain/alerts/reminders";
import { useEffect, useState } from "react";
import followReminder from "../../services/alerts/reminders/followReminder";

/**
 * Finds out what became of a tapped reminder, and calls `onReleased(alert)` once the server names
 * the homes. Until then it gives a notice that says how things stand.
 */
const useTappedReminder = (reminder, onReleased) => {
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    if (!reminder) return;
    return followReminder(reminder.id, ({ state, alert }) =>
      state === "released" ? onReleased(alert) : setLatest({ reminder, state }),
    );
  }, [reminder, onReleased]);

  if (!reminder) return null;
  const state = latest?.reminder === reminder ? latest.state : "checking";
  return { ...reminder, ...(OUTCOME_TEXTS[state] ?? OUTCOME_TEXTS.unknown) };
};

export default useTappedReminder;
