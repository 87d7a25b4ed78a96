import useBell from "../../hooks/alerts/useBell";
import outsidePreview from "../page/outsidePreview";
import RoundButton from "../ui/RoundButton";

/** Turns on a development's alerts, or opens their settings. Other props are RoundButton's. */
const BellButton = ({ developmentId, about = "this development", ...props }) => {
  const { isOn, press } = useBell(developmentId);
  return (
    <RoundButton
      label={isOn ? `Alerts about ${about} are on. Change them` : `Get alerts about ${about}`}
      icon={isOn ? "notifications" : "notifications-outline"}
      tone={isOn ? "pine" : "ink"}
      onPress={press}
      {...props}
    />
  );
};

export default outsidePreview(BellButton);
