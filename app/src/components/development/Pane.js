import { Suspense, useState } from "react";
import { View } from "react-native";

/**
 * Draws its content when first shown and then keeps it, so that a scroll position or a half-typed
 * form survives a look at another tab. It is hidden without losing its size, which lists need.
 */
const Pane = ({ isShown, children }) => {
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  return (
    <View
      aria-hidden={!isShown}
      // A flattened view could not hide its children from screen readers.
      collapsable={false}
      className={`absolute inset-0 ${isShown ? "" : "opacity-0 web:invisible"}`}
      style={{ pointerEvents: isShown ? "auto" : "none" }}
    >
      <Suspense>{children}</Suspense>
    </View>
  );
};

export default Pane;
