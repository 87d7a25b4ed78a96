import L from "leaflet";
import { project } from "../camera";
import MAP_COLOURS from "../mapColours";
import backdrop from "./backdrop.json";
import { placeTownLabels } from "./townLabels";

const TOWNS = backdrop.towns.map(([name, lat, lng, rank]) => ({ name, lat, lng, rank }));
const VIEWS_LABELLED = 2;

const labelMarker = ({ town, nudge }) => {
  const text = L.DomUtil.create("span", town.rank < 2 ? "map-town map-town-large" : "map-town");
  text.textContent = town.name;
  Object.assign(text.style, { top: `${nudge}px`, color: MAP_COLOURS.label });
  const icon = L.divIcon({ html: text, className: "", iconSize: [0, 0] });
  return L.marker(town, { icon, pane: "towns", interactive: false, keyboard: false });
};

/** Draws the coast, and names the towns that fit around `pinBoxes(zoom)` at each `refresh`. */
const drawBackdrop = (map, pinBoxes) => {
  L.polygon(
    backdrop.coasts.map((ring) => [ring]),
    {
      color: MAP_COLOURS.coast,
      weight: 1,
      fillColor: MAP_COLOURS.land,
      fillOpacity: 1,
      smoothFactor: 0.6,
      interactive: false,
    },
  ).addTo(map);

  map.createPane("towns").setAttribute("aria-hidden", "true");
  let markers = new Map();

  const nameTowns = () => {
    const zoom = map.getZoom();
    const { x: width, y: height } = map.getSize().multiplyBy(VIEWS_LABELLED);
    const area = { ...project(map.getCenter(), zoom), width, height };
    const before = markers;
    markers = new Map(
      placeTownLabels(TOWNS, { zoom, area, pins: pinBoxes(zoom) }).map((label) => {
        const key = [label.town.lat, label.town.lng, label.nudge].join();
        return [key, before.get(key) ?? labelMarker(label).addTo(map)];
      }),
    );
    before.forEach((marker, key) => markers.has(key) || marker.remove());
  };

  // Pins come and go many at a time, so the names are placed once, on the next frame.
  let frame;
  const stop = () => cancelAnimationFrame(frame);
  const refresh = () => {
    stop();
    frame = requestAnimationFrame(() => map.getPane("towns") && nameTowns());
  };
  refresh();
  return { refresh, stop };
};

export default drawBackdrop;
