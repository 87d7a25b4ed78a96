import { countOf } from "@new-homes/domain/formats/words";
import { useMemo } from "react";
import { View } from "react-native";
import ClusteredPins from "../map/ClusteredPins";
import MapPin from "../map/MapPin";
import PinBubble, { bubbleSize } from "../map/PinBubble";
import Text from "../ui/Text";
import { describePlace, lookOf } from "./placeLook";

const sizeOf = (members) => bubbleSize(members.length > 1 ? String(members.length) : "");

const HomeBubble = ({ count }) => (
  <PinBubble icon="home" tone="pine">
    {count > 0 && (
      <View className="absolute -right-[10px] -top-[8px] h-[18px] min-w-[20px] items-center justify-center rounded-full bg-paper px-[2px]">
        <Text variant="tag" allowFontScaling={false} numberOfLines={1}>
          {count}
        </Text>
      </View>
    )}
  </PinBubble>
);

/** The development is clustered with its places, so that its pin never hides one of theirs. */
const PlacePins = ({ development: { name, lat, lng }, places, chosen, onChoose }) => {
  const home = useMemo(() => ({ id: "home", lat, lng }), [lat, lng]);
  const everything = useMemo(() => [home, ...places], [home, places]);

  const renderPin = (place, box) => {
    if (place === home) {
      return (
        <MapPin {...box} label={name}>
          <HomeBubble count={0} />
        </MapPin>
      );
    }
    const { icon, tone } = lookOf(place);
    const look = place === chosen ? "ink" : tone;
    return (
      <MapPin {...box} label={describePlace(place)} look={look} onPress={() => onChoose(place)}>
        <PinBubble icon={icon} tone={look} />
      </MapPin>
    );
  };

  const renderCluster = (members, box, zoomIn) => {
    if (members.includes(home)) {
      const count = members.length - 1;
      const label = `${name} and ${countOf(count, "place")}. Zoom in`;
      return (
        <MapPin {...box} lat={lat} lng={lng} zIndex={1} label={label} onPress={zoomIn}>
          <HomeBubble count={count} />
        </MapPin>
      );
    }
    const isMixed = members.some((place) => place.category !== members[0].category);
    const tone = isMixed ? "slate" : lookOf(members[0]).tone;
    return (
      <MapPin {...box} label={`${members.length} places. Zoom in`} look={tone} onPress={zoomIn}>
        <PinBubble text={String(members.length)} tone={tone} />
      </MapPin>
    );
  };

  return <ClusteredPins places={everything} {...{ sizeOf, renderPin, renderCluster }} />;
};

export default PlacePins;
