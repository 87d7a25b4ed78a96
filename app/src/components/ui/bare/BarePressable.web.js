import "./bare.css";

/** A real button, so Space and Enter press it whatever its role. */
const BarePressable = ({ className, testID, onPress, ...props }) => (
  <button
    type="button"
    // Without one, react-native-web takes it out of the Tab order when a modal hands back the focus.
    tabIndex={0}
    className={`bare-view bare-pressable ${className}`}
    data-testid={testID}
    onClick={onPress}
    {...props}
  />
);

export default BarePressable;
