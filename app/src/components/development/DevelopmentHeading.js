import {
  availabilityLabel,
  fromPriceLabel,
  isNewRelease,
} from "@new-homes/domain/catalogue/developments";
import { View } from "react-native";
import useAnnounceChange from "../../hooks/screenReader/useAnnounceChange";
import useNow from "../../hooks/useNow";
import ReleaseBanner from "../releases/ReleaseBanner";
import Pill from "../ui/Pill";
import Text from "../ui/Text";
import OfferBanner from "./OfferBanner";

const DevelopmentHeading = ({ development }) => {
  const now = useNow();
  const [price, availability] = [fromPriceLabel(development), availabilityLabel(development)];
  useAnnounceChange(`${development.name}: ${price}, ${availability}`);
  return (
    <View className="gap-3 px-4 pb-2">
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text level={1} className="shrink">
            {development.name}
          </Text>
          {isNewRelease(development, now) && <Pill label="New" />}
        </View>
        <Text tone="slate">{`${development.town}, ${development.county}`}</Text>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text variant="price" className="shrink">
          {price}
        </Text>
        <Text variant="note" className="shrink">
          {availability}
        </Text>
      </View>
      {development.nextReleaseAt && <ReleaseBanner at={development.nextReleaseAt} />}
      {development.offers.map((offer) => (
        <OfferBanner key={offer.id} offer={offer} />
      ))}
    </View>
  );
};

export default DevelopmentHeading;
