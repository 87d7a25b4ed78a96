import {
  registerSchema,
  resetRequestSchema,
  resetSchema,
  signInSchema,
} from "@new-homes/domain/schemas/accounts";
import { useEffect } from "react";
import {
  register,
  requestResetCode,
  resetPassword,
  signIn,
} from "../../services/session/credentials";
import { showToast } from "../../services/toast";
import useServerForm from "../useServerForm";

// Follows a person from one of these forms to the next. As a route parameter it would end up in
// the browser's address bar and history.
let typedEmail = "";

const useAccountForm = (schema, send) => {
  const defaultValues = { email: typedEmail, password: "", code: "" };
  const result = useServerForm({ schema, send, defaultValues });
  const { subscribe } = result.form;
  useEffect(() => {
    const callback = ({ values }) => (typedEmail = values.email);
    return subscribe({ name: "email", formState: { values: true }, callback });
  }, [subscribe]);
  return result;
};

const enterBy = (request, welcome) => async (values) => {
  await request(values);
  typedEmail = "";
  showToast(welcome, { icon: "checkmark-circle" });
};

export const useSignInForm = () =>
  useAccountForm(signInSchema, enterBy(signIn, "You’re signed in"));

export const useRegisterForm = () =>
  useAccountForm(registerSchema, enterBy(register, "Your account is ready"));

export const useResetRequestForm = (onSent) =>
  useAccountForm(resetRequestSchema, (values) => requestResetCode(values).then(onSent));

export const useResetForm = () =>
  useAccountForm(resetSchema, enterBy(resetPassword, "Password changed. You’re signed in"));
