import useAlertPermission from "../../hooks/alerts/useAlertPermission";
import Button from "../ui/Button";
import Notice from "../states/Notice";

const ONLY_IN_APP = "You will see alerts only while the app is open.";

/** Says why notifications cannot show on this device, and offers the remedy. */
const PermissionNotice = () => {
  const { permission, ask, openSettings } = useAlertPermission();
  const { title, label, onPress } =
    {
      denied: {
        title: "Notifications are off",
        label: "Enable in Settings",
        onPress: openSettings,
      },
      unasked: {
        title: "One more step on this device",
        label: "Allow notifications",
        onPress: ask,
      },
      unsupported: { title: "This browser has no notifications" },
    }[permission] ?? {};
  if (!title) return null;
  return (
    <Notice icon="notifications-off-outline" title={title} message={ONLY_IN_APP}>
      {label && (
        <Button
          isSmall
          kind="secondary"
          className="mt-1 self-start"
          label={label}
          onPress={onPress}
        />
      )}
    </Notice>
  );
};

export default PermissionNotice;
