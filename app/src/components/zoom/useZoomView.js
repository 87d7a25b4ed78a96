import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { reframe } from "../../utils/zoomGeometry";

const GLIDE = { duration: 260 };

/**
 * Holds the view in shared values, so that moving it renders nothing. React learns only
 * `restingScale`, the scale at which the last zoom ended.
 */
const useZoomView = (frame, openingView) => {
  const scale = useSharedValue(openingView.scale);
  const x = useSharedValue(openingView.x);
  const y = useSharedValue(openingView.y);
  const [restingScale, setRestingScale] = useState(openingView.scale);

  const view = useMemo(() => {
    const read = () => {
      "worklet";
      return { scale: scale.get(), x: x.get(), y: y.get() };
    };
    const jumpTo = (next) => {
      "worklet";
      scale.set(next.scale);
      x.set(next.x);
      y.set(next.y);
    };
    const rest = () => {
      "worklet";
      scheduleOnRN(setRestingScale, scale.get());
    };
    const glideTo = (next) => {
      "worklet";
      x.set(withTiming(next.x, GLIDE));
      y.set(withTiming(next.y, GLIDE));
      scale.set(withTiming(next.scale, GLIDE, rest));
    };
    return { scale, x, y, read, jumpTo, glideTo, rest };
  }, [scale, x, y]);

  const lastFrame = useRef(frame);
  useLayoutEffect(() => {
    if (lastFrame.current === frame) return;
    const next = reframe(lastFrame.current, frame, view.read());
    lastFrame.current = frame;
    view.jumpTo(next);
    setRestingScale(next.scale);
  }, [frame, view]);

  return { view, restingScale };
};

export default useZoomView;
