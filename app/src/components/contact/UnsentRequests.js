import { formatUkPhone } from "@new-homes/domain/formats/ukPhone";
import { formatDay } from "@new-homes/domain/formats/ukTime";
import { dotted } from "@new-homes/domain/formats/words";
import { View } from "react-native";
import useDevelopments from "../../hooks/catalogue/useDevelopments";
import useUnsentRequests from "../../hooks/viewings/useUnsentRequests";
import Button from "../ui/Button";
import Notice from "../states/Notice";
import Text from "../ui/Text";

const Refused = ({ refusal, onEdit, onDismiss }) => {
  const { developmentId, name, phone, preferredDate, message } = refusal.request;
  const isListed = useDevelopments().developments.some(({ id }) => id === developmentId);
  const reason = isListed ? refusal.reason : "The development is no longer listed.";
  return (
    <Notice
      icon="alert-circle-outline"
      title="Request not sent"
      message={`${refusal.developmentName}: ${reason}`}
    >
      <Text selectable variant="caption">
        {dotted(name, formatUkPhone(phone), formatDay(preferredDate, Date.now()), message)}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-2">
        {isListed && <Button isSmall label="Review" onPress={() => onEdit(refusal)} />}
        <Button isSmall kind="secondary" label="Discard" onPress={() => onDismiss(refusal.id)} />
      </View>
    </Notice>
  );
};

/** Requests that are still queued, and those refused later, with the buyer's words given back. */
const UnsentRequests = ({ developmentId, exceptId, onEdit, className = "" }) => {
  const { waiting, refused, dismiss } = useUnsentRequests(developmentId);
  const notices = [
    ...refused
      .filter(({ id }) => id !== exceptId)
      .map((refusal) => (
        <Refused key={refusal.id} refusal={refusal} onEdit={onEdit} onDismiss={dismiss} />
      )),
    ...waiting.map(({ id, developmentName }) => (
      <Notice
        key={id}
        icon="time-outline"
        title="Waiting to send"
        message={`Your request for ${developmentName} will go when the app can reach us.`}
      />
    )),
  ];
  return notices.length > 0 ? <View className={`gap-3 ${className}`}>{notices}</View> : null;
};

export default UnsentRequests;
