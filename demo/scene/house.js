import { rectangle } from "../site/geometry.js";
import { crossGable, drawFascia, drawSoffits, drawTiles, slope } from "./roof.js";
import { addDoor, addWindow, buildWall, openWall, STOREY } from "./wall.js";

export const EAVES = 5.2;
const PITCH = 0.78;
const OVERHANG = 0.3;
const UPSTAIRS_SILL = STOREY + 0.7;

/** How far along the front wall, from its middle, the door is. */
export const doorOffset = ({ houseType, width }) => houseType.living[0] + 1.05 - width / 2;

function drawWalls(pen, lot, rise) {
  const { width, depth, finish, houseType } = lot;
  const corners = rectangle(-width / 2, 0, width, depth);
  const [front, right, back, left] = corners.map((from, index) =>
    openWall(pen, from, corners[(index + 1) % 4]),
  );
  for (const side of [right, left].filter(Boolean)) {
    buildWall(side, finish, EAVES, rise);
    addWindow(side, finish, depth / 2, UPSTAIRS_SILL, 0.7, 1.1);
  }
  if (back) {
    buildWall(back, finish, EAVES);
    addWindow(back, finish, width * 0.7, 0.15, 2.2, 2);
    addWindow(back, finish, width * 0.25, 1, 1.2, 1.1);
    for (const part of [0.25, 0.7]) addWindow(back, finish, width * part, UPSTAIRS_SILL, 1.3, 1.2);
  }
  if (front) {
    const door = doorOffset(lot) + width / 2;
    const rooms = [
      0.3 + houseType.living[0] / 2,
      ...(width - door > 3 ? [(width + door + 1) / 2] : []),
    ];
    buildWall(front, finish, EAVES);
    addDoor(front, finish, door);
    addWindow(front, finish, door + 0.15, UPSTAIRS_SILL + 0.2, 0.8, 1);
    for (const middle of rooms) {
      addWindow(front, finish, middle, 0.8, 1.8, 1.4);
      addWindow(front, finish, middle, UPSTAIRS_SILL, 1.7, 1.2);
    }
    front.rect(width - 0.22, 0, 0.07, EAVES, "#30363d");
  }
}

function drawBody(pen, lot) {
  const { width, depth, finish, houseType } = lot;
  const rise = (depth / 2) * PITCH;
  const ends = [-width / 2 - (houseType.isPaired ? 0.02 : OVERHANG), width / 2 + OVERHANG];
  const ridge = ends.map((x) => [x, depth / 2, EAVES + rise + 0.2]);
  const slopes = [-1, 1].map((side) => {
    const eaves = ends.map((x) => [x, depth / 2 + side * (depth / 2 + OVERHANG), EAVES]);
    return slope([...eaves, ridge[1], ridge[0]], [0, side * PITCH, 1]);
  });
  drawSoffits(pen, slopes, finish);
  drawWalls(pen, lot, rise);
  drawTiles(pen, slopes, finish);
  for (const { corners, normal } of slopes) {
    drawFascia(pen, corners[0], corners[1], finish.frame, [0, normal[1], 0]);
    drawFascia(pen, corners[0], corners[3], finish.frame, [-1, 0, 0]);
    drawFascia(pen, corners[1], corners[2], finish.frame, [1, 0, 0]);
  }
  const stack = [width / 2 - 1.3, depth / 2 - 0.3, EAVES + rise];
  pen.box(stack, [0.85, 0.6, 1.1], finish.isBrick ? finish.wall : "#b56c4e");
  pen.box([stack[0] - 0.06, stack[1] - 0.06, stack[2] + 1.1], [0.97, 0.72, 0.12], "#d9cfbc");
  pen.box([stack[0] + 0.3, stack[1] + 0.18, stack[2] + 1.22], [0.24, 0.24, 0.36], "#b9633f");
}

/** A wing under its own gable: two storeys high, or one for a bay window. */
function drawWing(pen, { width, finish, houseType }) {
  const isBay = houseType.front === "bay";
  const inset = isBay ? 0.6 : 0;
  const [left, right] = [-width / 2 + inset, -width / 2 + houseType.living[0] + 0.3 - inset / 2];
  const [front, eaves] = isBay ? [-0.7, 2.45] : [-0.5, EAVES];
  const rise = ((right - left) / 2) * (isBay ? 0.4 : 0.9);
  const roof = crossGable({
    left: left - 0.25,
    right: right + 0.25,
    front: front - 0.25,
    eaves,
    rise: rise + 0.2,
    eavesBack: isBay ? 0 : -OVERHANG,
    ridgeBack: isBay ? 0 : (rise + 0.2) / PITCH - OVERHANG,
  });
  const cheeks = [
    openWall(pen, [left, 0], [left, front]),
    openWall(pen, [right, front], [right, 0]),
  ];
  const face = openWall(pen, [left, front], [right, front]);
  const eavesOnly = roof.slopes.map(({ corners, normal }) =>
    slope(
      corners.map(([x, y, z]) => [x, Math.min(y, 0), z]),
      normal,
    ),
  );
  drawSoffits(pen, eavesOnly, finish);
  for (const cheek of cheeks.filter(Boolean)) buildWall(cheek, finish, eaves);
  if (face) {
    buildWall(face, finish, eaves, rise);
    addWindow(face, finish, face.length / 2, 0.7, Math.min(2.4, face.length - 0.5), 1.45);
    if (!isBay) addWindow(face, finish, face.length / 2, UPSTAIRS_SILL, 1.8, 1.3);
    if (!isBay) addWindow(face, finish, face.length / 2, EAVES + 0.3, 0.45, 0.6);
  }
  roof.drawTop(pen, finish);
}

function drawPorch(pen, lot) {
  const door = doorOffset(lot);
  const [left, right] = [door - 0.85, door + 0.85];
  const roof = crossGable({
    left,
    right,
    front: -0.9,
    eaves: 2.45,
    rise: 0.7,
    eavesBack: 0,
    ridgeBack: 0,
  });
  pen.box([left + 0.1, -0.9, 0], [1.5, 0.9, 0.12], "#d9d2c3");
  drawSoffits(pen, roof.slopes, lot.finish);
  for (const x of [left + 0.08, right - 0.18])
    pen.box([x, -0.85, 0.12], [0.1, 0.1, 2.2], lot.finish.frame);
  pen.surface(
    [
      [left, -0.85, 2.3],
      [right, -0.85, 2.3],
      [door, -0.85, 3.05],
    ],
    lot.finish.frame,
    [0, -1, 0],
  );
  roof.drawTop(pen, lot.finish);
}

export function house(lot) {
  const { width, depth, houseType } = lot;
  const footprint = rectangle(-width / 2, 0, width, depth);
  const ridge = [-width / 2, width / 2].map((x) => [x, depth / 2, EAVES + (depth / 2) * PITCH]);
  return {
    ...lot,
    centre: [0, depth / 2],
    solids: [[...footprint, ...footprint.map((corner) => [...corner, EAVES]), ...ridge]],
    draw(pen) {
      const additions = houseType.front === "canopy" ? [drawPorch] : [drawPorch, drawWing];
      if (pen.eye[0] > doorOffset(lot)) additions.reverse();
      const parts = pen.eye[1] < 0 ? [drawBody, ...additions] : [...additions, drawBody];
      for (const drawPart of parts) drawPart(pen, lot);
    },
  };
}
