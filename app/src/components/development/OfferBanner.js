import { offerPlotsLabel } from "@new-homes/domain/catalogue/offers";
import { formatDay, ukDay } from "@new-homes/domain/formats/ukTime";
import { dotted } from "@new-homes/domain/formats/words";
import { useState } from "react";
import { View } from "react-native";
import useNow from "../../hooks/useNow";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const MOST_NAMED = 5;

/** An active offer. Pressing it unfolds the terms, and names every plot that it is on. */
const OfferBanner = ({ offer }) => {
  const [isOpen, setIsOpen] = useState(false);
  const now = useNow();
  // An offer that ends at midnight has its last day just before.
  const lastDay = ukDay(Date.parse(offer.endsAt) - 1);
  return (
    <Touchable
      aria-expanded={isOpen}
      className="gap-2 rounded-picture bg-pine px-4 py-3"
      onPress={() => setIsOpen(!isOpen)}
    >
      <View className="flex-row items-center gap-3">
        <Icon name="pricetag-outline" size={24} tone="paper" />
        <View className="flex-1">
          <Text variant="strong" tone="paper">
            {offer.title}
          </Text>
          <Text variant="caption" tone="available-wash">
            {dotted(
              offerPlotsLabel(offer, isOpen ? Infinity : MOST_NAMED),
              `Ends ${formatDay(lastDay, now)}`,
            )}
          </Text>
        </View>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} tone="paper" />
      </View>
      {isOpen && (
        <Text variant="label" tone="paper">
          {offer.body}
        </Text>
      )}
    </Touchable>
  );
};

export default OfferBanner;
