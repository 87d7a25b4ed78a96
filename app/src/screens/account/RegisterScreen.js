import AccountFormPage from "../../components/account/AccountFormPage";
import { EmailField, PasswordField } from "../../components/account/CredentialFields";
import { useRegisterForm } from "../../hooks/account/useAccountForms";

const RegisterScreen = ({ navigation }) => {
  const state = useRegisterForm();
  const toSignIn = () => navigation.navigate("SignIn", {}, { pop: true });
  return (
    <AccountFormPage
      title="Create an account"
      intro="It’s free, and the homes you have already saved come with you."
      action="Create account"
      state={state}
      links={[
        { label: "I already have an account", onPress: toSignIn },
        { label: "Privacy notice", onPress: () => navigation.navigate("Privacy") },
      ]}
    >
      <EmailField state={state} next="password" />
      <PasswordField isNew state={state} />
    </AccountFormPage>
  );
};

export default RegisterScreen;
