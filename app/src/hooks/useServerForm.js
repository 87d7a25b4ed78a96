import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/**
 * A form checked by `schema` and then by the server. `submit` hands the parsed values to `send`.
 * If that rejects, its `fields` appear beside their inputs and anything else becomes `failure`.
 * The other options are react-hook-form's.
 */
const useServerForm = ({ schema, send, ...options }) => {
  const form = useForm({ resolver: zodResolver(schema), ...options });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch ({ message, fields }) {
      const onForm = Object.keys(fields ?? {}).filter((name) => form.getValues(name) !== undefined);
      for (const name of onForm) form.setError(name, { message: fields[name] });
      if (onForm.length === 0) form.setError("root", { message });
    }
  });

  return {
    form,
    isSubmitting,
    failure: errors.root?.message,
    // The keyboard's return key can fire while the button is busy.
    submit: () => isSubmitting || submit(),
  };
};

export default useServerForm;
