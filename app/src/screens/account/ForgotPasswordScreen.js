import { useState } from "react";
import { ScrollView } from "react-native";
import AccountFormPage from "../../components/account/AccountFormPage";
import {
  CredentialField,
  EmailField,
  PasswordField,
} from "../../components/account/CredentialFields";
import Page from "../../components/page/Page";
import TopBar from "../../components/page/TopBar";
import EmptyState from "../../components/states/EmptyState";
import { useResetForm, useResetRequestForm } from "../../hooks/account/useAccountForms";
import useAbout from "../../hooks/useAbout";

// Only a request that the server has accepted may be said to be on its way.
const introFor = ({ wasSent, printsMail }) => {
  if (printsMail) {
    return "This is sample data, so nothing is e-mailed. If the address has an account, its code is printed where the server is running.";
  }
  return wasSent
    ? "If this address has an account, a code is on its way. Look in your junk folder too."
    : "Enter the code that we e-mailed you. It works for half an hour.";
};

const AskForCode = ({ onSent, onSkip }) => {
  const state = useResetRequestForm(onSent);
  return (
    <AccountFormPage
      title="Forgotten your password?"
      intro="We’ll e-mail you a code, so that you can choose a new one."
      action="Send me a code"
      state={state}
      links={[{ label: "I already have a code", onPress: onSkip }]}
    >
      <EmailField state={state} />
    </AccountFormPage>
  );
};

const EnterCode = ({ intro, onBack }) => {
  const state = useResetForm();
  return (
    <AccountFormPage
      title="Enter your code"
      intro={intro}
      action="Change password"
      state={state}
      onBack={onBack}
      links={[{ label: "Ask for another code", onPress: onBack }]}
    >
      <EmailField state={state} next="code" />
      <CredentialField
        state={state}
        name="code"
        next="password"
        label="Code"
        autoComplete="one-time-code"
        autoCapitalize="characters"
      />
      <PasswordField isNew state={state} label="New password" />
    </AccountFormPage>
  );
};

const WhomToContact = ({ supportContact, onBack }) => (
  <Page hasBanner={false}>
    <TopBar />
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="key-outline"
        title="We’ll reset it for you"
        message={`Contact ${supportContact ?? "any of our sales suites"} and ask for a new password.`}
        action={{ label: "Back to sign in", onPress: onBack }}
      />
    </ScrollView>
  </Page>
);

const ForgotPasswordScreen = ({ navigation }) => {
  const { canResetByEmail, printsMail, supportContact } = useAbout();
  const [step, setStep] = useState("ask");
  if (canResetByEmail === false) {
    return (
      <WhomToContact supportContact={supportContact} onBack={() => navigation.popTo("SignIn")} />
    );
  }
  if (step === "ask") {
    return <AskForCode onSent={() => setStep("sent")} onSkip={() => setStep("hasCode")} />;
  }
  const intro = introFor({ wasSent: step === "sent", printsMail });
  return <EnterCode intro={intro} onBack={() => setStep("ask")} />;
};

export default ForgotPasswordScreen;
