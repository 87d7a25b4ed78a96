import { createContext, use, useEffect, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import tapTarget from "./tapTarget";

const CENTRE = { x: 0.5, y: 0.5 };
const SNAPSHOT_AFTER_MS = 600;

/** The map asks once for all of its pins. */
export const HasScreenReader = createContext(false);

// Google's map shows a snapshot of the view, and taking one every frame makes the map stutter.
const SnapshotMarker = (props) => {
  const [isDrawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), SNAPSHOT_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...props} tracksViewChanges={isDrawing} />;
};

/**
 * Any view, centred on a position in a box of `width` by `height`. `label` is its name for
 * screen readers. The pin is drawn afresh only when `label` or `look` changes.
 */
const MapPin = ({ lat, lng, width, height, label, look, zIndex = 0, onPress, children }) => {
  // A marker's only accessible name is its title, which a tap also shows in a bubble.
  const title = use(HasScreenReader) ? label : undefined;
  return (
    <SnapshotMarker
      key={`${label} ${look}`}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE}
      zIndex={zIndex}
      title={title}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        style={{ ...tapTarget(width, height), alignItems: "center", justifyContent: "center" }}
      >
        {children}
      </View>
    </SnapshotMarker>
  );
};

export default MapPin;
