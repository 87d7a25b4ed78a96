import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { reframe, viewShowing } from "./zoomGeometry";

const GLIDE = { duration: 260 };

/**
 * Holds the view in shared values, so that moving it renders nothing. React learns only
 * `restingView`: where the last zoom ended, or where `rest` was last called.
 */
const useZoomView = (frame, opensOn) => {
  const [restingView, setRestingView] = useState(() => viewShowing(frame, opensOn));
  const scale = useSharedValue(restingView.scale);
  const x = useSharedValue(restingView.x);
  const y = useSharedValue(restingView.y);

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
      scheduleOnRN(setRestingView, read());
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
    setRestingView(next);
  }, [frame, view]);

  return { view, restingView };
};

export default useZoomView;
