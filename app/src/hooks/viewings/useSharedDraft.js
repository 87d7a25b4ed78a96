import { useEffect } from "react";
import { shallowEqual } from "react-redux";
import { getDraft, setDraft, subscribeToDrafts } from "../../services/viewings/drafts";

/** Keeps a form and its development's draft alike, since the stack may hold several such forms. */
const useSharedDraft = ({ getValues, reset, subscribe, trigger }, developmentId) =>
  useEffect(() => {
    // A form shows errors only where it has been typed in, and a draft was typed in another.
    const showErrors = () => {
      const filled = Object.keys(getValues()).filter((name) => getValues(name));
      if (filled.length > 0) trigger(filled);
    };
    const showDraft = () => {
      const draft = getDraft(developmentId);
      if (shallowEqual(getValues(), draft)) return;
      reset(draft);
      showErrors();
    };
    showErrors();
    const stops = [
      subscribeToDrafts(showDraft),
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft(developmentId, values),
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [developmentId, getValues, reset, subscribe, trigger]);

export default useSharedDraft;
