import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { moveFocusTo } from "../services/screenReader/keyboardFocus";

const scrollerAround = (element) => {
  if (!element) return null;
  const isScroller =
    element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === "auto";
  return isScroller ? element : scrollerAround(element.parentElement);
};

/** In a wide window the page is a centred column, and the wheel should work beside it too. */
const scrollFromMargin = (event) => {
  event.stopPropagation();
  if (event.ctrlKey || scrollerAround(event.target)) return;
  const column = scrollerAround(document.elementFromPoint(window.innerWidth / 2, event.clientY));
  column?.scrollBy(0, event.deltaY);
};

/**
 * Gives the keyboard the screen in front: at its top on arrival, and where it was left on return.
 * A browser only lays one screen over another, so the ones behind are hidden from it. Unlike
 * `visibility`, `content-visibility` does that without restyling everything in them.
 */
const ScreenFrame = ({ onEscape, children }) => {
  const isInFront = useIsFocused();
  const frame = useRef(null);
  const lastFocused = useRef(null);

  useEffect(() => {
    if (!isInFront) return;
    moveFocusTo(lastFocused.current);
    if (!frame.current.contains(document.activeElement)) moveFocusTo(frame.current);
  }, [isInFront]);

  return (
    <View
      ref={frame}
      tabIndex={-1}
      className={`flex-1 outline-none ${isInFront ? "" : "[content-visibility:hidden]"}`}
      onFocus={({ target }) => (lastFocused.current = target)}
      onWheel={scrollFromMargin}
      onKeyDown={({ key }) => key === "Escape" && onEscape?.()}
    >
      {children}
    </View>
  );
};

export default ScreenFrame;
