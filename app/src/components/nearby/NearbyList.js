import { highlightsOf, PLACE_CATEGORIES, PLACE_CATEGORY_LABELS } from "@new-homes/domain/nearby";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../ui/Button";
import SectionHeading from "../lists/SectionHeading";
import Text from "../ui/Text";
import PlaceRow from "./PlaceRow";

const Group = ({ category, places, hasData }) => {
  const [isExpanded, setExpanded] = useState(false);
  const highlights = highlightsOf(places);
  const title = PLACE_CATEGORY_LABELS[category];
  const toggleLabel = isExpanded ? "Show fewer" : `Show all ${places.length}`;
  return (
    <View>
      <SectionHeading>{title}</SectionHeading>
      {(isExpanded ? places : highlights).map((place) => (
        <PlaceRow key={place.id} place={place} />
      ))}
      {places.length === 0 && (
        <Text tone="slate" className="py-2 text-center">
          {hasData
            ? "None on record within 2 km."
            : `Information about ${title.toLowerCase()} is unavailable.`}
        </Text>
      )}
      {highlights.length < places.length && (
        <Button
          kind="plain"
          isSmall
          label={toggleLabel}
          aria-label={`${toggleLabel}: ${title}`}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
    </View>
  );
};

const NearbyList = ({ nearby: { places, categories, credits } }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    // Focusable, so that a keyboard can scroll a list that holds no buttons.
    <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: bottom + 24 }}>
      <View className="w-full max-w-page self-center px-4">
        {PLACE_CATEGORIES.map((category) => (
          <Group
            key={category}
            category={category}
            places={places.filter((place) => place.category === category)}
            hasData={categories.includes(category)}
          />
        ))}
        <View className="mt-6 gap-1 border-t border-hairline pt-4">
          {["Distances are in a straight line, not by road.", ...credits].map((line) => (
            <Text key={line} variant="caption" tone="slate">
              {line}
            </Text>
          ))}
        </View>
      </View>
    </ScrollView>
  );
};

export default NearbyList;
