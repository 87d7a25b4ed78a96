import { isInUk } from "@new-homes/domain/catalogue/position";
import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SOUTHERN_REGION } from "../../constants/region";
import useNearMe from "../../hooks/map/useNearMe";
import { cameraToFitAboveButtons, viewWithin } from "../map/camera";
import MapCanvas from "../map/MapCanvas";
import DevelopmentPins from "./DevelopmentPins";
import ListPanel, { panelReach } from "../developmentList/ListPanel";
import ListSheet, { sheetHeights, STOPS } from "../developmentList/ListSheet";
import MapButtons from "./MapButtons";
import MapNotices from "./MapNotices";
import { measuredFrom, surroundings } from "../developmentList/nearest";
import YouAreHere from "./YouAreHere";

const WIDE = 660;
/** On its side even the smallest phone is too low for notices, buttons and a sheet. */
const PANEL_FROM = 560;
/** Close enough to know the place, with the towns around it still in view. */
const CLOSEST_FIT = 9.5;

/** The map with its list: in a sheet when the screen is upright, and else in a panel beside it. */
const RegionalMap = ({ size: { width, height }, catalogue, unseen, onOpen }) => {
  const { developments, isLoading } = catalogue;
  // To take in a position on another continent, the map would leave all the others out of view.
  const pinned = useMemo(() => developments.filter(isInUk), [developments]);
  const unseenPins = unseen.filter(isInUk);
  const map = useRef(null);
  // Null while the map keeps every development in view by itself.
  const [movedTo, setMovedTo] = useState(null);
  const [stop, setStop] = useState(STOPS.half);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const sheetTop = useSharedValue(0);
  const safe = useSafeAreaInsets();
  const nearMe = useNearMe({
    instead: "the southern region",
    onResult: (me) => map.current?.fit(me ? surroundings(me, pinned) : SOUTHERN_REGION),
  });

  const hasPanel = width >= PANEL_FROM && width > height;
  const reach = hasPanel ? panelReach(width - safe.left - safe.right) : 0;
  const hasMessage = !isLoading && developments.length === 0;
  const heights = hasPanel ? [0, 0, 0] : sheetHeights({ height, top: safe.top, hasMessage });
  const insets = {
    top: safe.top + noticesHeight,
    right: safe.right,
    bottom: heights[Math.min(stop, STOPS.half)],
    left: safe.left + reach,
  };

  const places = pinned.length > 0 ? pinned : SOUTHERN_REGION;
  // Worked out here too, so that the list has its order and its miles before the map has loaded.
  const fitted = cameraToFitAboveButtons(
    places,
    viewWithin({ width, height }, insets),
    CLOSEST_FIT,
  );
  const centre = measuredFrom(movedTo ?? fitted, nearMe.position);
  const list = { catalogue, unseen, onOpen, centre, nearMe };

  return (
    <>
      {/* Not before the list, with which a browser's map would compete for a slow connection. */}
      {!isLoading && (
        <View className="flex-1">
          <MapCanvas
            ref={map}
            label="Map of developments"
            fitTo={places}
            maxFitZoom={CLOSEST_FIT}
            insets={insets}
            onSettle={(camera) => setMovedTo(camera.wasMoved ? camera : null)}
          >
            <DevelopmentPins developments={pinned} unseen={unseen} onOpen={onOpen} />
            {nearMe.position && <YouAreHere {...nearMe.position} />}
          </MapCanvas>
          <MapButtons
            nearMe={nearMe}
            onShowAll={movedTo && (() => map.current.reset())}
            right={safe.right}
            bottom={heights[STOPS.half]}
            sheetTop={sheetTop}
            restingTop={height - heights[STOPS.half]}
          />
        </View>
      )}
      <MapNotices
        style={{ top: safe.top, left: insets.left, right: insets.right }}
        onLayout={({ nativeEvent: { layout } }) => layout.width && setNoticesHeight(layout.height)}
        unseenCount={unseenPins.length}
        onShowUnseen={() => map.current.fit(unseenPins)}
      />
      {hasPanel ? (
        <ListPanel {...list} reach={reach} />
      ) : (
        <ListSheet
          {...list}
          numColumns={width >= WIDE ? 2 : 1}
          heights={heights}
          stop={stop}
          onStop={setStop}
          position={sheetTop}
        />
      )}
    </>
  );
};

export default RegionalMap;
