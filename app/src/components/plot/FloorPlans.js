import { formatRoomFeet, formatRoomMetres, speakRoom } from "@new-homes/domain/homes/rooms";
import { useState } from "react";
import { View } from "react-native";
import { softShadow } from "../../constants/theme";
import Icon from "../ui/Icon";
import Picture from "../ui/Picture";
import Text from "../ui/Text";
import ValueRow from "../lists/ValueRow";
import FloorSwitch from "./FloorSwitch";
import PlanButton from "./PlanButton";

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
      <PlanButton
        key={floor.imageUrl}
        plotId={plotId}
        floorPlan={floor}
        label={`${floor.floorLabel} plan. Open full screen`}
        className="aspect-[9/8] max-h-[480px] w-full self-center overflow-hidden rounded-picture border border-hairline"
      >
        {(onError) => (
          <>
            <Picture
              url={floor.imageUrl}
              size="screen"
              contentFit="contain"
              className="flex-1"
              style={floor.imageUrl && { backgroundColor: "transparent" }}
              onError={onError}
            />
            <View
              className="absolute bottom-2 right-2 rounded-full bg-paper p-2"
              style={softShadow}
            >
              <Icon name="expand-outline" size={18} />
            </View>
          </>
        )}
      </PlanButton>
      <RoomTable rooms={floor.rooms} />
    </View>
  );
};

export default FloorPlans;
