import { times } from "../random.js";
import { darken } from "../render/colour.js";

const between = (from, to, part) => from.map((value, axis) => value + (to[axis] - value) * part);
const lowered = ([x, y, z]) => [x, y, z - 0.2];

/** One pitch of a roof: its corners run along the eaves, then back along the ridge. */
export const slope = (corners, normal) => ({ corners, normal });

/** What is seen of a roof from beneath. Drawn before the walls, which cover most of it. */
export function drawSoffits(pen, slopes, finish) {
  for (const { corners } of slopes) {
    pen.fill(corners.map(lowered), pen.tone(darken(finish.frame, 0.3), [0, 0, -1]));
  }
}

export function drawTiles(pen, slopes, finish) {
  for (const { corners, normal } of slopes) {
    if (!pen.surface(corners, finish.roof, normal)) continue;
    const [eavesStart, eavesEnd, ridgeEnd, ridgeStart] = corners;
    const band = (from, to) => [
      between(eavesStart, ridgeStart, from),
      between(eavesEnd, ridgeEnd, from),
      between(eavesEnd, ridgeEnd, to),
      between(eavesStart, ridgeStart, to),
    ];
    const rows = pen.pixelsPerMetre > 22 ? 18 : 8;
    const joints = times(rows, (row) => band(row / rows, (row + 0.2) / rows));
    pen.fillAll([...joints, band(0.96, 1)], pen.tone(darken(finish.roof, 0.45), normal), 0.32);
  }
}

/** A painted board along one edge of a roof. */
export const drawFascia = (pen, from, to, colour, normal) =>
  pen.surface([from, to, lowered(to), lowered(from)], colour, normal);

/** A gabled roof whose ridge runs from the front, at `front`, back into whatever is behind it. */
export function crossGable({ left, right, front, eaves, rise, eavesBack, ridgeBack }) {
  const middle = (left + right) / 2;
  const peak = [middle, front, eaves + rise];
  const slopes = [left, right].map((x) =>
    slope(
      [[x, front, eaves], [x, eavesBack, eaves], [middle, ridgeBack, eaves + rise], peak],
      [Math.sign(x - middle) * rise, 0, middle - left],
    ),
  );
  return {
    slopes,
    drawTop(pen, finish) {
      drawTiles(pen, slopes, finish);
      for (const x of [left, right])
        drawFascia(pen, [x, front, eaves], peak, finish.frame, [0, -1, 0]);
    },
  };
}
