import "./markers.css";

// A browser paints a marker afresh when it stops being opaque, but not when its opacity only changes.
const NEARLY_OPAQUE = 0.999;

/** A bare element, because react-native-web's views are too slow to restyle by the hundred. */
const Marker = ({ x, y, zIndex, opacity, testID, children }) => (
  <div
    className="marker"
    data-testid={testID}
    style={{ left: `${x * 100}%`, top: `${y * 100}%`, zIndex, opacity: opacity * NEARLY_OPAQUE }}
  >
    {children}
  </div>
);

export default Marker;
