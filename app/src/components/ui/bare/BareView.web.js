import "./bare.css";

/** A react-native-web view costs several times as much to render. `style` must be plain CSS. */
const BareView = ({ className = "", testID, ...props }) => (
  <div className={`bare-view ${className}`} data-testid={testID} {...props} />
);

export default BareView;
