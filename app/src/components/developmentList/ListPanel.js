import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { softShadow } from "../../constants/theme";
import DevelopmentList from "../developmentList/DevelopmentList";

const WIDEST = 380;
const MARGIN = 16;
/** Enough for the row of buttons along the map's lower edge. */
const NARROWEST_MAP = 300;

/** How much of the map's left edge the panel covers, on a screen of this usable width. */
export const panelReach = (width) => Math.min(MARGIN + WIDEST, width - NARROWEST_MAP);

const ListPanel = ({ reach, ...list }) => {
  const { top, left } = useSafeAreaInsets();
  const place = { width: reach - MARGIN, left: left + MARGIN, top: top + MARGIN, bottom: MARGIN };
  return (
    <View className="absolute overflow-hidden rounded-sheet bg-paper" style={[softShadow, place]}>
      <DevelopmentList {...list} contentContainerStyle={{ paddingTop: MARGIN }} hasPullToRefresh />
    </View>
  );
};

export default ListPanel;
