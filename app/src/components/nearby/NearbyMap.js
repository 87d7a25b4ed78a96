import { NEARBY_RADIUS_M, PLACE_CATEGORIES, PLACE_CATEGORY_LABELS } from "@new-homes/domain/nearby";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { softShadow } from "../../constants/theme";
import MapCanvas from "../map/MapCanvas";
import Chip from "../ui/Chip";
import PlacePins from "./PlacePins";
import PlaceRow from "./PlaceRow";

const NearbyMap = ({ development, places }) => {
  const { bottom } = useSafeAreaInsets();
  const [only, setOnly] = useState(null);
  const [chosen, setChosen] = useState(null);
  const shown = useMemo(
    () => places.filter((place) => !only || place.category === only),
    [places, only],
  );
  const { name, lat, lng } = development;
  const rings = useMemo(
    () => [NEARBY_RADIUS_M / 2, NEARBY_RADIUS_M].map((radiusM) => ({ lat, lng, radiusM })),
    [lat, lng],
  );

  return (
    <View className="flex-1">
      <View className="w-full max-w-page flex-row flex-wrap gap-x-2 self-center px-4 pb-1">
        {PLACE_CATEGORIES.filter((category) => places.some((p) => p.category === category)).map(
          (category) => (
            <Chip
              key={category}
              label={PLACE_CATEGORY_LABELS[category]}
              aria-label={`${PLACE_CATEGORY_LABELS[category]} only`}
              isChosen={category === only}
              onPress={() => setOnly(category === only ? null : category)}
            />
          ),
        )}
      </View>
      <View className="flex-1">
        <MapCanvas
          label={`Map of the places near ${name}`}
          fitTo={[development, ...places]}
          maxFitZoom={15}
          insets={{ bottom }}
          rings={rings}
          onPress={() => setChosen(null)}
        >
          <PlacePins
            development={development}
            places={shown}
            chosen={chosen}
            onChoose={setChosen}
          />
        </MapCanvas>
        <View
          aria-live="polite"
          className="absolute inset-x-4 top-3 items-center"
          style={{ pointerEvents: "none" }}
        >
          {shown.includes(chosen) && (
            <View className="w-full max-w-md rounded-picture bg-paper px-4 py-1" style={softShadow}>
              <PlaceRow place={chosen} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
};

export default NearbyMap;
