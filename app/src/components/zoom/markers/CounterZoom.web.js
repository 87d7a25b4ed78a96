import useDrawnEachFrame from "../useDrawnEachFrame";

// Where following the fingers takes a third of a frame, the markers would make the picture stutter.
// They catch up in the first frame with room, or when the zoom ends.
const TOO_LATE_MS = 5.5;

const CounterZoom = ({ scale, children }) => {
  const undoZoom = (element) => {
    const transform = `scale(${1 / scale.get()})`;
    for (const marker of element.querySelectorAll(".marker")) marker.style.transform = transform;
  };
  const markers = useDrawnEachFrame([scale], undoZoom, { tooLateMs: TOO_LATE_MS });
  return (
    <div ref={markers} className="counter-zoom">
      {children}
    </div>
  );
};

export default CounterZoom;
