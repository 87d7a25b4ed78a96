import { Fragment, use, useMemo } from "react";
import { project } from "./camera";
import { cameraToOpen, clusterPlaces, overlaps } from "./clusters";
import MapContext from "./MapContext";

/** Pins are kept ready this many views across, so that a drag seldom uncovers a bare map. */
const VIEWS_KEPT = 4;

/**
 * Pins for `places` (`{id, lat, lng}`) that never hide one another. `sizeOf(members)` gives the
 * `{width, height}` of a pin or a cluster, and must be stable. `renderPin(place, box)` and
 * `renderCluster(members, box, zoomIn)` each return a `MapPin`, into which `box` is spread.
 */
const ClusteredPins = ({ places, sizeOf, renderPin, renderCluster }) => {
  const { camera, view, moveTo } = use(MapContext);
  const { zoom } = camera;
  const groups = useMemo(() => clusterPlaces(places, zoom, sizeOf), [places, zoom, sizeOf]);
  const kept = {
    ...project(camera, zoom),
    width: view.width * VIEWS_KEPT,
    height: view.height * VIEWS_KEPT,
  };

  return groups
    .filter((group) => overlaps(group, kept))
    .map(({ members, lat, lng, width, height }) => {
      const box = { lat, lng, width, height };
      const zoomIn = () => moveTo(cameraToOpen(members, { zoom, view, sizeOf }));
      return (
        <Fragment key={members[0].id}>
          {members.length === 1 ? renderPin(members[0], box) : renderCluster(members, box, zoomIn)}
        </Fragment>
      );
    });
};

export default ClusteredPins;
