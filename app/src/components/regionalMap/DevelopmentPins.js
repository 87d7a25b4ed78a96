import { memo } from "react";
import { View } from "react-native";
import { colours } from "../../constants/theme";
import ClusteredPins from "../map/ClusteredPins";
import MapPin from "../map/MapPin";
import PinBubble from "../map/PinBubble";
import { pinLabel, pinLook, pinSize } from "./pinLooks";

const Pin = ({ members, name, isUnseen, ...pin }) => {
  const { text, tone } = pinLook(members);
  return (
    <MapPin {...pin} label={isUnseen ? `${name}, new since you last looked` : name} look={tone}>
      {members.length > 1 && (
        <View
          className="absolute h-[42px] w-[42px] rounded-full opacity-25"
          style={{ backgroundColor: colours[tone] }}
        />
      )}
      <PinBubble text={text} tone={tone}>
        {isUnseen && (
          <View className="absolute -right-[4px] -top-[6px] h-[14px] w-[14px] rounded-full border-2 border-paper bg-heart" />
        )}
      </PinBubble>
    </MapPin>
  );
};

const DevelopmentPin = memo(function DevelopmentPin({ development, onOpen, ...pin }) {
  return (
    <Pin
      {...pin}
      members={[development]}
      name={pinLabel(development)}
      onPress={() => onOpen(development.id)}
    />
  );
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
        name={`Zoom in to ${members.length} developments`}
        isUnseen={members.some((member) => unseen.includes(member))}
        onPress={zoomIn}
      />
    )}
  />
);

export default DevelopmentPins;
