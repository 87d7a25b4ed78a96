import { Platform } from "react-native";
import useAlertPermission from "../../hooks/alerts/useAlertPermission";
import MenuRow from "../lists/MenuRow";
import Text from "../ui/Text";

const TIMING = Platform.select({
  web: "Alerts arrive at once while this page is open in a tab, or by e-mail if you have that on. Otherwise they wait for your next visit, even for a timed release.",
  default:
    "A timed release rings at its time, even with the app closed, if this phone has checked for alerts since the time was set. Anything else arrives at once while the app is open, or by e-mail if you have that on. With the app closed it can be hours late, or wait until you open the app.",
});

/** Says what arrives when, and offers the setting that Android needs to ring on time. */
const AlertTiming = ({ hearsOfReleases }) => {
  const { permission, allowExactAlarms } = useAlertPermission();
  return (
    <>
      {hearsOfReleases && permission === "granted" && allowExactAlarms && (
        <MenuRow
          icon="alarm-outline"
          label="Ring on the minute"
          detail="Allow New Homes under “Alarms and reminders”. Without that, a reminder can be an hour late."
          onPress={allowExactAlarms}
        />
      )}
      <Text variant="note">{TIMING}</Text>
    </>
  );
};

export default AlertTiming;
