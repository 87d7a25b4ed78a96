import { useId, useLayoutEffect, useRef } from "react";

/**
 * For the browser twins: a ref whose element `draw` styles after each render, and once in any frame
 * in which the shared `values` changed. Reanimated would restyle it for every finger and gesture,
 * four times a frame in a pinch, and each gesture's measuring would then wait for that.
 * In a frame that is already `tooLateMs` old, it waits for the next.
 */
const useDrawnEachFrame = (values, draw, { tooLateMs = Infinity } = {}) => {
  const element = useRef(null);
  const id = useId();

  useLayoutEffect(() => {
    let frame = null;
    const drawSoon = () => (frame ??= requestAnimationFrame(drawIfInTime));
    const drawIfInTime = (frameStart) => {
      frame = null;
      if (performance.now() - frameStart < tooLateMs) draw(element.current);
      else drawSoon();
    };
    draw(element.current);
    for (const value of values) value.addListener(id, drawSoon);
    return () => {
      cancelAnimationFrame(frame);
      for (const value of values) value.removeListener(id);
    };
  });

  return element;
};

export default useDrawnEachFrame;
