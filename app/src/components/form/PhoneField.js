import { ukPhoneMask } from "@new-homes/domain/formats/phoneMask";
import { useMaskedInputProps } from "react-native-mask-input";
import TextField from "./TextField";

const PhoneField = ({ value, onChangeText, ...props }) => {
  const masked = useMaskedInputProps({
    value,
    mask: ukPhoneMask,
    onChangeText: (text) => onChangeText(text),
  });
  return (
    <TextField
      value={masked.value}
      onChangeText={masked.onChangeText}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
};

export default PhoneField;
