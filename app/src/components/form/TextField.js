import { TextInput } from "react-native";
import { colours } from "../../constants/theme";
import Field, { inputBox } from "./Field";

const TextField = ({ label, error, hint, className, multiline, ...inputProps }) => (
  <Field label={label} error={error} hint={hint} className={className}>
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={colours.slate}
      multiline={multiline}
      textAlignVertical={multiline ? "top" : "center"}
      className={inputBox(error)}
      style={multiline ? { minHeight: 112 } : undefined}
      {...inputProps}
    />
  </Field>
);

export default TextField;
