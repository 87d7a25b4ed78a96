import { Pressable } from "react-native";

// In a browser Space presses only buttons, though people expect it of tabs and tick boxes too.
const onSpace = (onPress) => (event) => {
  if (event.key !== " " || event.repeat) return;
  event.preventDefault();
  onPress(event);
};

/** Anything that can be pressed: it has a role, and dims under the finger. */
const Touchable = ({ role = "button", className = "", ...props }) => (
  <Pressable
    role={role}
    className={`active:opacity-60 ${className}`}
    onKeyDown={role === "button" || props.disabled ? undefined : onSpace(props.onPress)}
    {...props}
  />
);

export default Touchable;
