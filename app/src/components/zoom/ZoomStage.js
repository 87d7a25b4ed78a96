import { Image } from "expo-image";
import { useImperativeHandle, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { mediaUrl } from "../../utils/mediaUrl";
import { centreOf, closeUp, openingView, viewRevealing, zoomAbout } from "../../utils/zoomGeometry";
import MarkerLayer from "./MarkerLayer";
import { OWN_LAYER } from "./ownLayer";
import useWheelZoom from "./useWheelZoom";
import useZoomGestures from "./useZoomGestures";
import useZoomView from "./useZoomView";
import ZoomButtons from "./ZoomButtons";

const REVEAL_MARGIN = 28;

/** The screen-sized copy shows at once, and stays if the large one cannot be fetched. */
const Copies = ({ url }) =>
  ["screen", "zoom"].map((size) => (
    <Image
      key={size}
      source={{ uri: mediaUrl(url, size) }}
      accessibilityLabel=""
      cachePolicy="memory-disk"
      contentFit="fill"
      // Otherwise it is decoded at the size of its layout, and blurs as it is enlarged.
      allowDownscaling={false}
      style={[StyleSheet.absoluteFill, OWN_LAYER]}
    />
  ));

/** A `ZoomablePicture` once both it and its parent have been measured. */
const ZoomStage = ({
  ref,
  url,
  label,
  frame,
  isCovering,
  focus,
  onTap,
  markerCount,
  renderMarkers,
}) => {
  const viewportRef = useRef(null);
  const { view, restingScale } = useZoomView(frame, openingView(frame, { isCovering, focus }));
  const gesture = useZoomGestures(frame, view, onTap);
  useWheelZoom(viewportRef, frame, view);

  useImperativeHandle(ref, () => ({
    closeUpOn: (point) => view.glideTo(closeUp(frame, point)),
    reveal: (point) => view.glideTo(viewRevealing(frame, view.read(), point, REVEAL_MARGIN)),
  }));

  const { scale, x, y } = view;
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  const size = useMemo(
    () => ({ width: frame.width * restingScale, height: frame.height * restingScale }),
    [frame, restingScale],
  );
  const fitted = {
    position: "absolute",
    left: (frame.viewport.width - frame.width) / 2,
    top: (frame.viewport.height - frame.height) / 2,
    width: frame.width,
    height: frame.height,
    pointerEvents: "none",
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} accessible role="img" aria-label={label} style={{ flex: 1 }}>
          <View ref={viewportRef} style={{ flex: 1 }}>
            <Animated.View testID="zoomed-picture" style={[fitted, OWN_LAYER, moved]}>
              <Copies url={url} />
              {renderMarkers && (
                <MarkerLayer {...{ frame, scale, restingScale, markerCount }}>
                  {renderMarkers(size)}
                </MarkerLayer>
              )}
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
      <ZoomButtons
        top={frame.insets.top}
        onZoom={(factor) => view.glideTo(zoomAbout(frame, view.read(), centreOf(frame), factor))}
        onReset={() => view.glideTo(openingView(frame, {}))}
      />
    </>
  );
};

export default ZoomStage;
