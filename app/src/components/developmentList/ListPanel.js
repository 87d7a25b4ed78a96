import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { softShadow } from "../../constants/theme";
import DevelopmentList from "../developmentList/DevelopmentList";

const WIDTH = 380;
const MARGIN = 16;

/** How much of the map's left edge the panel covers. */
export const PANEL_REACH = MARGIN + WIDTH;

const ListPanel = (list) => {
  const { top, left } = useSafeAreaInsets();
  const place = { width: WIDTH, left: left + MARGIN, top: top + MARGIN, bottom: MARGIN };
  return (
    <View className="absolute overflow-hidden rounded-sheet bg-paper" style={[softShadow, place]}>
      <DevelopmentList
        {...list}
        contentContainerStyle={{ paddingTop: MARGIN }}
        onRefresh={list.catalogue.refresh}
        refreshing={list.catalogue.isRefreshing}
      />
    </View>
  );
};

export default ListPanel;
