import { times } from "../random.js";
import { rasterise, text, textWidth, toBitmap } from "../render/svg.js";
import { PARTITION } from "../sample/floors.js";
import { furniture } from "./furniture.js";

// Drawn in metres, with the front of the house at the bottom.
const PIXELS_PER_METRE = 170;
const MARGIN = 0.6;
const WALL = 0.26;
const DOOR = 0.76;
const INK = "#1f2937";
const LINE = "#8a94a0";
const HALL = "#ffffff";

const rect = (x, y, width, height, fill, more = "") =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;
const thin = `stroke="${LINE}" stroke-width=".018"`;

function floorColour({ name }) {
  if (/Living|Study/.test(name)) return "#e3f2ea";
  if (/Bath|suite|WC/.test(name)) return "#e6f0f7";
  return /Bedroom/.test(name) ? "#f8f2e7" : "#f1f3ee";
}

const roomBox = (room) =>
  rect(
    room.x - PARTITION,
    room.y - PARTITION,
    room.lengthM + 2 * PARTITION,
    room.widthM + 2 * PARTITION,
    INK,
  ) + rect(room.x, room.y, room.lengthM, room.widthM, floorColour(room));

/** A gap in a wall that lies along the x axis, and its door swinging towards +y. */
const doorway = (transform, thickness, fill) =>
  `<g transform="${transform}">${rect(0, -thickness - 0.01, DOOR, thickness + 0.02, fill)}<path d="M0 ${DOOR}A${DOOR} ${DOOR} 0 0 0 ${DOOR} 0" fill="none" ${thin}/>${rect(0, 0, 0.035, DOOR, INK)}</g>`;

function roomDoor(room) {
  const [wall, along] = room.door;
  const transform = {
    back: `matrix(1 0 0 1 ${room.x + along} ${room.y})`,
    front: `matrix(1 0 0 -1 ${room.x + along} ${room.y + room.widthM})`,
    left: `matrix(0 1 1 0 ${room.x} ${room.y + along})`,
    right: `matrix(0 1 -1 0 ${room.x + room.lengthM} ${room.y + along})`,
  }[wall];
  return doorway(transform, PARTITION, floorColour(room));
}

function windows(room, { depth }) {
  const length = Math.min(1.9, room.lengthM * 0.5);
  const left = room.x + (room.lengthM - length) / 2;
  const walls = [room.y === 0 && -WALL, room.y + room.widthM > depth - 0.02 && depth];
  return walls
    .filter(Boolean)
    .map(
      (top) =>
        rect(left, top, length, WALL, "#fff", thin) +
        rect(left, top + 0.09, length, 0.08, "#a9d0e8", thin),
    )
    .join("");
}

function staircase({ x, y, width, depth }) {
  const treads = times(10, (step) =>
    rect(x, y + (step * depth) / 10, width, depth / 10, "#f3f4f6", thin),
  );
  const arrow = `M${x + width / 2} ${y + depth - 0.15}V${y + 0.2}m-.12 .16l.12 -.16l.12 .16`;
  return `${treads.join("")}<path d="${arrow}" fill="none" stroke="${INK}" stroke-width=".025"/>`;
}

/** Text is set in pixels and scaled down, to keep its curves precise. */
const caption = (words, x, y, size, fill) =>
  `<g transform="scale(.01)">${text(words, x * 100, y * 100, size * 100, fill)}</g>`;

function label({ name, x, y, lengthM, widthM }) {
  const size = Math.min(lengthM > 2.4 ? 0.31 : 0.24, (lengthM - 0.25) / textWidth(name, 1));
  const isRoomy = lengthM > 2.3 && widthM > 2;
  const clearOfDoor = name === "En suite" ? -0.38 : 0;
  const [across, down] = [x + lengthM / 2, y + widthM / 2 + clearOfDoor];
  if (!isRoomy) return caption(name, across, down + 0.08, size, INK);
  const dimensions = `${lengthM.toFixed(2)} × ${widthM.toFixed(2)} m`;
  return (
    caption(name, across, down - 0.04, size, INK) +
    caption(dimensions, across, down + 0.33, 0.24, "#566170")
  );
}

export function drawFloorPlan(floor) {
  const { width, depth, rooms, stairs, passage, frontDoor } = floor;
  const isGround = frontDoor !== null;
  const drawing = [
    rect(-MARGIN, -MARGIN, width + 2 * MARGIN + 1, depth + 2 * MARGIN + 1, "#fff"),
    rect(-WALL, -WALL, width + 2 * WALL, depth + 2 * WALL, INK),
    rect(0, 0, width, depth, HALL),
    staircase(stairs),
    ...rooms.map(roomBox),
    ...rooms.map(furniture),
    ...rooms.map((room) => windows(room, floor) + roomDoor(room) + label(room)),
    isGround ? doorway(`matrix(1 0 0 -1 ${frontDoor} ${depth})`, WALL, HALL) : "",
    caption(isGround ? "Hall" : "Landing", ...passage, isGround ? 0.24 : 0.21, "#566170"),
  ];
  const [pixelsWide, pixelsHigh] = [width, depth].map((side) =>
    Math.round((side + 2 * MARGIN) * PIXELS_PER_METRE),
  );
  const scaled = `<g transform="scale(${PIXELS_PER_METRE}) translate(${MARGIN} ${MARGIN})">${drawing.join("")}</g>`;
  return toBitmap(rasterise({ width: pixelsWide, height: pixelsHigh }, scaled));
}
