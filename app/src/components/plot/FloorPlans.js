import { formatRoomFeet, formatRoomMetres, speakRoom } from "@new-homes/domain/catalogue/rooms";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { softShadow } from "../../constants/theme";
import Icon from "../ui/Icon";
import Picture from "../ui/Picture";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ValueRow from "../lists/ValueRow";
import FloorSwitch from "./FloorSwitch";

const RoomTable = ({ rooms }) => (
  <View role="list" aria-label="Rooms">
    {rooms.map((room) => (
      <ValueRow
        key={room.id}
        role="listitem"
        aria-label={speakRoom(room)}
        label={room.name}
        value={formatRoomMetres(room)}
        detail={formatRoomFeet(room)}
      />
    ))}
  </View>
);

/** One floor at a time: its plan, which opens full screen, and its room table. */
const FloorPlans = ({ plotId, floorPlans }) => {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(0);
  const index = Math.min(chosen, floorPlans.length - 1);
  const floor = floorPlans[index];
  if (!floor) {
    return (
      <Text tone="slate" className="rounded-picture bg-mist p-6 text-center">
        The floor plans for this home are still to come.
      </Text>
    );
  }
  return (
    <View className="gap-2">
      <FloorSwitch
        labels={floorPlans.map((plan) => plan.floorLabel)}
        index={index}
        onChoose={setChosen}
      />
      <Touchable
        aria-label={`${floor.floorLabel} plan. Open full screen`}
        className="overflow-hidden rounded-picture border border-hairline"
        onPress={() => navigation.push("FloorPlan", { plotId, floorPlanId: floor.id })}
      >
        <Picture
          url={floor.imageUrl}
          size="screen"
          contentFit="contain"
          className="aspect-[9/8] max-h-[480px] w-full self-center"
          style={floor.imageUrl && { backgroundColor: "transparent" }}
        />
        <View className="absolute bottom-2 right-2 rounded-full bg-paper p-2" style={softShadow}>
          <Icon name="expand-outline" size={18} />
        </View>
      </Touchable>
      <RoomTable rooms={floor.rooms} />
    </View>
  );
};

export default FloorPlans;
