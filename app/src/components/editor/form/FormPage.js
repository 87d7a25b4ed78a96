import FormScroll from "../../form/FormScroll";
import EditorPage from "../EditorPage";
import ConflictPanel from "./ConflictPanel";
import RecordFormContext from "./RecordFormContext";

/** A form with Save and its failure both held in view. `state` comes from useRecordForm. */
const FormPage = ({ title, subtitle, state, children }) => {
  const { submit, isSubmitting, isUploading, failure, hasFieldErrors, conflict } = state;
  const reason = failure ?? (hasFieldErrors && "Check the fields marked in red.");
  const problem = reason && `Not saved. ${reason}`;
  const save = { label: "Save", isBusy: isSubmitting, disabled: isUploading, onPress: submit };
  return (
    <EditorPage title={title} subtitle={subtitle} action={!conflict && save} problem={problem}>
      <RecordFormContext value={state}>
        <FormScroll key={Boolean(conflict)}>
          {conflict ? <ConflictPanel {...state} /> : children}
        </FormScroll>
      </RecordFormContext>
    </EditorPage>
  );
};

export default FormPage;
