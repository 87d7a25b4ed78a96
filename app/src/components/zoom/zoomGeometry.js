"worklet";

/*
 * A frame is a picture inside a viewport. A view is `{ scale, x, y }`: at scale 1 the whole picture
 * just fits between the insets, and x and y say how far its centre lies from the viewport's. A point
 * is `{ x, y }` on the picture, from 0 to 1, and an area is `{ left, top, right, bottom }` in the
 * same terms. The directive above lets gestures call all of this on the UI thread.
 */

const LEAST_MAX_SCALE = 2.5;
const CLOSE_UP = 0.6;
const MIDDLE = { x: 0.5, y: 0.5 };
/** The room, in points, that a point is given when it is brought into view. */
const MARGIN = 24;

const clamp = (value, [min, max]) => Math.min(Math.max(value, min), max);

/** `insets` are what floats over the viewport's edges: the picture can be pulled clear of them. */
export const frameOf = ({ viewport, picture, insets, maxSide }) => {
  // On a very low screen the insets could otherwise leave nothing.
  const room = {
    width: viewport.width - insets.left,
    height: Math.max(viewport.height - insets.top - insets.bottom, viewport.height / 2),
  };
  const fit = Math.min(room.width / picture.width, room.height / picture.height);
  const [width, height] = [picture.width * fit, picture.height * fit];
  const maxScale = Math.max(LEAST_MAX_SCALE, maxSide / Math.max(width, height));
  return { viewport, room, width, height, insets, maxScale };
};

const rangeOnAxis = (pictureSide, viewportSide, insetBefore, insetAfter) => {
  const overhang = (pictureSide - viewportSide) / 2;
  const [min, max] = [-overhang - insetAfter, overhang + insetBefore];
  return min <= max ? [min, max] : [(min + max) / 2, (min + max) / 2];
};

/** How far the picture may move at a scale. One with room to spare stays centred. */
export const panRange = (frame, scale) => ({
  x: rangeOnAxis(frame.width * scale, frame.viewport.width, frame.insets.left, 0),
  y: rangeOnAxis(
    frame.height * scale,
    frame.viewport.height,
    frame.insets.top,
    frame.insets.bottom + frame.insets.reserve,
  ),
});

export const clampView = (frame, view) => {
  const scale = clamp(view.scale, [1, frame.maxScale]);
  const range = panRange(frame, scale);
  return { scale, x: clamp(view.x, range.x), y: clamp(view.y, range.y) };
};

/** The point of the picture that lies under a position in the viewport. */
export const pointAt = (frame, view, position) => ({
  x: 0.5 + (position.x - frame.viewport.width / 2 - view.x) / (frame.width * view.scale),
  y: 0.5 + (position.y - frame.viewport.height / 2 - view.y) / (frame.height * view.scale),
});

export const positionOf = (frame, view, point) => ({
  x: frame.viewport.width / 2 + view.x + (point.x - 0.5) * frame.width * view.scale,
  y: frame.viewport.height / 2 + view.y + (point.y - 0.5) * frame.height * view.scale,
});

/** The middle of what the insets leave uncovered. */
export const centreOf = ({ viewport, insets }) => ({
  x: (viewport.width + insets.left) / 2,
  y: (viewport.height + insets.top - insets.bottom) / 2,
});

/** The view that brings a point as near to a position as the bounds allow. */
export const viewPlacing = (frame, point, position, wantedScale) => {
  const scale = clamp(wantedScale, [1, frame.maxScale]);
  const unmoved = positionOf(frame, { scale, x: 0, y: 0 }, point);
  return clampView(frame, { scale, x: position.x - unmoved.x, y: position.y - unmoved.y });
};

/** Zooms so that whatever is under the position stays there. */
export const zoomAbout = (frame, view, position, factor) =>
  viewPlacing(frame, pointAt(frame, view, position), position, view.scale * factor);

/** The closest view, short of full zoom, that shows all the points. With none, the whole picture. */
export const viewShowing = (frame, points) => {
  if (points.length === 0) return viewPlacing(frame, MIDDLE, centreOf(frame), 1);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    (frame.room.width - 2 * MARGIN) / ((right - left) * frame.width),
    (frame.room.height - 2 * MARGIN) / ((bottom - top) * frame.height),
    frame.maxScale * CLOSE_UP,
  );
  const middle = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return viewPlacing(frame, middle, centreOf(frame), scale);
};

/** Moves the least distance that leaves a point uncovered, even with the reserve in use. */
export const viewRevealing = (frame, view, point) => {
  const { viewport, insets } = frame;
  const position = positionOf(frame, view, point);
  const lowest = viewport.height - insets.bottom - insets.reserve - MARGIN;
  const uncovered = {
    x: clamp(position.x, [insets.left + MARGIN, viewport.width - MARGIN]),
    y: clamp(position.y, [insets.top + MARGIN, lowest]),
  };
  return viewPlacing(frame, point, uncovered, view.scale);
};

/** Whether every point lies in the viewport, clear of the insets. */
export const showsAll = (frame, view, points) => {
  const { viewport, insets } = frame;
  const from = pointAt(frame, view, { x: insets.left, y: insets.top });
  const to = pointAt(frame, view, { x: viewport.width, y: viewport.height - insets.bottom });
  return points.every(({ x, y }) => x >= from.x && x <= to.x && y >= from.y && y <= to.y);
};

/** The area of the picture that lies in the viewport, or within `margin` points of it. */
export const areaInView = (frame, view, margin) => {
  const { width, height } = frame.viewport;
  const from = pointAt(frame, view, { x: -margin, y: -margin });
  const to = pointAt(frame, view, { x: width + margin, y: height + margin });
  return {
    left: Math.max(0, from.x),
    top: Math.max(0, from.y),
    right: Math.min(1, to.x),
    bottom: Math.min(1, to.y),
  };
};

export const holdsArea = (outer, inner) =>
  outer.left <= inner.left &&
  outer.top <= inner.top &&
  outer.right >= inner.right &&
  outer.bottom >= inner.bottom;

/** After a rotation or a resize, the same point stays in the middle. */
export const reframe = (from, to, view) =>
  viewPlacing(to, pointAt(from, view, centreOf(from)), centreOf(to), view.scale);
