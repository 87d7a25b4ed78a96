import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import useMeasuredSize from "../../hooks/useMeasuredSize";
import OnceAppeared from "../ui/OnceAppeared";
import { cameraToFit, cameraToFitAboveButtons, viewWithin } from "./camera";
import MapContext from "./MapContext";
import MapSurface from "./MapSurface";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * The app's map: Google's on a phone and Leaflet in a browser. Its children are `MapPin`s and
 * `ClusteredPins`. Check `hasMap` before showing one.
 *
 * - `fitTo`: positions (at least one) to keep in view until the map is moved, at `maxFitZoom` at
 *   the closest.
 * - `insets`: the edges that something covers. A camera's centre is that of the rest.
 * - `rings`: `{lat, lng, radiusM}` circles.
 * - `onSettle({lat, lng, zoom, wasMoved})` when the map comes to rest.
 * - `onPress({lat, lng})` for a tap on the map itself.
 * - `ref`: `moveTo({lat, lng, zoom?})`, `fit(positions)`, and `reset()` to return to `fitTo`.
 */
const MapCanvas = ({ ref, fitTo, maxFitZoom, insets, onSettle, onPress, ...props }) => {
  // Null until the map can take commands.
  const [surface, setSurface] = useState(null);
  const isFollowing = useRef(true);
  const [size, onLayout] = useMeasuredSize();
  const reducesMotion = useReducedMotion();
  const [settled, setSettled] = useState(null);

  const { top, right, bottom, left } = { ...NO_INSETS, ...insets };
  const edges = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const view = useMemo(() => viewWithin(size, edges), [size, edges]);

  const { lat, lng, zoom } = cameraToFitAboveButtons(fitTo, view, maxFitZoom);
  const fitted = useMemo(() => ({ lat, lng, zoom }), [lat, lng, zoom]);
  const camera = settled ?? fitted;

  useEffect(() => {
    if (isFollowing.current) surface?.moveTo(fitted);
    // The same camera shows something else once the edges move.
  }, [surface, fitted, edges]);

  const stopFollowing = useCallback(() => {
    isFollowing.current = false;
  }, []);

  const moveTo = useCallback(
    (target) => {
      stopFollowing();
      // Until the surface is ready there is nothing to animate, so it will open at the target.
      (surface?.moveTo ?? setSettled)(target);
    },
    [surface, stopFollowing],
  );

  useImperativeHandle(ref, () => ({
    moveTo: (target) => moveTo({ zoom: camera.zoom, ...target }),
    fit: (positions) => moveTo(cameraToFit(positions, view, maxFitZoom)),
    reset: () => {
      isFollowing.current = true;
      surface?.moveTo(fitted);
    },
  }));

  const context = useMemo(() => ({ camera, view, moveTo }), [camera, view, moveTo]);

  return (
    <View style={{ flex: 1, overflow: "hidden" }} onLayout={onLayout}>
      <MapContext value={context}>
        <OnceAppeared>
          <MapSurface
            {...props}
            ref={setSurface}
            camera={camera}
            size={size}
            insets={edges}
            reducesMotion={reducesMotion}
            onGesture={stopFollowing}
            onSettle={(rested) => {
              setSettled(rested);
              onSettle?.({ ...rested, wasMoved: !isFollowing.current });
            }}
            onPress={
              onPress &&
              ((position) => {
                stopFollowing();
                onPress(position);
              })
            }
          />
        </OnceAppeared>
      </MapContext>
    </View>
  );
};

export default MapCanvas;
