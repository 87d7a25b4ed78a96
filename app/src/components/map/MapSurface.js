import { useIsFocused } from "@react-navigation/native";
import { useCallback, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Circle, PROVIDER_GOOGLE } from "react-native-maps";
import useScreenReader from "../../hooks/screenReader/useScreenReader";
import { reportError } from "../../utils/crashes/crashReports";
import { MAX_ZOOM, MIN_ZOOM } from "./camera";
import MAP_COLOURS from "./mapColours";
import { HasScreenReader } from "./MapPin";

const fill = (featureType, color) => ({
  featureType,
  elementType: "geometry",
  stylers: [{ color }],
});

const MAP_STYLE = [
  fill("landscape", MAP_COLOURS.land),
  fill("poi.park", MAP_COLOURS.park),
  fill("water", MAP_COLOURS.sea),
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { featureType: "poi.business", stylers: [{ visibility: "off" }] },
];

const toGoogleCamera = ({ lat, lng, zoom }) => ({
  center: { latitude: lat, longitude: lng },
  zoom,
  heading: 0,
  pitch: 0,
});

const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

/** Google's map, as `MapCanvas` drives it. */
const MapSurface = ({ ref, camera, insets, label, reducesMotion, rings = [], children, ...on }) => {
  const map = useRef(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [isReady, setReady] = useState(false);
  const hasScreenReader = useScreenReader();
  /** Where the map rests, or is on its way to. */
  const destination = useRef(camera);

  const moveTo = useCallback(
    (target) => {
      destination.current = target;
      map.current[reducesMotion ? "setCamera" : "animateCamera"](toGoogleCamera(target));
    },
    [reducesMotion],
  );
  useImperativeHandle(ref, () => (isReady ? { moveTo } : null), [isReady, moveTo]);

  const handleReady = () => {
    // The map ignores commands until now, and Android takes its padding only after its first camera.
    map.current.setCamera(toGoogleCamera(camera));
    setReady(true);
  };

  const settleAt = ({ center, zoom }) => {
    destination.current = { ...toPosition(center), zoom };
    on.onSettle(destination.current);
  };

  const handleRest = (_region, { isGesture }) => {
    if (isGesture) on.onGesture();
    if (!isReady) return;
    // The region that comes with the event has no zoom level.
    map.current?.getCamera().then(settleAt, (error) => {
      // The question is refused when the map has gone meanwhile, which is no fault.
      if (map.current) reportError(error, "Reading the map's camera");
    });
  };

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLE}
      userInterfaceStyle="light"
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // Padding also keeps Google's logo, which must stay visible, clear of whatever covers the map.
      mapPadding={insets}
      paddingAdjustmentBehavior="never"
      // Clusters are worked out for a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      // iOS ignores that and heads for the pin, so it is turned back.
      onMarkerPress={Platform.OS === "ios" ? () => moveTo(destination.current) : undefined}
      toolbarEnabled={false}
      onMapReady={handleReady}
      onRegionChangeComplete={handleRest}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press") on.onPress?.(toPosition(nativeEvent.coordinate));
      }}
    >
      {rings.map(({ lat, lng, radiusM }) => (
        <Circle
          key={radiusM}
          center={{ latitude: lat, longitude: lng }}
          radius={radiusM}
          strokeColor={MAP_COLOURS.ring}
          fillColor={`${MAP_COLOURS.ring}0D`}
        />
      ))}
      <HasScreenReader value={hasScreenReader}>{children}</HasScreenReader>
    </MapView>
  );
};

// Android detaches a covered screen. On its return react-native-maps builds a second map without
// freeing the first (github.com/react-native-maps/react-native-maps/issues/5178). Unmounting frees it.
const MapWhileInFront = (props) => (useIsFocused() ? <MapSurface {...props} /> : null);

export default Platform.OS === "android" ? MapWhileInFront : MapSurface;
