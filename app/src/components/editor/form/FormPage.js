import { View } from "react-native";
import FormScroll from "../../form/FormScroll";
import Notice from "../../states/Notice";
import EditorPage from "../EditorPage";
import ConflictPanel from "./ConflictPanel";
import RecordFormContext from "./RecordFormContext";

/** A form with Save and its failure both held in view. `state` comes from useRecordForm. */
const FormPage = ({ title, subtitle, state, children }) => {
  const { submit, isSubmitting, isUploading, failure, hasFieldErrors, conflict } = state;
  const problem = failure ?? (hasFieldErrors && "Check the fields marked in red.");
  const save = { label: "Save", isBusy: isSubmitting, disabled: isUploading, onPress: submit };
  return (
    <EditorPage title={title} subtitle={subtitle} action={!conflict && save}>
      {problem && (
        <View className="px-4 pb-2">
          <Notice icon="alert-circle-outline" message={`Not saved. ${problem}`} />
        </View>
      )}
      <RecordFormContext value={state}>
        <FormScroll key={Boolean(conflict)}>
          {conflict ? <ConflictPanel {...state} /> : children}
        </FormScroll>
      </RecordFormContext>
    </EditorPage>
  );
};

export default FormPage;
