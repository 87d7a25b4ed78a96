import { distanceBetween } from "@new-homes/domain/formats/distance";
import { project, unproject } from "../map/camera";

/** Each development with its distance in `metres` from `centre`. */
export const nearestFirst = (developments, centre) =>
  developments
    .map((development) => ({ development, metres: distanceBetween(centre, development) }))
    .sort((a, b) => a.metres - b.metres);

/** Positions whose fit is centred on the buyer and reaches the nearest development. */
export const surroundings = (me, developments) => {
  const nearest = nearestFirst(developments, me)[0]?.development ?? me;
  const [centre, there] = [project(me, 0), project(nearest, 0)];
  return [nearest, unproject({ x: 2 * centre.x - there.x, y: 2 * centre.y - there.y }, 0)];
};

/** In points on the map: a map comes to rest a little off the position that it was sent to. */
const ON_THE_SPOT = 12;

/** What distances are measured from: the buyer while the map is centred on them, or else its centre. */
export const measuredFrom = (camera, me) => {
  if (!me) return camera;
  const [centre, spot] = [project(camera, camera.zoom), project(me, camera.zoom)];
  return Math.hypot(centre.x - spot.x, centre.y - spot.y) < ON_THE_SPOT ? me : camera;
};
