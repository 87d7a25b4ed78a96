import AccountFormPage from "../../components/account/AccountFormPage";
import { EmailField, PasswordField } from "../../components/account/CredentialFields";
import { useSignInForm } from "../../hooks/account/useAccountForms";

// The navigator drops the account forms on sign-in, which uncovers whatever opened them.
const SignInScreen = ({ navigation }) => {
  const state = useSignInForm();
  const open = (screen) => navigation.navigate(screen, {}, { pop: true });
  return (
    <AccountFormPage
      title="Welcome back"
      intro="Sign in to keep your favourites on every device and hear about new homes first."
      action="Sign in"
      state={state}
      links={[
        { label: "Forgotten your password?", onPress: () => open("ForgotPassword") },
        { label: "Create an account", onPress: () => open("Register") },
      ]}
    >
      <EmailField state={state} next="password" />
      <PasswordField state={state} />
    </AccountFormPage>
  );
};

export default SignInScreen;
