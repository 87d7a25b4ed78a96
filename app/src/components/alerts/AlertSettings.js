import { wantsAnyAlerts } from "@new-homes/domain/alerts/audience";
import { View } from "react-native";
import useAlertPermission from "../../hooks/alerts/useAlertPermission";
import useAlertPreferences from "../../hooks/alerts/useAlertPreferences";
import useSession from "../../hooks/account/useSession";
import SwitchRow from "../form/SwitchRow";
import Button from "../ui/Button";
import Notice from "../states/Notice";
import Text from "../ui/Text";
import AlertScope from "./AlertScope";
import AlertTiming from "./AlertTiming";
import EmailAlerts from "./EmailAlerts";
import PermissionNotice from "./PermissionNotice";

const AlertSettings = () => {
  const { user } = useSession();
  const { permission } = useAlertPermission();
  const { preferences, isKnown, error, retry, change, optIn } = useAlertPreferences();
  const isListening = wantsAnyAlerts(preferences);

  const switchFor = (field) => ({
    value: preferences[field],
    disabled: !isKnown,
    onValueChange: (isOn) => (isOn ? optIn : change)((before) => ({ ...before, [field]: isOn })),
  });

  return (
    <View>
      {error && (
        <Notice
          icon="cloud-offline-outline"
          title="Your alerts did not load"
          message={error.message}
        >
          <Button
            isSmall
            kind="secondary"
            className="mt-1 self-start"
            label="Retry"
            onPress={retry}
          />
        </Notice>
      )}
      <SwitchRow
        label="Offers and new developments"
        detail="Send me notifications of new developments, newly released homes and special offers. I can switch this off at any time."
        {...switchFor("enabled")}
      />
      {preferences.enabled && (
        <AlertScope developmentIds={preferences.developmentIds} onChange={change} />
      )}
      <SwitchRow
        label="Saved plots"
        detail="Tell me when a favourite is released, reduced, reserved or available again."
        {...switchFor("savedPlots")}
      />
      <EmailAlerts />
      <View className="gap-3 pt-1">
        {user && (isListening || permission === "denied") && <PermissionNotice />}
        {user ? (
          <AlertTiming hearsOfReleases={isListening} />
        ) : (
          <Text variant="note">
            Alerts need an account. Switch one on to sign in or create one.
          </Text>
        )}
      </View>
    </View>
  );
};

export default AlertSettings;
