import BarePressable from "./bare/BarePressable";

/** Anything that can be pressed: it has a role, and dims under the finger. */
const Touchable = ({ role = "button", className = "", ...props }) => (
  <BarePressable role={role} className={`active:opacity-60 ${className}`} {...props} />
);

export default Touchable;
