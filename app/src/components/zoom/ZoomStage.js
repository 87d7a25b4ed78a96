import { useImperativeHandle, useMemo, useRef } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { closeUp, openingView, viewRevealing } from "../../utils/zoomGeometry";
import MarkerLayer from "./markers/MarkerLayer";
import MovingBox from "./MovingBox";
import PictureCopies from "./PictureCopies";
import useWheelZoom from "./useWheelZoom";
import useZoomGestures from "./useZoomGestures";
import useZoomView from "./useZoomView";
import ZoomButtons from "./ZoomButtons";

const REVEAL_MARGIN = 28;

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
            <MovingBox testID="zoomed-picture" view={view} style={fitted}>
              <PictureCopies url={url} />
              {renderMarkers && (
                <MarkerLayer scale={view.scale} {...{ frame, restingScale, markerCount }}>
                  {renderMarkers(size)}
                </MarkerLayer>
              )}
            </MovingBox>
          </View>
        </View>
      </GestureDetector>
      <ZoomButtons frame={frame} view={view} />
    </>
  );
};

export default ZoomStage;
