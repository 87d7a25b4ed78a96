import AccountFormPage from "../../components/account/AccountFormPage";
import { EmailField, PasswordField } from "../../components/account/CredentialFields";
import Button from "../../components/ui/Button";
import { useRegisterForm } from "../../hooks/account/useAccountForms";

const RegisterScreen = ({ navigation }) => {
  const state = useRegisterForm();
  return (
    <AccountFormPage
      title="Create an account"
      intro="It’s free, and the homes you have already saved come with you."
      action="Create account"
      state={state}
      footer={
        <>
          <Button
            kind="plain"
            label="I already have an account"
            onPress={() => navigation.navigate("SignIn", {}, { pop: true })}
          />
          <Button
            kind="plain"
            label="Privacy notice"
            onPress={() => navigation.navigate("Privacy")}
          />
        </>
      }
    >
      <EmailField state={state} next="password" />
      <PasswordField isNew state={state} />
    </AccountFormPage>
  );
};

export default RegisterScreen;
