import { useCallback, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { PixelRatio, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { positionOf, showsAll, viewRevealing, viewShowing } from "./zoomGeometry";
import MarkerLayer from "./MarkerLayer";
import { OWN_LAYER } from "./ownLayer";
import PictureCopies from "./PictureCopies";
import useWheelZoom from "./useWheelZoom";
import useZoomGestures from "./useZoomGestures";
import useZoomView from "./useZoomView";
import ZoomButtons from "./ZoomButtons";

/** A `ZoomablePicture` once both it and its parent have been measured. */
const ZoomStage = ({ ref, url, label, frame, opensOn, onTap, renderMarkers }) => {
  const viewportRef = useRef(null);
  const { view, restingView } = useZoomView(frame, opensOn);
  useWheelZoom(viewportRef, frame, view);

  // A new handler would have every gesture built, and sent to the UI thread, again.
  const latestOnTap = useRef(onTap);
  useLayoutEffect(() => {
    latestOnTap.current = onTap;
  });
  const tap = useCallback((point, size) => latestOnTap.current?.(point, size), []);
  const gesture = useZoomGestures(frame, view, tap);

  useImperativeHandle(ref, () => ({
    show: (points) => view.glideTo(viewShowing(frame, points)),
    keepInView: (points) => {
      if (!showsAll(frame, view.read(), points)) view.glideTo(viewShowing(frame, points));
    },
    reveal: (point) => view.glideTo(viewRevealing(frame, view.read(), point)),
  }));

  const { width, height } = frame;
  const fitted = { position: "absolute", width, height, pointerEvents: "none" };
  const pixelsAPoint = PixelRatio.get();
  const moved = useAnimatedStyle(() => {
    const now = view.read();
    const corner = positionOf(frame, now, { x: 0, y: 0 });
    // Markers are sharp only if the corner that they are laid out from lies on a whole pixel.
    const shift = (to, side) =>
      Math.round(to * pixelsAPoint) / pixelsAPoint + (side * (now.scale - 1)) / 2;
    return {
      transform: [
        { translateX: shift(corner.x, width) },
        { translateY: shift(corner.y, height) },
        { scale: now.scale },
      ],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} accessible role="img" aria-label={label} style={{ flex: 1 }}>
          {/* A browser keeps a moving picture sharp only if its layer is the image itself. */}
          <View ref={viewportRef} className="flex-1 web:[&_img]:will-change-transform">
            <Animated.View testID="zoomed-picture" style={[fitted, OWN_LAYER, moved]}>
              <PictureCopies url={url} />
              {renderMarkers && <MarkerLayer {...{ frame, view, restingView, renderMarkers }} />}
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
      <ZoomButtons frame={frame} view={view} />
    </>
  );
};

export default ZoomStage;
