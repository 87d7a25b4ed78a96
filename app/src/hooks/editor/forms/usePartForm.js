import { deletePart, savePart } from "../../../services/editor/developments";
import useRemoval from "../useRemoval";
import useRecordForm from "./useRecordForm";

/**
 * `useRecordForm` for a record in one of a development's lists. One that exists also gets a
 * `removal`, whose `ask(name, consequence)` deletes it once confirmed. `toBody` is for
 * a form whose fields are not quite the route's.
 */
const usePartForm = ({ development, list, toBody = (values) => values, ...options }) => {
  const part = { developmentId: development.id, list, id: options.record?.id };
  const state = useRecordForm({
    ...options,
    save: (values, formKey) => savePart(part, toBody(values), formKey),
  });
  const { ask, isBusy } = useRemoval({
    fields: options.fields,
    send: (seen) => deletePart(part, seen),
    onGone: () => state.leave(),
  });
  const removal = { isBusy, ask: (name, consequence) => ask(state.readBase(), name, consequence) };

  return { ...state, removal: options.record && removal };
};

export default usePartForm;
