import { formatUkPhone } from "@new-homes/domain/formats/ukPhone";
import { formatDay, formatMoment } from "@new-homes/domain/formats/ukTime";
import { dotted } from "@new-homes/domain/formats/words";
import { openURL } from "expo-linking";
import { memo } from "react";
import { View } from "react-native";
import { useRequestActions } from "../../hooks/editor/useInbox";
import useNow from "../../hooks/useNow";
import { REQUEST_LABELS } from "../../services/editor/labels";
import { showToast } from "../../services/toast";
import Button from "../ui/Button";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import ChipGroup from "../ui/ChipGroup";

const RequestCard = ({ request }) => {
  const { name, plotNumber, message } = request;
  const { mark, remove, isBusy } = useRequestActions(request);
  const now = useNow();
  const phone = formatUkPhone(request.phone);
  const call = () =>
    openURL(`tel:${request.phone}`).catch(() => showToast("This device can’t make calls."));

  return (
    <View testID="request-card" className="mx-4 gap-2 border-b border-hairline py-3">
      <View className="flex-row items-start">
        <View className="flex-1 gap-0.5">
          <Text level={2}>{name}</Text>
          <Text variant="note">
            {dotted(
              request.developmentName,
              plotNumber && `Plot ${plotNumber}${request.plotId ? "" : " (deleted)"}`,
              formatMoment(request.createdAt, now),
            )}
          </Text>
        </View>
        <RoundButton
          isFlat
          icon="trash-outline"
          tone="slate"
          label={`Delete the request from ${name}`}
          onPress={remove}
        />
      </View>
      <Text className="font-medium">{`Would like to visit on ${formatDay(request.preferredDate, now)}`}</Text>
      {Boolean(message) && <Text selectable>{message}</Text>}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          isSmall
          kind="secondary"
          icon="call-outline"
          label={`Call ${phone}`}
          onPress={call}
        />
        <ChipGroup
          label={`State of the request from ${name}`}
          options={Object.entries(REQUEST_LABELS)}
          value={request.state}
          onChange={mark}
          disabled={isBusy}
        />
      </View>
    </View>
  );
};

export default memo(RequestCard);
