import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, PROVIDER_GOOGLE } from "react-native-maps";
import { MAX_ZOOM, MIN_ZOOM } from "./camera";
import MAP_COLOURS from "./mapColours";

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

  useImperativeHandle(
    ref,
    () =>
      isReady
        ? {
            moveTo: (target) =>
              map.current[reducesMotion ? "setCamera" : "animateCamera"](toGoogleCamera(target)),
          }
        : null,
    [isReady, reducesMotion],
  );

  const handleReady = () => {
    // The map ignores commands until now, and Android takes its padding only after its first camera.
    map.current.setCamera(toGoogleCamera(camera));
    setReady(true);
  };

  const handleRest = async (_region, { isGesture }) => {
    if (isGesture) on.onGesture();
    if (!isReady) return;
    // The region that comes with the event has no zoom level.
    const { center, zoom } = await map.current.getCamera();
    on.onSettle({ ...toPosition(center), zoom });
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
      {children}
    </MapView>
  );
};

export default MapSurface;
