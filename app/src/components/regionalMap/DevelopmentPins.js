import { memo } from "react";
import { View } from "react-native";
import ClusteredPins from "../map/ClusteredPins";
import MapPin from "../map/MapPin";
import PinBubble from "../map/PinBubble";
import Text from "../ui/Text";
import { pinLabel, pinLook, pinSize } from "./pinLooks";

const CountBadge = ({ count }) => (
  <View className="absolute -right-[6px] -top-[8px] min-w-[18px] rounded-full bg-ink px-[4px]">
    <Text
      variant="tag"
      tone="paper"
      allowFontScaling={false}
      className="text-center"
      style={{ fontSize: 11, lineHeight: 18 }}
    >
      {count}
    </Text>
  </View>
);

const Pin = ({ members, isUnseen, ...pin }) => {
  const { text, tone } = pinLook(members);
  const label = pinLabel(members) + (isUnseen ? ", new since you last looked" : "");
  return (
    <MapPin {...pin} label={label}>
      <PinBubble text={text} tone={tone}>
        {members.length > 1 && <CountBadge count={members.length} />}
        {isUnseen && (
          <View className="absolute -left-[4px] -top-[6px] h-[14px] w-[14px] rounded-full border-2 border-paper bg-heart" />
        )}
      </PinBubble>
    </MapPin>
  );
};

const DevelopmentPin = memo(function DevelopmentPin({ development, onOpen, ...pin }) {
  return <Pin {...pin} members={[development]} onPress={() => onOpen(development.id)} />;
});

const DevelopmentPins = ({ developments, unseen, onOpen }) => (
  <ClusteredPins
    places={developments}
    sizeOf={pinSize}
    renderPin={(development, box) => (
      <DevelopmentPin
        {...box}
        development={development}
        isUnseen={unseen.includes(development)}
        onOpen={onOpen}
      />
    )}
    renderCluster={(members, box, zoomIn) => (
      <Pin
        {...box}
        members={members}
        isUnseen={members.some((member) => unseen.includes(member))}
        onPress={zoomIn}
      />
    )}
  />
);

export default DevelopmentPins;
