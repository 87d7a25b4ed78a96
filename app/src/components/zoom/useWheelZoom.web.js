import { useEffect } from "react";
import { zoomAbout } from "./zoomGeometry";

const REST_AFTER_MS = 120;
const ZOOM_PER_PIXEL = 0.002;
// A trackpad's pinch arrives as small wheel steps with Ctrl held.
const TRACKPAD_PINCH_GAIN = 5;

/** Zooms about the pointer. React's own wheel listener is passive, so the page would zoom too. */
const useWheelZoom = (viewportRef, frame, view) => {
  useEffect(() => {
    const element = viewportRef.current;
    let restTimer;
    const onWheel = (event) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pointer = { x: event.clientX - left, y: event.clientY - top };
      const pixels = -event.deltaY * (event.ctrlKey ? TRACKPAD_PINCH_GAIN : 1);
      view.jumpTo(zoomAbout(frame, view.read(), pointer, Math.exp(pixels * ZOOM_PER_PIXEL)));
      clearTimeout(restTimer);
      restTimer = setTimeout(view.rest, REST_AFTER_MS);
    };
    element.addEventListener("wheel", onWheel, { passive: false });
    return () => {
      element.removeEventListener("wheel", onWheel);
      clearTimeout(restTimer);
    };
  }, [viewportRef, frame, view]);
};

export default useWheelZoom;
