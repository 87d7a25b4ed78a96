import Animated, { useAnimatedStyle } from "react-native-reanimated";
import RoundButton from "../ui/RoundButton";
import NearMeButton from "./NearMeButton";

const ROW = { position: "absolute", flexDirection: "row", alignItems: "center", gap: 6 };
const MARGIN = 18;

/** They rest `bottom` points up, and go down with a sheet whose top falls below `restingTop`. */
const MapButtons = ({ nearMe, onShowAll, right, bottom, sheetTop, restingTop }) => {
  const withSheet = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, sheetTop.get() - restingTop) }],
  }));
  return (
    <Animated.View style={[ROW, { right: right + MARGIN, bottom: bottom + MARGIN }, withSheet]}>
      {onShowAll && (
        <RoundButton label="Show all developments" icon="scan-outline" onPress={onShowAll} />
      )}
      <NearMeButton nearMe={nearMe} isFloating />
    </Animated.View>
  );
};

export default MapButtons;
