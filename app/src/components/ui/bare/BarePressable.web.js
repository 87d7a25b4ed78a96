import "./bare.css";

/** A real button, so Space and Enter press it whatever its role. */
const BarePressable = ({ className, testID, onPress, ...props }) => (
  <button
    type="button"
    className={`bare-view bare-pressable ${className}`}
    data-testid={testID}
    onClick={onPress}
    {...props}
  />
);

export default BarePressable;
