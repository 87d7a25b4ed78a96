import { useEffect } from "react";
import { View } from "react-native";
import { OWN_LAYER } from "./ownLayer";
import useDrawnEachFrame from "./useDrawnEachFrame";

const MovingBox = ({ view: { scale, x, y }, style, ...props }) => {
  const box = useDrawnEachFrame([scale, x, y], (element) => {
    element.style.transform = `translate(${x.get()}px, ${y.get()}px) scale(${scale.get()})`;
  });

  // Chrome sorts all that a box holds into layers again each time it moves, unless its transform
  // has an animation. This one is paused before it begins.
  useEffect(() => {
    const animation = box.current.animate({ transform: ["none", "translateX(1px)"] }, { delay: 1 });
    animation.pause();
    return () => animation.cancel();
  }, [box]);

  return <View ref={box} style={[style, OWN_LAYER]} {...props} />;
};

export default MovingBox;
