import { cameraToFitAboveButtons, centreOf, MAX_ZOOM, project, unproject } from "./camera";

/** Boxes are `{x, y, width, height}`, placed by their centres. */
export const overlaps = (a, b) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

const join = (a, b, sizeOf) => {
  const members = [...a.members, ...b.members];
  const between = (axis) => a[axis] + ((b[axis] - a[axis]) * b.members.length) / members.length;
  return { members, x: between("x"), y: between("y"), ...sizeOf(members) };
};

/**
 * Groups places so that no two pins overlap at this zoom. `sizeOf(members)` gives the size of a
 * group's pin. Each group comes back as `{members, lat, lng}` with its box.
 */
export const clusterPlaces = (places, zoom, sizeOf) => {
  // Two phases of one site can share a position, and no zoom would part them.
  const isFullyZoomed = zoom > MAX_ZOOM - 0.1;
  const groups = [];
  for (const place of places) {
    let group = { members: [place], ...project(place, zoom), ...sizeOf([place]) };
    // A group that has grown or moved may now touch another, so look again until it stands clear.
    for (let other; (other = groups.find((placed) => overlaps(placed, group)));) {
      if (isFullyZoomed) {
        group = { ...group, y: other.y + (other.height + group.height) / 2 + 1 };
      } else {
        groups.splice(groups.indexOf(other), 1);
        group = join(other, group, sizeOf);
      }
    }
    groups.push(group);
  }
  return groups.map((group) => ({ ...group, ...unproject(group, zoom) }));
};

const ZOOM_STEP = 0.5;

/** Where a tap on a cluster leads: close enough to part its members, and no closer than that. */
export const cameraToOpen = (members, { zoom, view, sizeOf }) => {
  const fitted = cameraToFitAboveButtons(members, view);
  const isParted = (at) => clusterPlaces(members, at, sizeOf).length === members.length;
  let closer = zoom + 1;
  while (closer < fitted.zoom && !isParted(closer - ZOOM_STEP)) closer += ZOOM_STEP;
  return {
    ...centreOf(members),
    zoom: Math.min(MAX_ZOOM, closer, Math.max(fitted.zoom, zoom + 1)),
  };
};
