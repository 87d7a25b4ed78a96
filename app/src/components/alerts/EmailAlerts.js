import { wantsAnyAlerts } from "@new-homes/domain/alerts/audience";
import { View } from "react-native";
import useSession from "../../hooks/account/useSession";
import useAfterSignIn from "../../hooks/alerts/useAfterSignIn";
import useAlertPreferences from "../../hooks/alerts/useAlertPreferences";
import useEmailCode from "../../hooks/alerts/useEmailCode";
import useAbout from "../../hooks/useAbout";
import FormField from "../form/FormField";
import SwitchRow from "../form/SwitchRow";
import Button from "../ui/Button";
import Text from "../ui/Text";

const CodeForm = ({ user }) => {
  const { printsMail } = useAbout();
  const { form, submit, failure, isSubmitting, askAgain, isAsking } = useEmailCode(user.id);
  return (
    <View className="gap-3 pb-3">
      <Text>
        {printsMail
          ? "This is sample data, so your code and alerts are printed where the server is running."
          : `Enter the code that we are sending to ${user.email}. No alerts go there until you do.`}
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...(failure && { error: failure })}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button isSmall label="Confirm address" disabled={isSubmitting} onPress={submit} />
        <Button
          isSmall
          kind="plain"
          label="Send another code"
          disabled={isAsking}
          onPress={askAgain}
        />
      </View>
    </View>
  );
};

const detailOf = (preferences, user) => {
  if (!preferences.byEmail || !preferences.isEmailConfirmed) {
    return "E-mail me the same alerts at once, even with the app closed. Each has an unsubscribe link.";
  }
  return wantsAnyAlerts(preferences)
    ? `Your alerts also go to ${user.email}.`
    : "Nothing is e-mailed until you switch on an alert above.";
};

/** "Also by e-mail", where the server can send it. */
const EmailAlerts = () => {
  const { user } = useSession();
  const { canAlertByEmail } = useAbout();
  const { preferences, isKnown, change } = useAlertPreferences();
  const choose = useAfterSignIn(change);
  const { byEmail = false, isEmailConfirmed } = preferences;
  if (!canAlertByEmail) return null;
  return (
    <>
      <SwitchRow
        label="Also by e-mail"
        detail={detailOf(preferences, user)}
        value={byEmail}
        disabled={!isKnown}
        onValueChange={(isOn) => choose((before) => ({ ...before, byEmail: isOn }))}
      />
      {user && byEmail && !isEmailConfirmed && <CodeForm user={user} />}
    </>
  );
};

export default EmailAlerts;
