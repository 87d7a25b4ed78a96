import { useController } from "react-hook-form";
import TextField from "./TextField";

/** Binds a field to react-hook-form. `as` is a text field, or one whose `onChange` gives a value. */
const FormField = ({
  control,
  name,
  as: Input = TextField,
  changeProp = "onChangeText",
  ...props
}) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...{ [changeProp]: field.onChange }}
      {...props}
    />
  );
};

export default FormField;
