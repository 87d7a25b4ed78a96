import { useCallback } from "react";
import hasMap from "../components/map/hasMap";
import ListWithoutMap from "../components/regionalMap/ListWithoutMap";
import RegionalMap from "../components/regionalMap/RegionalMap";
import useDevelopments from "../hooks/catalogue/useDevelopments";
import useLiveRefresh from "../hooks/catalogue/useLiveRefresh";
import useUnseenReleases from "../hooks/map/useUnseenReleases";

const MapScreen = ({ navigation }) => {
  const catalogue = { ...useDevelopments(), ...useLiveRefresh() };
  const { developments, isLoading, error } = catalogue;
  const unseen = useUnseenReleases(developments, !isLoading && !error);
  const open = useCallback(
    (developmentId) => navigation.navigate("Development", { developmentId }),
    [navigation],
  );
  const Layout = hasMap() ? RegionalMap : ListWithoutMap;
  return <Layout catalogue={catalogue} unseen={unseen} onOpen={open} />;
};

export default MapScreen;
