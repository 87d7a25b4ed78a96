import { shallowEqual } from "react-redux";
import createSignal from "../../utils/createSignal";

// What was typed for each development, until the app closes: looking at a plot loses nothing.

const BLANK = { name: "", phone: "", preferredDate: "", message: "" };

const drafts = new Map();
const changes = createSignal();

export const subscribeToDrafts = changes.subscribe;

export const getDraft = (developmentId) => drafts.get(developmentId) ?? BLANK;

export const setDraft = (developmentId, values) => {
  if (shallowEqual(values, getDraft(developmentId))) return;
  drafts.set(developmentId, { ...values });
  changes.emit();
};

/** Blanks a draft that was sent, unless more has been typed since. */
export const clearSentDraft = (developmentId, sent) => {
  if (getDraft(developmentId) === sent) setDraft(developmentId, BLANK);
};

export const clearDrafts = () => {
  drafts.clear();
  changes.emit();
};
