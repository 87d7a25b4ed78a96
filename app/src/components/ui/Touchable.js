import BarePressable from "./bare/BarePressable";
import { useGuardedPress } from "./tapGuard";

/** Anything that can be pressed: it has a role, and dims under the finger. */
const Touchable = ({ role = "button", className = "", onPress, tapId, ...props }) => (
  <BarePressable
    role={role}
    className={`active:opacity-60 ${className}`}
    onPress={useGuardedPress(onPress, tapId)}
    {...props}
  />
);

export default Touchable;
