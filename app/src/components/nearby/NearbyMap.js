import { NEARBY_RADIUS_M } from "@new-homes/domain/nearby";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { softShadow } from "../../constants/theme";
import ClusteredPins from "../map/ClusteredPins";
import MapCanvas from "../map/MapCanvas";
import MapPin from "../map/MapPin";
import PinBubble, { bubbleSize } from "../map/PinBubble";
import PlaceRow from "./PlaceRow";
import { describePlace, lookOf } from "./placeLook";

const sizeOf = (members) => bubbleSize(members.length > 1 ? String(members.length) : "");

const NearbyMap = ({ development, places }) => {
  const { bottom } = useSafeAreaInsets();
  const [chosenId, setChosenId] = useState(null);
  const chosen = places.find((place) => place.id === chosenId);
  const { name, lat, lng } = development;
  const rings = useMemo(
    () => [NEARBY_RADIUS_M / 2, NEARBY_RADIUS_M].map((radiusM) => ({ lat, lng, radiusM })),
    [lat, lng],
  );

  const renderPin = (place, box) => {
    const { icon, tone } = lookOf(place);
    const look = place === chosen ? "ink" : tone;
    return (
      <MapPin
        {...box}
        label={describePlace(place)}
        look={look}
        onPress={() => setChosenId(place.id)}
      >
        <PinBubble icon={icon} tone={look} />
      </MapPin>
    );
  };

  const renderCluster = (members, box, zoomIn) => (
    <MapPin {...box} label={`${members.length} places. Zoom in`} onPress={zoomIn}>
      <PinBubble text={String(members.length)} tone="slate" />
    </MapPin>
  );

  return (
    <View className="flex-1">
      <MapCanvas
        label={`Map of the places near ${name}`}
        fitTo={[development, ...places]}
        maxFitZoom={15}
        insets={{ bottom }}
        rings={rings}
        onPress={() => setChosenId(null)}
      >
        <ClusteredPins
          places={places}
          sizeOf={sizeOf}
          renderPin={renderPin}
          renderCluster={renderCluster}
        />
        <MapPin lat={lat} lng={lng} {...bubbleSize()} label={name} zIndex={1}>
          <PinBubble icon="home" tone="pine" />
        </MapPin>
      </MapCanvas>
      {chosen && (
        <View pointerEvents="none" className="absolute inset-x-4 top-3 items-center">
          <View
            aria-live="polite"
            className="w-full max-w-md rounded-picture bg-paper px-4 py-1"
            style={softShadow}
          >
            <PlaceRow place={chosen} />
          </View>
        </View>
      )}
    </View>
  );
};

export default NearbyMap;
