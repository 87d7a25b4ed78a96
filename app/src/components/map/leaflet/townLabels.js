import { project } from "../camera";
import { overlaps } from "../clusters";

/** The zoom from which each rank of town is named. */
const FROM_ZOOM = [0, 7.3, 8.8, 10.3];
const LETTER_WIDTH = 6.6;
const LABEL_HEIGHT = 14;
/** Names keep this far from one another, so that the map stays calm. */
const BREATHING_ROOM = { width: 26, height: 22 };
/** A name sits on its town if it can, and otherwise just below or above the pin that is there. */
const NUDGES = [0, 8, -8, 16, -16, 26, -26];

/** Chooses the towns to name in `area`, each with the `nudge` that keeps it clear of the pins. */
export const placeTownLabels = (towns, { zoom, area, pins }) => {
  const labels = [];
  for (const town of towns) {
    if (zoom < FROM_ZOOM[town.rank]) break;
    const { x, y } = project(town, zoom);
    const box = { x, y, width: town.name.length * LETTER_WIDTH, height: LABEL_HEIGHT };
    if (!overlaps(box, area)) continue;
    const nudge = NUDGES.find((by) => !pins.some((pin) => overlaps(pin, { ...box, y: y + by })));
    if (nudge === undefined) continue;
    const room = {
      x,
      y: y + nudge,
      width: box.width + BREATHING_ROOM.width,
      height: box.height + BREATHING_ROOM.height,
    };
    if (!labels.some((label) => overlaps(label.room, room))) labels.push({ town, nudge, room });
  }
  return labels;
};
