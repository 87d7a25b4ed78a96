import { useState } from "react";
import { Pressable } from "react-native";
import { useGuardedPress } from "./tapGuard";

// In a browser Space presses only buttons, though people expect it of tabs and tick boxes too.
const onSpace = (onPress) => (event) => {
  if (event.key !== " " || event.repeat) return;
  event.preventDefault();
  onPress(event);
};

/** Anything that can be pressed: it has a role, and dims under the finger. */
const Touchable = ({ role = "button", className = "", onPress, tapId, ...props }) => {
  // Not an `active:` class, for which NativeWind would have to watch every control.
  const [isPressed, setPressed] = useState(false);
  const press = useGuardedPress(onPress, tapId);
  return (
    <Pressable
      role={role}
      className={isPressed ? `${className} opacity-60` : className}
      onPress={press}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onKeyDown={role === "button" || props.disabled ? undefined : onSpace(press)}
      {...props}
    />
  );
};

export default Touchable;
