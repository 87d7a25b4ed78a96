// Sends the events that react-native-gesture-handler sends once it has recognised a gesture.
// Points are `{x, y}` in the window. On both systems an event's are in the handler's own view.
import { setTimeout as sleep } from "node:timers/promises";
import { isHidden } from "./driver.js";
import { FRAME_MS } from "./runtime.js";

const [UNDETERMINED, FAILED, BEGAN, ACTIVE, END] = [0, 1, 2, 4, 5];
const [TOUCHES_DOWN, TOUCHES_MOVE] = [1, 2];

/** Where a box's corner is drawn, and how large. Only translation and even scaling are followed. */
const placeOf = (box) => {
  if (!box) return { x: 0, y: 0, scale: 1 };
  const parent = placeOf(box.parent);
  let [x, y, scale] = [box.x + box.width / 2, box.y + box.height / 2, 1];
  for (const step of Array.isArray(box.props.transform) ? box.props.transform : []) {
    x += (Number(step.translateX) || 0) * scale;
    y += (Number(step.translateY) || 0) * scale;
    scale *= step.scale ?? 1;
  }
  return {
    x: parent.x + (x - (box.width / 2) * scale) * parent.scale,
    y: parent.y + (y - (box.height / 2) * scale) * parent.scale,
    scale: parent.scale * scale,
  };
};

/** From the views' layout and transforms alone, so it is a check on the app's own geometry. */
export const centreOf = (box) => {
  const { x, y, scale } = placeOf(box);
  return { x: x + (box.width / 2) * scale, y: y + (box.height / 2) * scale };
};

const within = (box, point) => {
  const { x, y, scale } = placeOf(box);
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
};

/** The topmost box that takes a touch at a point. */
const hitTest = (boxes, point) => {
  const stacked = boxes.toSorted((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0));
  for (const box of stacked.reverse()) {
    const { pointerEvents, overflow } = box.props;
    if (pointerEvents === "none" || isHidden(box)) continue;
    const { x, y } = within(box, point);
    const isInside = x >= 0 && y >= 0 && x <= box.width && y <= box.height;
    if (!isInside && /hidden|scroll/.test(overflow)) continue;
    const child = pointerEvents !== "box-only" && hitTest(box.children, point);
    if (child) return child;
    if (isInside && pointerEvents !== "box-none") return box;
  }
  return null;
};

export const createGestures = ({ fabric, worklets, gestureHandlers }) => {
  /** The handlers of the nearest view under a finger that has any. */
  const handlersAt = (point) => {
    const roots = fabric.layOutNow().filter(({ parent }) => !parent);
    for (let box = hitTest(roots, point); box; box = box.parent) {
      const handlers = [...gestureHandlers.values()]
        .filter(({ viewTag, config }) => viewTag === box.view.tag && config.enabled !== false)
        .map((handler) => ({ ...handler, box, state: UNDETERMINED }));
      if (handlers.length > 0) return handlers;
    }
    return [];
  };

  const at = ({ box }, point) => ({
    ...within(box, point),
    absoluteX: point.x,
    absoluteY: point.y,
  });
  const send = ({ viewTag, tag, state }, name, fields) =>
    worklets.emitOnUi(viewTag, name, { handlerTag: tag, state, ...fields });
  const update = (handler, fields) => send(handler, "onGestureHandlerEvent", fields);
  const moveTo = (handler, state, fields) => {
    const oldState = handler.state;
    handler.state = state;
    send(handler, "onGestureHandlerStateChange", { oldState, ...fields });
  };

  /** A finger begins all of a view's handlers, and those that lose then fail. */
  const recognise = async (point, what, isWinner, perform) => {
    const handlers = handlersAt(point);
    const winner = handlers.find(isWinner);
    if (!winner) throw new Error(`Nothing takes a ${what} at ${point.x}, ${point.y}.`);
    for (const handler of handlers) moveTo(handler, BEGAN, at(handler, point));
    await sleep(FRAME_MS);
    for (const handler of handlers) {
      if (handler !== winner) moveTo(handler, FAILED, at(handler, point));
    }
    await perform(winner);
  };

  /** `fieldsAt(progress)` gives the event at each of the frames from 0 to 1. */
  const drag = async (handler, frames, fieldsAt) => {
    moveTo(handler, ACTIVE, fieldsAt(0));
    for (let frame = 1; frame <= frames; frame++) {
      update(handler, fieldsAt(frame / frames));
      await sleep(FRAME_MS);
    }
    moveTo(handler, END, fieldsAt(1));
  };

  const tap = (point, { count = 1 } = {}) =>
    recognise(
      point,
      "tap",
      ({ name, config }) => name === "TapGestureHandler" && (config.numberOfTaps ?? 1) === count,
      (handler) => [ACTIVE, END].forEach((state) => moveTo(handler, state, at(handler, point))),
    );

  const pan = (from, by, { frames = 10, velocity = { x: 0, y: 0 } } = {}) =>
    recognise(
      from,
      "pan",
      ({ name }) => name === "PanGestureHandler",
      (handler) =>
        drag(handler, frames, (progress) => ({
          ...at(handler, { x: from.x + by.x * progress, y: from.y + by.y * progress }),
          ...{ translationX: by.x * progress, translationY: by.y * progress },
          ...{ velocityX: velocity.x, velocityY: velocity.y },
        })),
    );

  const pinch = (centre, factor, { frames = 10, gap = 100 } = {}) =>
    recognise(
      centre,
      "pinch",
      ({ name }) => name === "PinchGestureHandler",
      (handler) => {
        const focal = within(handler.box, centre);
        // The app follows the fingers themselves, so they are reported before each change of scale.
        const fieldsAt = (progress) => {
          const scale = 1 + (factor - 1) * progress;
          const touches = [-0.5, 0.5].map((side, id) => ({
            id,
            ...at(handler, { x: centre.x + side * gap * scale, y: centre.y }),
          }));
          update(handler, {
            eventType: progress === 0 ? TOUCHES_DOWN : TOUCHES_MOVE,
            ...{ numberOfTouches: 2, allTouches: touches, changedTouches: touches },
          });
          return { scale, focalX: focal.x, focalY: focal.y, velocity: 0 };
        };
        return drag(handler, frames, fieldsAt);
      },
    );

  const takesTap = (point) => handlersAt(point).some(({ name }) => name === "TapGestureHandler");

  return { tap, pan, pinch, centreOf, takesTap };
};
