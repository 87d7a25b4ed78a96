import { useCallback } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import hasMap from "../../components/map/hasMap";
import MAP_COLOURS from "../../components/map/mapColours";
import ListWithoutMap from "../../components/regionalMap/ListWithoutMap";
import RegionalMap from "../../components/regionalMap/RegionalMap";
import { TAB_BAR_HEIGHT } from "../../constants/theme";
import useDevelopments from "../../hooks/catalogue/useDevelopments";
import useLiveRefresh from "../../hooks/catalogue/useLiveRefresh";
import useUnseenReleases from "../../hooks/map/useUnseenReleases";
import useMeasuredSize from "../../hooks/useMeasuredSize";

const MapScreen = ({ navigation }) => {
  const catalogue = { ...useDevelopments(), ...useLiveRefresh() };
  const { developments, isLoading, error } = catalogue;
  const unseen = useUnseenReleases(developments, !isLoading && !error);
  const open = useCallback(
    (developmentId) => navigation.navigate("Development", { developmentId }),
    [navigation],
  );
  const [size, onLayout] = useMeasuredSize(TAB_BAR_HEIGHT + useSafeAreaInsets().bottom);
  const list = { catalogue, unseen, onOpen: open };

  if (!hasMap()) return <ListWithoutMap {...list} />;
  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: MAP_COLOURS.land }}
      onLayout={onLayout}
    >
      <RegionalMap {...list} size={size} />
    </View>
  );
};

export default MapScreen;
