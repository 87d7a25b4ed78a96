import Field from "../../form/Field";
import ChipGroup from "../../ui/ChipGroup";

const ChoiceField = ({ label, error, hint, onChange, onChosen, ...group }) => (
  <Field label={label} error={error} hint={hint}>
    <ChipGroup
      {...group}
      label={label}
      onChange={(value) => {
        onChange(value);
        onChosen?.(value);
      }}
    />
  </Field>
);

export default ChoiceField;
