import { releaseFormSchema } from "@new-homes/domain/schemas/editorForms";
import { deletePart } from "../../../services/editor/developments";
import { releaseFields } from "../../../services/editor/fields/recordFields";
import { releaseQuestions } from "../../../services/editor/questions";
import useAction from "../useAction";
import usePartForm from "./usePartForm";

const CANCEL_QUESTION = {
  title: "Cancel this release?",
  message: "Its plots stay as coming soon, and the prices given here are dropped.",
  confirmLabel: "Cancel the release",
  cancelLabel: "Keep it",
  isDestructive: true,
};

/** To the server, no time means now. The form asks outright, so that a forgotten date releases nothing. */
const toBody = ({ isNow, ...body }) => (isNow ? { ...body, releaseAt: null } : body);

/** The form for a release of plots. One that exists can also `cancel`. */
const useReleaseForm = (development, record, reach) => {
  const { run, isBusy: isCancelling } = useAction();
  const state = usePartForm({
    development,
    record,
    list: "releases",
    fields: releaseFields(development),
    schema: releaseFormSchema,
    toBody,
    questions: (after, before) => releaseQuestions(after, before, development, reach),
    done: "The release is saved",
  });
  const remove = async () => {
    const part = { developmentId: development.id, list: "releases", id: record.id };
    await deletePart(part, state.readBase());
    state.leave();
  };
  const cancel = () => run(remove, { question: CANCEL_QUESTION, done: "The release is cancelled" });
  return { ...state, cancel, isCancelling };
};

export default useReleaseForm;
