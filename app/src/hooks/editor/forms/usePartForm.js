import { deletePart, savePart } from "../../../services/editor/developments";
import { deleteQuestion } from "../../../utils/editor/questions";
import useAction from "../useAction";
import useRecordForm from "./useRecordForm";

/**
 * `useRecordForm` for a record in one of a development's lists. One that exists also gets a
 * `removal`, whose `ask(name, consequence)` deletes it once confirmed.
 */
const usePartForm = ({ development, list, ...options }) => {
  const part = { developmentId: development.id, list, id: options.record?.id };
  const state = useRecordForm({
    ...options,
    save: (body, formKey) => savePart(part, body, formKey),
  });
  const { run, isBusy } = useAction();

  const remove = async () => {
    await deletePart(part);
    state.leave();
  };
  const ask = (name, consequence) =>
    run(remove, { question: deleteQuestion(name, consequence), done: "Deleted" });

  return { ...state, removal: options.record && { ask, isBusy } };
};

export default usePartForm;
