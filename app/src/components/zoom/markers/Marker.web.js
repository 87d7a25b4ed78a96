import "./markers.css";

/** A bare element, which `CounterZoom` and `FadingMarkers` style directly. */
const Marker = ({ x, y, zIndex, testID, children }) => (
  <div
    className="marker"
    data-testid={testID}
    style={{ left: `${x * 100}%`, top: `${y * 100}%`, zIndex }}
  >
    {children}
  </div>
);

export default Marker;
