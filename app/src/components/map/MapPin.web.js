import { use, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import LeafletContext from "./leaflet/LeafletContext";
import tapTarget from "./tapTarget";

const MapPin = ({ lat, lng, width, height, label, zIndex = 0, onPress, children }) => {
  const map = use(LeafletContext);
  const [element] = useState(() => document.createElement("div"));
  const press = useEffectEvent(() => onPress());
  const isButton = Boolean(onPress);

  useEffect(
    () => map.addPin({ element, lat, lng, width, height, zIndex, onPress: isButton && press }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is no dependency
    [map, element, lat, lng, width, height, zIndex, isButton],
  );

  return createPortal(
    <div
      className="map-pin"
      role={isButton ? "button" : "img"}
      aria-label={label}
      tabIndex={isButton ? 0 : undefined}
      style={tapTarget(width, height)}
    >
      {children}
    </div>,
    element,
  );
};

export default MapPin;
