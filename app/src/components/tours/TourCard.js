import { dotted } from "@new-homes/domain/formats/words";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { softShadow } from "../../constants/theme";
import Icon from "../ui/Icon";
import Picture from "../ui/Picture";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import { TOUR_KINDS } from "./tourKinds";

/** Videos and tour pages have no still of their own, so they borrow the development's. */
const TourCard = ({ tour, development }) => {
  const navigation = useNavigation();
  const { label, icon } = TOUR_KINDS[tour.kind];
  return (
    <Touchable
      className="pb-4"
      onPress={() => navigation.push("Tour", { developmentId: development.id, mediaId: tour.id })}
    >
      <View className="mb-2 items-center justify-center">
        <Picture
          url={tour.kind === "tour_panorama" ? tour.url : development.imageUrl}
          className="aspect-[2/1] w-full rounded-picture"
        />
        <View className="absolute rounded-full bg-paper p-4" style={softShadow}>
          <Icon name={icon} size={28} tone="pine" />
        </View>
      </View>
      <Text variant="heading">{tour.title}</Text>
      <Text variant="note">{dotted(label, tour.isCgi && "Computer-generated")}</Text>
    </Touchable>
  );
};

export default TourCard;
