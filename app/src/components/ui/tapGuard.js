import { createContext, use, useLayoutEffect, useRef } from "react";

// A tap can remove a row or open a screen, and so put another control under the finger. The second
// half of a double tap was not meant for that control, and is dropped.

const DOUBLE_TAP_MS = 500;
/** How far, in points, the two halves of a double tap can lie apart. */
const REACH = { mouse: 4, finger: 24 };

/** The list, if any, that a control is in. */
export const TapArea = createContext(null);

let lastTap = null;

const isSecondHalf = ({ pageX, pageY, pointerType }) =>
  lastTap !== null &&
  performance.now() - lastTap.at < DOUBLE_TAP_MS &&
  Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) <= (REACH[pointerType] ?? REACH.finger);

/** A key or a screen reader presses from no position, or in a browser with no click count. */
const isTap = ({ pageX, pageY, detail }) => Boolean(pageX || pageY) && detail !== 0;

/** `onPress`, unless the control has just come under the finger. Those with one `tapId` count as one. */
export const useGuardedPress = (onPress, tapId) => {
  const area = use(TapArea);
  return (event) => {
    const press = event?.nativeEvent ?? {};
    if (isTap(press)) {
      const control = tapId ?? event.currentTarget;
      if (isSecondHalf(press) && control !== lastTap.control) return;
      lastTap = { control, area, pageX: press.pageX, pageY: press.pageY, at: performance.now() };
    }
    return onPress?.(event);
  };
};

/**
 * The `TapArea` of a list. When its rows move, the spot that was tapped is guarded afresh: the move
 * may have waited for the server, and a recycled control may now stand for another row.
 */
export const useTapArea = (rows, keyOf = (row) => row) => {
  const area = useRef(rows);
  useLayoutEffect(() => {
    const before = area.current;
    area.current = rows;
    if (lastTap?.area !== area || before === rows) return;
    const hasMoved = (row, index) => index >= rows.length || keyOf(row) !== keyOf(rows[index]);
    if (before.some(hasMoved)) lastTap = { ...lastTap, control: null, at: performance.now() };
  });
  return area;
};
