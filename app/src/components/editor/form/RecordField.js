import { use } from "react";
import FormField from "../../form/FormField";
import SwitchRow from "../../form/SwitchRow";
import UkMomentField from "../../form/UkMomentField";
import ChoiceField from "../fields/ChoiceField";
import UploadField from "../fields/UploadField";
import RecordFormContext from "./RecordFormContext";

const Toggle = ({ label, value, onChange }) => (
  <SwitchRow label={label} value={value} onValueChange={onChange} />
);

const CONTROLS = {
  choice: ChoiceField,
  moment: UkMomentField,
  toggle: Toggle,
  upload: UploadField,
};

/** The control for one of the form's fields. One inside a list brings its own `field`. */
const RecordField = ({ name, field, ...overrides }) => {
  const { form, fields } = use(RecordFormContext);
  const { kind, label, props } = field ?? fields[name];
  const wiring =
    kind === "text"
      ? // The browser would offer the editor's own name and address, and remember what is typed.
        { autoComplete: "off" }
      : { as: CONTROLS[kind], changeProp: "onChange" };
  return (
    <FormField control={form.control} {...{ name, label }} {...wiring} {...props} {...overrides} />
  );
};

export default RecordField;
