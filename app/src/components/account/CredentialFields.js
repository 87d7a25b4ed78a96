import { SHORTEST_PASSWORD } from "@new-homes/domain/schemas/accounts";
import FormField from "../form/FormField";
import BoxedInput from "./BoxedInput";

/** The return key moves to the field named `next`, or sends the form from the last one. */
export const CredentialField = ({ state: { form, submit }, next, ...props }) => (
  <FormField
    as={BoxedInput}
    control={form.control}
    enterKeyHint={next ? "next" : "go"}
    submitBehavior={next ? "submit" : "blurAndSubmit"}
    onSubmitEditing={() => (next ? form.setFocus(next) : submit())}
    {...props}
  />
);

// Password managers pair a password with the field marked "username", not "email".
export const EmailField = (props) => (
  <CredentialField
    isFirst
    name="email"
    label="E-mail address"
    inputMode="email"
    autoComplete="username"
    {...props}
  />
);

export const PasswordField = ({ isNew, ...props }) => (
  <CredentialField
    isSecret
    name="password"
    label="Password"
    autoComplete={isNew ? "new-password" : "current-password"}
    hint={isNew ? `At least ${SHORTEST_PASSWORD} characters` : undefined}
    {...props}
  />
);
