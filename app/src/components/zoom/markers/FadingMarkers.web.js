import { useLayoutEffect, useMemo, useRef } from "react";

// A browser paints a marker afresh when it stops being opaque, but not when its opacity only changes.
const NEARLY_OPAQUE = 0.999;

/** Sets the opacities itself, which is several times quicker than rendering every marker again. */
const FadingMarkers = ({ items, renderMarker, opacityOf }) => {
  const group = useRef(null);
  const markers = useMemo(() => items.map((item) => renderMarker(item)), [items, renderMarker]);
  useLayoutEffect(() => {
    [...group.current.children].forEach((marker, index) => {
      marker.style.opacity = opacityOf(items[index]) * NEARLY_OPAQUE;
    });
  });
  return <div ref={group}>{markers}</div>;
};

export default FadingMarkers;
