import { use, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { reportError } from "../../utils/crashes/crashReports";
import LoadFailed from "../states/LoadFailed";
import LeafletContext from "./leaflet/LeafletContext";
import MapControls from "./leaflet/MapControls";
import MAP_COLOURS from "./mapColours";

const Ring = ({ lat, lng, radiusM }) => {
  const map = use(LeafletContext);
  useEffect(() => map.addRing({ lat, lng, radiusM }), [map, lat, lng, radiusM]);
  return null;
};

/** Leaflet and its backdrop are downloaded apart from the app, so that prices need not wait. */
const useLeafletMap = (container, props) => {
  const [map, setMap] = useState(null);
  const [hasFailed, setFailed] = useState(false);
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    if (hasFailed) return undefined;
    let created;
    let isWanted = true;
    import("./leaflet/createLeafletMap").then(
      ({ default: createLeafletMap }) => {
        if (!isWanted) return;
        created = createLeafletMap(container.current, () => latest.current);
        setMap(created);
      },
      (error) => {
        reportError(error, "Loading the map");
        setFailed(true);
      },
    );
    return () => {
      isWanted = false;
      created?.remove();
    };
  }, [container, hasFailed]);

  return { map, hasFailed, retry: () => setFailed(false) };
};

// Leaflet's layers would otherwise stack above the rest of the page.
const CONTAINER = { position: "absolute", inset: 0, zIndex: 0, background: MAP_COLOURS.sea };

const MapSurface = ({ ref, label, rings = [], children, ...props }) => {
  const { size, insets, onGesture } = props;
  const container = useRef(null);
  const { map, hasFailed, retry } = useLeafletMap(container, props);

  useImperativeHandle(ref, () => map, [map]);
  useEffect(() => map?.resize(insets), [map, size, insets]);

  const zoomBy = (levels) => {
    onGesture();
    map.zoomBy(levels);
  };

  return (
    <>
      <div ref={container} role="region" aria-label={label} style={CONTAINER} />
      {map ? (
        <LeafletContext value={map}>
          {rings.map((ring) => (
            <Ring key={ring.radiusM} {...ring} />
          ))}
          {children}
          <MapControls insets={insets} onZoom={zoomBy} />
        </LeafletContext>
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: MAP_COLOURS.land }]}>
          <View className="absolute" style={insets}>
            {hasFailed && <LoadFailed what="the map" onRetry={retry} />}
          </View>
        </View>
      )}
    </>
  );
};

export default MapSurface;
