/** Real touches on a page opened with `hasTouch`. Each argument is a list of `{x, y}`, one a finger. */
export const fingersOn = async (page) => {
  const session = await page.context().newCDPSession(page);
  const send = (type, fingers) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
  let held = [];
  return {
    down: (fingers) => send("touchStart", (held = fingers)),
    moveTo: async (fingers, steps = 12) => {
      const from = held;
      for (let step = 1; step <= steps; step++) {
        held = fingers.map((to, finger) => ({
          x: from[finger].x + ((to.x - from[finger].x) * step) / steps,
          y: from[finger].y + ((to.y - from[finger].y) * step) / steps,
        }));
        await send("touchMove", held);
      }
    },
    up: () => send("touchEnd", []),
  };
};

/** Two fingers either side of a position. */
export const spread = ({ x, y }, gap) => [
  { x: x - gap / 2, y },
  { x: x + gap / 2, y },
];
