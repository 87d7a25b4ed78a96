// A camera is `{lat, lng, zoom}`. Google's map and Leaflet share this projection and these zoom
// levels, so what is worked out here holds for both.

const WORLD_SIZE = 256;
const RADIANS = Math.PI / 180;

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 18;

/** Where a position lies, in points, on a map of the whole world at this zoom. */
export const project = ({ lat, lng }, zoom) => {
  const size = WORLD_SIZE * 2 ** zoom;
  const northing = Math.asinh(Math.tan(lat * RADIANS));
  return { x: size * (0.5 + lng / 360), y: size * (0.5 - northing / (2 * Math.PI)) };
};

export const unproject = ({ x, y }, zoom) => {
  const size = WORLD_SIZE * 2 ** zoom;
  const northing = (0.5 - y / size) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(northing)) / RADIANS, lng: (x / size - 0.5) * 360 };
};

export const shiftCamera = (camera, by) => {
  const { x, y } = project(camera, camera.zoom);
  return { ...unproject({ x: x + by.x, y: y + by.y }, camera.zoom), zoom: camera.zoom };
};

const boundsOf = (positions) => {
  const points = positions.map((position) => project(position, 0));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
};

export const centreOf = (positions) => {
  const { left, top, width, height } = boundsOf(positions);
  return unproject({ x: left + width / 2, y: top + height / 2 }, 0);
};

/** The size of the part of a map that nothing covers. */
export const viewWithin = ({ width, height }, { top, right, bottom, left }) => ({
  width: width - left - right,
  height: height - top - bottom,
});

/** Room at each edge for half a pin and a little air. */
const MARGIN = { x: 52, y: 28 };

/** The closest camera that shows every position, with its pin, in a view of this size. */
export const cameraToFit = (positions, view, maxZoom = MAX_ZOOM) => {
  const { width, height } = boundsOf(positions);
  const scale = Math.min(
    Math.max(1, view.width - 2 * MARGIN.x) / width,
    Math.max(1, view.height - 2 * MARGIN.y) / height,
  );
  return { ...centreOf(positions), zoom: Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(scale))) };
};

const BUTTON_ROW = 48;

/** The same, keeping the positions above the buttons and credit along the map's lower edge. */
export const cameraToFitAboveButtons = (positions, { width, height }, maxZoom) =>
  shiftCamera(cameraToFit(positions, { width, height: height - BUTTON_ROW }, maxZoom), {
    x: 0,
    y: BUTTON_ROW / 2,
  });
