import AccountFormPage from "../../components/account/AccountFormPage";
import { EmailField, PasswordField } from "../../components/account/CredentialFields";
import Button from "../../components/ui/Button";
import { useSignInForm } from "../../hooks/account/useAccountForms";

// The navigator drops the account forms on sign-in, which uncovers whatever opened them.
const SignInScreen = ({ navigation }) => {
  const state = useSignInForm();
  const link = (label, screen) => (
    <Button
      kind="plain"
      label={label}
      onPress={() => navigation.navigate(screen, {}, { pop: true })}
    />
  );
  return (
    <AccountFormPage
      title="Welcome back"
      intro="Sign in to keep your favourites on every device and hear about new homes first."
      action="Sign in"
      state={state}
      footer={
        <>
          {link("Forgotten your password?", "ForgotPassword")}
          {link("Create an account", "Register")}
        </>
      }
    >
      <EmailField state={state} next="password" />
      <PasswordField state={state} />
    </AccountFormPage>
  );
};

export default SignInScreen;
