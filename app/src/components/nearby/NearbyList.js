import { highlightsOf, PLACE_CATEGORIES, PLACE_CATEGORY_LABELS } from "@new-homes/domain/nearby";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../ui/Button";
import SectionHeading from "../lists/SectionHeading";
import Text from "../ui/Text";
import PlaceRow from "./PlaceRow";

/** What a group says of the places that it does not list. */
const noteFor = (category, isEmpty, { categories, hasOnlyStations }) => {
  if (!categories.includes(category)) {
    return `Information about ${PLACE_CATEGORY_LABELS[category].toLowerCase()} is unavailable.`;
  }
  if (category === "transport" && hasOnlyStations) {
    return `${isEmpty ? "No railway station within 2 km. " : ""}Information about buses is unavailable.`;
  }
  return isEmpty ? "None on record within 2 km." : null;
};

const Group = ({ category, nearby }) => {
  const [isExpanded, setExpanded] = useState(false);
  const places = nearby.places.filter((place) => place.category === category);
  const note = noteFor(category, places.length === 0, nearby);
  const highlights = highlightsOf(places);
  const title = PLACE_CATEGORY_LABELS[category];
  const toggleLabel = isExpanded ? "Show fewer" : `Show all ${places.length}`;
  return (
    <View>
      <SectionHeading>{title}</SectionHeading>
      {(isExpanded ? places : highlights).map((place) => (
        <PlaceRow key={place.id} place={place} />
      ))}
      {note && (
        <Text tone="slate" className="py-2 text-center">
          {note}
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

const NearbyList = ({ nearby }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    // Focusable, so that a keyboard can scroll a list that holds no buttons.
    <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: bottom + 24 }}>
      <View className="w-full max-w-page self-center px-4">
        {PLACE_CATEGORIES.map((category) => (
          <Group key={category} category={category} nearby={nearby} />
        ))}
        <View className="mt-6 gap-1 border-t border-hairline pt-4">
          {["Distances are in a straight line, not by road.", ...nearby.credits].map((line) => (
            <Text key={line} variant="note">
              {line}
            </Text>
          ))}
        </View>
      </View>
    </ScrollView>
  );
};

export default NearbyList;
