import { viewingFormSchema } from "@new-homes/domain/schemas/viewings";
import { formatUkPhone } from "@new-homes/domain/formats/ukPhone";
import { useEffect, useRef, useState } from "react";
import { clearSentDraft, getDraft } from "../../services/viewings/drafts";
import { requestViewing } from "../../services/viewings/requests";
import useServerForm from "../useServerForm";
import useSharedDraft from "./useSharedDraft";
import useUnsentRequests from "./useUnsentRequests";

// Errors appear at a pause in typing, not at a phone number's first digit.
const PAUSE_MS = 1000;

/** `outcome` is null while the form is open, then `{phone, preferredDate, isWaiting}`. */
const useViewingForm = (development, plotId) => {
  const { id: developmentId, name: developmentName } = development;
  const { waiting, refused, dismiss } = useUnsentRequests(developmentId);
  const [submitted, setSubmitted] = useState(null);
  const [reopened, setReopened] = useState(null);
  const isOpen = useRef(true);
  const aboutPlotId = (reopened ? reopened.request.plotId : plotId) ?? null;

  const send = async (values) => {
    const draft = getDraft(developmentId);
    const fields = { ...values, developmentId, plotId: aboutPlotId };
    const id = await requestViewing(fields, { developmentName, isFormOpen: () => isOpen.current });
    if (reopened) dismiss(reopened.id);
    setReopened(null);
    setSubmitted({ id, ...values });
    clearSentDraft(developmentId, draft);
  };

  const { form, ...state } = useServerForm({
    schema: viewingFormSchema,
    send,
    defaultValues: getDraft(developmentId),
    mode: "all",
    delayError: PAUSE_MS,
  });

  useSharedDraft(form, developmentId);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  /** Puts a refused request's words back. It stays stored until its replacement is. */
  const reopen = (refusal) => {
    const { name, phone, preferredDate, message } = refusal.request;
    form.reset({ name, phone: formatUkPhone(phone), preferredDate, message });
    form.trigger();
    setReopened(refusal);
  };

  const isSubmitted = ({ id }) => id === submitted?.id;
  if (refused.some(isSubmitted)) setSubmitted(null);

  return {
    ...state,
    form,
    isValid: form.formState.isValid,
    aboutPlotId,
    reopenedId: reopened?.id,
    outcome: submitted && { ...submitted, isWaiting: waiting.some(isSubmitted) },
    reopen,
    startAnother: () => setSubmitted(null),
  };
};

export default useViewingForm;
