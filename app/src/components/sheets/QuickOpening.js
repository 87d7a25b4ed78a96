import { useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import afterAppearing from "../../utils/afterAppearing";
import AfterFirstFrame from "../ui/AfterFirstFrame";
import Grabber from "./Grabber";
import { SHEET_SURFACE } from "./Sheet";

/** Calls `onAppear` once what was mounted beside it is on show. */
const Appearance = ({ onAppear }) => {
  useEffect(() => afterAppearing(onAppear), [onAppear]);
  return null;
};

/**
 * A sheet takes almost half of a launch to load and find its place. Meanwhile this shows `first`,
 * the sheet's own top content, in a plain view of the same `height`. Without `first` at the start
 * it is just the sheet.
 */
const QuickOpening = ({ first, height, children: sheet }) => {
  const [isPlaced, setPlaced] = useState(false);
  // Taking a row away from under a finger would lose the tap.
  const [isTouched, setTouched] = useState(false);
  const [isQuick] = useState(Boolean(first));
  const place = useCallback(() => setPlaced(true), []);
  if (!isQuick) return sheet;

  const isOpening = !isPlaced || isTouched;
  return (
    <>
      <View
        className="absolute inset-0"
        aria-hidden={isOpening}
        collapsable={false}
        pointerEvents="box-none"
      >
        <AfterFirstFrame>
          {sheet}
          <Appearance onAppear={place} />
        </AfterFirstFrame>
      </View>
      {isOpening && (
        <View
          className="absolute inset-x-0 bottom-0"
          style={[SHEET_SURFACE, { height }]}
          onTouchStart={() => setTouched(true)}
          onTouchEnd={() => setTouched(false)}
          onTouchCancel={() => setTouched(false)}
        >
          <Grabber />
          {first}
        </View>
      )}
    </>
  );
};

export default QuickOpening;
