import { wantsAlert } from "@new-homes/domain/alerts/audience";
import { withAllDevelopments } from "@new-homes/domain/alerts/choices";
import { promised } from "@new-homes/domain/alerts/kinds";
import { View } from "react-native";
import useAlertPreferences from "../../hooks/alerts/useAlertPreferences";
import useHeart from "../../hooks/favourites/useHeart";
import Button from "../ui/Button";
import Text from "../ui/Text";
import AlertIcon from "./AlertIcon";
import PermissionNotice from "./PermissionNotice";
import outsidePreview from "../page/outsidePreview";

const UNDO_HINT = "Switch off any time in Account.";

const withSavedPlots = (preferences) => ({ ...preferences, savedPlots: true });

/** `isOn(preferences)` chooses between the invitation and its confirmation, `whenOn`. */
const PromptCard = ({ title, message, label, whenOn, isOn, edit, onAccept }) => {
  const { preferences, isKnown, error, optIn } = useAlertPreferences();
  if (!isKnown && !error) return null;
  const isDone = isOn(preferences);
  const accept = () => {
    onAccept?.();
    optIn(edit);
  };
  return (
    <View className="gap-3 rounded-picture bg-available-wash p-4">
      <View className="flex-row items-center gap-3">
        <AlertIcon name={isDone ? "checkmark" : "notifications"} />
        <View className="flex-1" aria-live="polite">
          <Text variant="strong">{isDone ? "Alerts are on" : title}</Text>
          <Text variant="caption">{isDone ? whenOn : `${message} ${UNDO_HINT}`}</Text>
        </View>
      </View>
      {isDone ? (
        <PermissionNotice />
      ) : (
        <Button isSmall kind="secondary" label={label} onPress={accept} />
      )}
    </View>
  );
};

const ReleasePrompt = () => (
  <PromptCard
    title="Hear of new developments first"
    message={`Get a notification for each ${promised("each")}.`}
    label="Turn on alerts"
    whenOn={`You will hear of each ${promised("each")}.`}
    isOn={(preferences) => wantsAlert(preferences, { kind: "new_development" })}
    edit={withAllDevelopments}
  />
);

const PlotPrompt = ({ plot }) => {
  const { isSaved, toggle } = useHeart(plot);
  return (
    <PromptCard
      title="Not released yet"
      message="Save it and get alerts about your saved plots."
      label="Tell me when it’s released"
      whenOn="You will hear when this plot is released."
      isOn={({ savedPlots }) => savedPlots && isSaved}
      edit={withSavedPlots}
      onAccept={() => isSaved || toggle()}
    />
  );
};

/** Offers the alerts that suit its place: a plot, or without one, the map. */
const AlertPrompt = ({ plot }) => (plot ? <PlotPrompt plot={plot} /> : <ReleasePrompt />);

export default outsidePreview(AlertPrompt);
