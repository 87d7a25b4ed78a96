import { formatMoment } from "@new-homes/domain/formats/ukTime";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import AccountHeader from "../../components/account/AccountHeader";
import InfoRow from "../../components/account/InfoRow";
import AlertSettings from "../../components/alerts/AlertSettings";
import RecentAlerts from "../../components/alerts/RecentAlerts";
import UnsentRequests from "../../components/contact/UnsentRequests";
import Page from "../../components/page/Page";
import PageTitle from "../../components/page/PageTitle";
import MenuRow from "../../components/lists/MenuRow";
import SectionHeading from "../../components/lists/SectionHeading";
import useAccountActions from "../../hooks/account/useAccountActions";
import useAbout from "../../hooks/useAbout";
import useConnection from "../../hooks/useConnection";
import useNow from "../../hooks/useNow";
import useSession from "../../hooks/account/useSession";

const LastSynced = () => {
  const { confirmedAt } = useConnection();
  const now = useNow();
  const detail = confirmedAt ? formatMoment(confirmedAt, now) : "Not yet";
  return <InfoRow icon="sync-outline" label="Last synced" detail={detail} />;
};

const LeavingRows = () => {
  const { signOut, deleteAccount, isDeleting } = useAccountActions();
  return (
    <>
      <SectionHeading>Your account</SectionHeading>
      <MenuRow
        icon="trash-outline"
        label={isDeleting ? "Deleting…" : "Delete account"}
        disabled={isDeleting}
        onPress={deleteAccount}
      />
      <MenuRow
        icon="log-out-outline"
        label="Sign out"
        tone="danger"
        disabled={isDeleting}
        onPress={signOut}
      />
    </>
  );
};

const AccountScreen = ({ navigation }) => {
  const { user } = useSession();
  const { isSample } = useAbout();
  const openForm = ({ request: { developmentId } }) =>
    navigation.navigate("Development", { developmentId, tab: "contact" });
  return (
    <Page>
      <KeyboardAwareScrollView bottomOffset={96} keyboardShouldPersistTaps="handled">
        <PageTitle title="Account" />
        <View className="px-4 pb-6">
          <AccountHeader />
          <UnsentRequests className="pt-6" onEdit={openForm} />
          <SectionHeading>Alerts</SectionHeading>
          <AlertSettings />
          <RecentAlerts />
          <SectionHeading>This app</SectionHeading>
          <LastSynced />
          {isSample && (
            <InfoRow
              icon="flask-outline"
              label="Sample data"
              detail="These developments, prices and offers are invented."
            />
          )}
          <MenuRow
            icon="shield-checkmark-outline"
            label="Privacy notice"
            onPress={() => navigation.navigate("Privacy")}
          />
          {user && <LeavingRows />}
        </View>
      </KeyboardAwareScrollView>
    </Page>
  );
};

export default AccountScreen;
