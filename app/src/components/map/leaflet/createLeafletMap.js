import L from "leaflet";
import "leaflet/dist/leaflet.css";
import { MAX_ZOOM, MIN_ZOOM, project, shiftCamera } from "../camera";
import MAP_COLOURS from "../mapColours";
import tapTarget from "../tapTarget";
import drawBackdrop from "./drawBackdrop";
import "./map.css";

/**
 * Leaflet in `container`, speaking in cameras whose centre is that of the uncovered map.
 * `getProps` gives the surface's props as they are now.
 */
const createLeafletMap = (container, getProps) => {
  let { insets } = getProps();
  const offset = (sign) => ({
    x: (sign * (insets.left - insets.right)) / 2,
    y: (sign * (insets.top - insets.bottom)) / 2,
  });

  const map = L.map(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 40,
    zoomAnimation: !getProps().reducesMotion,
    inertia: !getProps().reducesMotion,
    zoomControl: false,
    attributionControl: false,
    // A covered screen has no size, and Leaflet would lose its place by measuring it.
    trackResize: false,
    renderer: L.svg({ padding: 1 }),
  });

  let waitingCamera = null;
  let isZooming = false;
  const moveTo = (target, options) => {
    // Leaflet drops a move that is asked for during a zoom.
    waitingCamera = isZooming ? target : null;
    if (isZooming) return;
    const { lat, lng, zoom } = shiftCamera(target, offset(-1));
    map.setView([lat, lng], zoom, options ?? { animate: !getProps().reducesMotion });
  };
  moveTo(getProps().camera, { animate: false });

  const readCamera = () => shiftCamera({ ...map.getCenter(), zoom: map.getZoom() }, offset(1));

  const pins = new Set();
  const backdrop = drawBackdrop(map, (zoom) =>
    [...pins].map((pin) => ({ ...pin, ...project(pin, zoom) })),
  );

  const listening = new AbortController();
  for (const gesture of ["pointerdown", "wheel", "keydown"]) {
    const options = { capture: true, passive: true, signal: listening.signal };
    container.addEventListener(gesture, () => getProps().onGesture(), options);
  }
  map.on("zoomanim", () => (isZooming = true));
  map.on("click", ({ latlng }) => getProps().onPress?.({ ...latlng.wrap() }));
  map.on("moveend", () => {
    isZooming = false;
    if (waitingCamera) return moveTo(waitingCamera);
    getProps().onSettle(readCamera());
    backdrop.refresh();
  });

  const addPin = ({ element, zIndex, onPress: press, ...pin }) => {
    const { width, height } = tapTarget(pin.width, pin.height);
    const marker = L.marker([pin.lat, pin.lng], {
      icon: L.divIcon({ html: element, className: "", iconSize: [width, height] }),
      zIndexOffset: zIndex * 1000,
      interactive: Boolean(press),
      keyboard: false,
    }).addTo(map);
    // Leaflet's own click, unlike the browser's, does not follow a drag that began on the pin.
    marker.on("click", () => press());
    marker.on(
      "keypress",
      ({ originalEvent }) => ["Enter", " "].includes(originalEvent.key) && press(),
    );
    pins.add(pin);
    backdrop.refresh();
    return () => {
      pins.delete(pin);
      marker.remove();
      backdrop.refresh();
    };
  };

  const addRing = ({ lat, lng, radiusM }) => {
    const style = { color: MAP_COLOURS.ring, weight: 1.5, dashArray: "5 6", fillOpacity: 0.05 };
    const ring = L.circle([lat, lng], { radius: radiusM, interactive: false, ...style }).addTo(map);
    return () => ring.remove();
  };

  return {
    moveTo,
    addPin,
    addRing,
    zoomBy: (levels) => {
      const from = waitingCamera ?? readCamera();
      moveTo({ ...from, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, from.zoom + levels)) });
    },
    resize: (newInsets) => {
      insets = newInsets;
      if (container.clientWidth > 0) map.invalidateSize();
    },
    remove: () => {
      listening.abort();
      backdrop.stop();
      map.remove();
    },
  };
};

export default createLeafletMap;
