import { useMemo, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { colours } from "../../constants/theme";
import PictureLayer from "./PictureLayer";
import { frameOf } from "./zoomGeometry";
import Retryable from "../states/Retryable";
import ZoomStage from "./ZoomStage";

/** Loads the picture unseen, because the frame needs its shape. */
const Loader = ({ url, onLoad, onError }) => (
  <View className="flex-1 items-center justify-center">
    <ActivityIndicator accessibilityLabel="Loading" color={colours.pine} />
    <PictureLayer
      testID="picture-loader"
      url={url}
      allowDownscaling={false}
      style={{ opacity: 0 }}
      onLoad={({ source }) => onLoad(source)}
      onError={onError}
    />
  </View>
);

/**
 * A record's picture that fills its parent, to pinch, pan and double-tap. Give it `key={url}`.
 *
 * - `onTap(point, size)` gets the point in 0–1 picture coordinates (outside that range beside the
 *   picture) and the size at which the picture is shown.
 * - `renderMarkers(size, area)` draws over the picture as it is shown at `size`, at least within an
 *   `area` (0–1). It runs again when a zoom ends, and when a gesture leaves that area.
 * - It opens on the points of `opensOn`, or whole.
 * - `insets` (`{top, bottom, left}`) are the edges that other things float over. Their `reserve` is
 *   further room at the bottom, for something that comes and goes.
 * - `maxSide` is the longest side, in points, at full zoom.
 * - A picture that fails gets a message and Retry, unless `onError` takes that on.
 * - `ref` offers `show(points)`, `keepInView(points)`, which moves only if one is out of view,
 *   and `reveal(point)`.
 */
const ZoomablePicture = ({
  url,
  insets = {},
  maxSide = 2400,
  opensOn = [],
  onError,
  ...stageProps
}) => {
  const [viewport, setViewport] = useState(null);
  const [picture, setPicture] = useState(null);

  const { top = 0, bottom = 0, left = 0, reserve = 0 } = insets;
  const frame = useMemo(
    () =>
      viewport &&
      picture &&
      frameOf({ viewport, picture, insets: { top, bottom, left, reserve }, maxSide }),
    [viewport, picture, top, bottom, left, reserve, maxSide],
  );

  const measure = ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A hidden tab measures nothing, and should come back as it was left.
    if (width === 0 || height === 0) return;
    if (width !== viewport?.width || height !== viewport?.height) setViewport({ width, height });
  };

  return (
    <View testID="zoomable-picture" className="flex-1 overflow-hidden" onLayout={measure}>
      {frame ? (
        <ZoomStage url={url} frame={frame} opensOn={opensOn} {...stageProps} />
      ) : (
        <Retryable what="this picture">
          {(onFail) => <Loader url={url} onLoad={setPicture} onError={onError ?? onFail} />}
        </Retryable>
      )}
    </View>
  );
};

export default ZoomablePicture;
