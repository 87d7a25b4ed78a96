import { useBottomSheet, useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "@react-navigation/native";
import { createContext, memo, use, useCallback, useMemo, useRef, useState } from "react";
import { BackHandler, Platform, View } from "react-native";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import FirstRows from "../lists/FirstRows";
import Grabber from "../sheets/Grabber";
import QuickOpening from "../sheets/QuickOpening";
import Sheet from "../sheets/Sheet";
import SheetFrame from "../sheets/SheetFrame";
import Touchable from "../ui/Touchable";
import DevelopmentList from "./DevelopmentList";

export const STOPS = { low: 0, half: 1, full: 2 };

const HANDLE_HEIGHT = 25;
const HEADING_HEIGHT = HANDLE_HEIGHT + 28;
const LEAST_ROW_HEIGHT = 120;

const PEEK = 56;
/** Enough for an empty or failed list to show its message and button whole. */
const MESSAGE_HEIGHT = 332;

/** The sheet's height at each stop. At either end, a little of the list or of the map stays in view. */
export const sheetHeights = ({ height, top, hasMessage }) => {
  const half = Math.round(
    Math.max(height * 0.44, hasMessage ? Math.min(MESSAGE_HEIGHT, height * 0.7) : 0),
  );
  return [PEEK, half, height - top - PEEK];
};

// The sheet passes its handle no props of ours, and a new component each time would lose the focus.
const IsFull = createContext(false);

/** A drag moves the sheet. So does a press here, for a mouse, a keyboard or a screen reader. */
const Handle = () => {
  const isFull = use(IsFull);
  const { snapToIndex } = useBottomSheet();
  return (
    // The target reaches down over the list's heading, to be large enough for a thumb.
    <View style={{ height: HANDLE_HEIGHT }}>
      <Touchable
        aria-label={isFull ? "Show the map" : "Show the whole list"}
        className="h-11 rounded-t-sheet"
        onPress={() => snapToIndex(isFull ? STOPS.half : STOPS.full)}
      >
        <Grabber />
      </Touchable>
    </View>
  );
};

// The list changes each time the map comes to rest. This spares the sheet, which is slow to render.
const ListProps = createContext(null);

const ListInSheet = () => (
  <DevelopmentList {...use(ListProps)} renderScrollComponent={useBottomSheetScrollableCreator()} />
);

const SheetOfList = memo(function SheetOfList({ low, half, full, stop, onStop, position }) {
  const sheet = useRef(null);
  const snapPoints = useMemo(() => [low, half, full], [low, half, full]);
  const isFull = stop === STOPS.full;

  // The sheet's own onChange says nothing of a drag that goes all the way to a stop.
  const [firstStop] = useState(stop);
  const index = useSharedValue(firstStop);
  useAnimatedReaction(
    () => Math.round(index.get()),
    (nearest, before) => {
      if (nearest !== before && nearest >= STOPS.low) scheduleOnRN(onStop, nearest);
    },
  );

  useFocusEffect(
    useCallback(() => {
      if (!isFull || Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        sheet.current.snapToIndex(STOPS.half);
        return true;
      });
      return () => subscription.remove();
    }, [isFull]),
  );

  return (
    <SheetFrame onKeyboardFocus={() => sheet.current.expand()}>
      <IsFull value={isFull}>
        <Sheet
          ref={sheet}
          index={firstStop}
          snapPoints={snapPoints}
          animateOnMount={false}
          animatedPosition={position}
          handleComponent={Handle}
          animatedIndex={index}
        >
          {/* Its own height, so that its rows need not wait for the sheet to measure itself. */}
          <View style={{ height: full - HANDLE_HEIGHT }}>
            <ListInSheet />
          </View>
        </Sheet>
      </IsFull>
    </SheetFrame>
  );
});

const ListSheet = ({ heights: [low, half, full], stop, onStop, position, ...listProps }) => {
  // A wheel or a screen reader scrolls without raising the sheet, and must reach the end.
  const spaceBelow = stop === STOPS.full ? 0 : full - half;
  const rowsInView = listProps.numColumns * Math.ceil((half - HEADING_HEIGHT) / LEAST_ROW_HEIGHT);
  const list = { ...listProps, spaceBelow, rowsInView };
  const hasRows = listProps.catalogue.developments.length > 0;
  return (
    <ListProps value={list}>
      <QuickOpening height={half} first={hasRows && <DevelopmentList {...list} as={FirstRows} />}>
        <SheetOfList {...{ low, half, full, stop, onStop, position }} />
      </QuickOpening>
    </ListProps>
  );
};

export default ListSheet;
