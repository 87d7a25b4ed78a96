import { useEffect } from "react";
import { shallowEqual } from "react-redux";
import { getDraft, setDraft, subscribeToDrafts } from "../../services/viewings/drafts";

/** Keeps a form and its development's draft alike, since the stack may hold several such forms. */
const useSharedDraft = ({ getValues, reset, subscribe }, developmentId) =>
  useEffect(() => {
    const showDraft = () => {
      const draft = getDraft(developmentId);
      if (!shallowEqual(getValues(), draft)) reset(draft);
    };
    const stops = [
      subscribeToDrafts(showDraft),
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft(developmentId, values),
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [developmentId, getValues, reset, subscribe]);

export default useSharedDraft;
