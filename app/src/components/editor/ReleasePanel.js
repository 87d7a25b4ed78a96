import { isVisibleToBuyers } from "@new-homes/domain/catalogue/developments";
import { formatMoment } from "@new-homes/domain/formats/ukTime";
import { View } from "react-native";
import { thingsToDo, useRelease } from "../../hooks/editor/useRelease";
import useNow from "../../hooks/useNow";
import Button from "../ui/Button";
import MenuRow from "../lists/MenuRow";
import SectionHeading from "../lists/SectionHeading";
import Text from "../ui/Text";

const describeState = (development, now) => {
  const { publishAt, heldPublishAt } = development;
  if (heldPublishAt) {
    const moment = formatMoment(heldPublishAt, now);
    return `The release for ${moment} is on hold, because the data was restored from a backup. Check it, then publish it or set a new time.`;
  }
  if (publishAt) return `It will be published at ${formatMoment(publishAt, now)}, UK time.`;
  return isVisibleToBuyers(development)
    ? "Buyers see each change as soon as you save it."
    : "Buyers can’t see this development.";
};

/** What is wrong or missing, and the moves between draft, published and archived. */
const ReleasePanel = ({ development, onOpen }) => {
  const { status, publishAt, heldPublishAt, releasedAt } = development;
  const { publish, unschedule, restore, archive, remove, isBusy } = useRelease(development);
  const now = useNow();
  const moves = [
    !isVisibleToBuyers(development) && { label: "Publish now", kind: "primary", onPress: publish },
    status === "draft" && {
      label: publishAt ? "Change the release time" : "Publish at a set time",
      onPress: () => onOpen("releaseTime"),
    },
    (publishAt || heldPublishAt) && { label: "Cancel the timed release", onPress: unschedule },
    status === "archived"
      ? { label: "Make it a draft again", onPress: restore }
      : { label: "Archive", onPress: archive },
    !releasedAt && { label: "Delete this draft", icon: "trash-outline", onPress: remove },
  ].filter(Boolean);

  return (
    <View>
      {thingsToDo(development).map(([heading, items]) => (
        <View key={heading}>
          <SectionHeading>{heading}</SectionHeading>
          {items.map(({ section, message }) => (
            <MenuRow
              key={message}
              icon="alert-circle-outline"
              tone="reserved"
              label={message}
              onPress={() => onOpen(section)}
            />
          ))}
        </View>
      ))}
      <SectionHeading>Release</SectionHeading>
      <View className="gap-2">
        <Text className="pb-2 text-center">{describeState(development, now)}</Text>
        {moves.map((move) => (
          <Button key={move.label} kind="secondary" disabled={isBusy} {...move} />
        ))}
      </View>
    </View>
  );
};

export default ReleasePanel;
