import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withDecay } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampView, panRange, pointAt, zoomAbout } from "./zoomGeometry";

const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_GAP_MS = 220;
const DOUBLE_TAP_SLOP = 30;
const TAP_SLOP = 8;

/** Pinch, pan, tap and double-tap. Only `onTap` and the end of a zoom leave the UI thread. */
const useZoomGestures = (frame, view, onTap) => {
  const betweenFingers = useSharedValue({ x: 0, y: 0 });

  return useMemo(() => {
    // A pinch's own focal point is measured from the window in a browser, and from the view on a
    // phone. Its touches are measured from the view everywhere.
    const followFingers = ({ allTouches: [first, second] }) => {
      "worklet";
      if (second) betweenFingers.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    };

    const pinch = Gesture.Pinch()
      .withTestId("pinch")
      .onTouchesDown(followFingers)
      .onTouchesMove(followFingers)
      .onChange(({ scaleChange }) => {
        view.jumpTo(zoomAbout(frame, view.read(), betweenFingers.get(), scaleChange));
      })
      .onEnd(() => view.rest());

    const pan = Gesture.Pan()
      .withTestId("pan")
      .averageTouches(true)
      .minDistance(TAP_SLOP)
      // A finger put down catches the picture in mid-glide.
      .onBegin(() => view.jumpTo(view.read()))
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.read();
        view.jumpTo(clampView(frame, { scale, x: x + changeX, y: y + changeY }));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const range = panRange(frame, view.scale.get());
        view.x.set(withDecay({ velocity: velocityX, clamp: range.x }));
        view.y.set(withDecay({ velocity: velocityY, clamp: range.y }));
      });

    const doubleTap = Gesture.Tap()
      .withTestId("double-tap")
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_GAP_MS)
      .maxDistance(DOUBLE_TAP_SLOP)
      .onStart(({ x, y }) => {
        const now = view.read();
        const isFullyIn = now.scale >= frame.maxScale * 0.95;
        view.glideTo(zoomAbout(frame, now, { x, y }, isFullyIn ? 0 : DOUBLE_TAP_ZOOM));
      });

    const tap = Gesture.Tap()
      .withTestId("tap")
      .maxDistance(TAP_SLOP)
      .onStart(({ x, y }) => {
        const now = view.read();
        const size = { width: frame.width * now.scale, height: frame.height * now.scale };
        scheduleOnRN(onTap, pointAt(frame, now, { x, y }), size);
      });

    return Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap));
  }, [frame, view, onTap, betweenFingers]);
};

export default useZoomGestures;
