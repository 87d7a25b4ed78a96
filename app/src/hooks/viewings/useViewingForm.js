import { viewingFormSchema } from "@new-homes/domain/schemas/viewings";
import { formatUkPhone } from "@new-homes/domain/formats/ukPhone";
import { ukDay } from "@new-homes/domain/formats/ukTime";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { clearSentDraft, getDraft, setDraft } from "../../services/viewings/drafts";
import { requestViewing } from "../../services/viewings/requests";
import usePlot from "../plots/usePlot";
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
  const navigation = useNavigation();
  const isInterest = development.availableCount === 0;

  const askedId = (reopened ? reopened.request.plotId : plotId) ?? undefined;
  const { plot, isWithdrawn } = usePlot(askedId);
  const isGone = isWithdrawn || plot?.status === "sold";

  const send = async (values) => {
    const draft = getDraft(developmentId);
    const fields = { ...values, developmentId, plotId: isGone ? null : (askedId ?? null) };
    const id = await requestViewing(fields, { developmentName, isFormOpen: () => isOpen.current });
    if (reopened) dismiss(reopened.id);
    setReopened(null);
    if (isOpen.current) navigation.setParams({ plotId: undefined });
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

  // Every request has a date, but someone who only registers interest need not choose one.
  useEffect(() => {
    const draft = getDraft(developmentId);
    if (isInterest && !draft.preferredDate) {
      setDraft(developmentId, { ...draft, preferredDate: ukDay(Date.now()) });
    }
  }, [isInterest, developmentId, submitted]);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  /** Puts a refused request's words back. It stays stored until its replacement is. */
  const reopen = (refusal) => {
    const { name, phone, preferredDate, message } = refusal.request;
    setDraft(developmentId, { name, phone: formatUkPhone(phone), preferredDate, message });
    setReopened(refusal);
  };

  const isSubmitted = ({ id }) => id === submitted?.id;
  if (refused.some(isSubmitted)) setSubmitted(null);

  return {
    ...state,
    form,
    isValid: form.formState.isValid,
    isInterest,
    about: { plot, isGone },
    reopenedId: reopened?.id,
    outcome: submitted && { ...submitted, isWaiting: waiting.some(isSubmitted) },
    reopen,
    startAnother: () => setSubmitted(null),
  };
};

export default useViewingForm;
