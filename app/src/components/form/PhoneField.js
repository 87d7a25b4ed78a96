import { ukPhoneMask } from "@new-homes/domain/formats/phoneMask";
import { formatWithMask } from "react-native-mask-input";
import TextField from "./TextField";

const grouped = (text) => formatWithMask({ text, mask: ukPhoneMask }).masked;

/**
 * Rewriting a field's text sends its caret to the end. So the digits are regrouped only when the
 * last character changes, which means that the caret is there already, and on leaving the field.
 */
const PhoneField = ({ value, onChangeText, onBlur, ...props }) => (
  <TextField
    value={value}
    onChangeText={(text) => onChangeText(text.at(-1) === value.at(-1) ? text : grouped(text))}
    onBlur={(event) => {
      if (grouped(value) !== value) onChangeText(grouped(value));
      onBlur?.(event);
    }}
    inputMode="tel"
    autoComplete="tel"
    {...props}
  />
);

export default PhoneField;
