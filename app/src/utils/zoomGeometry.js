"worklet";

/*
 * A frame is a picture inside a viewport. A view is `{ scale, x, y }`: at scale 1 the whole picture
 * just fits, and x and y say how far its centre lies from the viewport's. A point is `{ x, y }` on
 * the picture, from 0 to 1. The directive above lets gestures call all of this on the UI thread.
 */

const LEAST_MAX_SCALE = 2.5;
const CLOSE_UP = 0.6;
const MIDDLE = { x: 0.5, y: 0.5 };

const clamp = (value, [min, max]) => Math.min(Math.max(value, min), max);

/** `insets` are what floats over the viewport's edges: the picture can be pulled clear of them. */
export const frameOf = ({ viewport, picture, insets, maxSide }) => {
  const fit = Math.min(viewport.width / picture.width, viewport.height / picture.height);
  const [width, height] = [picture.width * fit, picture.height * fit];
  const coverScale = Math.max(viewport.width / width, viewport.height / height);
  const maxScale = Math.max(LEAST_MAX_SCALE, maxSide / Math.max(width, height));
  return { viewport, width, height, insets, maxScale, coverScale: Math.min(coverScale, maxScale) };
};

const rangeOnAxis = (pictureSide, viewportSide, insetBefore, insetAfter) => {
  const overhang = (pictureSide - viewportSide) / 2;
  const [min, max] = [-overhang - insetAfter, overhang + insetBefore];
  return min <= max ? [min, max] : [(min + max) / 2, (min + max) / 2];
};

/** How far the picture may move at a scale. One with room to spare stays centred. */
export const panRange = (frame, scale) => ({
  x: rangeOnAxis(frame.width * scale, frame.viewport.width, 0, 0),
  y: rangeOnAxis(
    frame.height * scale,
    frame.viewport.height,
    frame.insets.top,
    frame.insets.bottom,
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
  x: viewport.width / 2,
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

export const closeUp = (frame, point) =>
  viewPlacing(frame, point, centreOf(frame), Math.max(frame.coverScale, frame.maxScale * CLOSE_UP));

export const openingView = (frame, { isCovering, focus }) => {
  if (focus) return closeUp(frame, focus);
  if (isCovering) return clampView(frame, { scale: frame.coverScale, x: 0, y: 0 });
  return viewPlacing(frame, MIDDLE, centreOf(frame), 1);
};

/** Moves the least distance that leaves a point uncovered, with a margin around it. */
export const viewRevealing = (frame, view, point, margin) => {
  const { viewport, insets } = frame;
  const position = positionOf(frame, view, point);
  const uncovered = {
    x: clamp(position.x, [margin, viewport.width - margin]),
    y: clamp(position.y, [insets.top + margin, viewport.height - insets.bottom - margin]),
  };
  return viewPlacing(frame, point, uncovered, view.scale);
};

/** After a rotation or a resize, the same point stays in the middle. */
export const reframe = (from, to, view) =>
  viewPlacing(to, pointAt(from, view, centreOf(from)), centreOf(to), view.scale);
