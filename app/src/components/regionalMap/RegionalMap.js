import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SOUTHERN_REGION } from "../../constants/region";
import { softShadow } from "../../constants/theme";
import useNearMe from "../../hooks/map/useNearMe";
import useMeasuredSize from "../../hooks/useMeasuredSize";
import { centreOf } from "../map/camera";
import MapCanvas from "../map/MapCanvas";
import MAP_COLOURS from "../map/mapColours";
import MapPin from "../map/MapPin";
import PageTitle from "../page/PageTitle";
import DevelopmentList from "./DevelopmentList";
import DevelopmentPins from "./DevelopmentPins";
import ListSheet, { sheetHeights, STOPS } from "./ListSheet";
import MapNotices from "./MapNotices";
import nearestFirst from "./nearestFirst";
import NearMeButton from "./NearMeButton";

const SIDE_BY_SIDE_FROM = 700;
const PANEL = { width: 360, margin: 16 };
/** Close enough to know the place, with the towns around it still in view. */
const CLOSEST_FIT = 9.5;

/** Positions whose fit is centred on the buyer and reaches the nearest development. */
const surroundings = (me, developments) => {
  const nearest = nearestFirst(developments, me)[0]?.development ?? me;
  return [nearest, { lat: 2 * me.lat - nearest.lat, lng: 2 * me.lng - nearest.lng }];
};

/** The map with its list: in a sheet on a phone, and in a panel beside it where there is room. */
const RegionalMap = ({ catalogue, unseen, onOpen }) => {
  const { developments, isLoading, refresh, isRefreshing } = catalogue;
  const map = useRef(null);
  const [size, onLayout] = useMeasuredSize();
  const [camera, setCamera] = useState(null);
  const [stop, setStop] = useState(STOPS.half);
  const safe = useSafeAreaInsets();
  const nearMe = useNearMe((me) =>
    map.current?.fit(me ? surroundings(me, developments) : SOUTHERN_REGION),
  );

  const window = useWindowDimensions();
  const isWide = window.width >= SIDE_BY_SIDE_FROM;
  const heights = sheetHeights(size?.height ?? 0, safe.top + 64);
  const insets = {
    top: safe.top,
    right: safe.right,
    left: safe.left + (isWide ? PANEL.margin + PANEL.width : 0),
    bottom: isWide ? 0 : heights[Math.min(stop, STOPS.half)],
  };

  const sheetTop = useSharedValue(window.height);
  const highest = (size?.height ?? 0) - heights[STOPS.half];
  const aboveSheet = useAnimatedStyle(() => ({
    transform: [{ translateY: isWide ? 0 : Math.max(highest, sheetTop.get()) - highest }],
  }));

  const places = developments.length > 0 ? developments : SOUTHERN_REGION;
  const list = { catalogue, unseen, onOpen, centre: camera ?? centreOf(places) };

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: MAP_COLOURS.land }}
      onLayout={onLayout}
    >
      {size && !isLoading && (
        <>
          <MapCanvas
            ref={map}
            label="Map of developments"
            fitTo={places}
            maxFitZoom={CLOSEST_FIT}
            insets={insets}
            onSettle={setCamera}
          >
            <DevelopmentPins developments={developments} unseen={unseen} onOpen={onOpen} />
            {nearMe.position && (
              <MapPin {...nearMe.position} width={36} height={36} label="You are here" zIndex={-1}>
                <View className="rounded-full bg-soon/20 p-[8px]">
                  <View className="h-[18px] w-[18px] rounded-full border-[3px] border-paper bg-soon" />
                </View>
              </MapPin>
            )}
          </MapCanvas>
          <Animated.View
            style={[
              {
                position: "absolute",
                right: safe.right + 16,
                bottom: 16 + (isWide ? 0 : heights[STOPS.half]),
              },
              aboveSheet,
            ]}
          >
            <NearMeButton nearMe={nearMe} isFloating />
          </Animated.View>
        </>
      )}
      <MapNotices
        style={{ top: insets.top, left: insets.left, right: insets.right }}
        unseenCount={unseen.length}
        onShowUnseen={() => map.current?.fit(unseen)}
      />
      {isWide && (
        <View
          className="absolute overflow-hidden rounded-sheet bg-paper pt-1"
          style={[
            softShadow,
            {
              width: PANEL.width,
              left: safe.left + PANEL.margin,
              top: safe.top + PANEL.margin,
              bottom: PANEL.margin,
            },
          ]}
        >
          <PageTitle title="New homes" />
          <DevelopmentList {...list} onRefresh={refresh} refreshing={isRefreshing} />
        </View>
      )}
      {!isWide && size && (
        <ListSheet {...list} heights={heights} stop={stop} onStop={setStop} position={sheetTop} />
      )}
    </View>
  );
};

export default RegionalMap;
