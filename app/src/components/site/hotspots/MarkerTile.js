import { memo } from "react";
import { Text } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colours, statusTones } from "../../../constants/theme";
import { statusOutline } from "./statusOutline";

const DIMMED_OPACITY = 0.4;
const RIM = 1.5;
const LABEL_SHARE = 0.43;
/** Room for the rim, and for a diamond's points. */
const OVERHANG = 6;

const boxAround = (markers) => {
  const reach = Math.ceil(Math.max(...markers.map(({ width }) => width)) / 2) + OVERHANG;
  const [xs, ys] = [markers.map(({ x }) => x), markers.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs) - reach, Math.min(...ys) - reach];
  return {
    left,
    top,
    width: Math.max(...xs) + reach - left,
    height: Math.max(...ys) + reach - top,
  };
};

const shapesOf = (markers, box, isDimmed) => {
  const paths = {};
  for (const marker of markers) {
    if (marker.isDimmed !== isDimmed) continue;
    const { plot, x, y, width, height } = marker;
    const outline = statusOutline(plot.status, { x: x - box.left, y: y - box.top, width, height });
    paths[plot.status] = (paths[plot.status] ?? "") + outline;
  }
  const opacity = isDimmed ? DIMMED_OPACITY : 1;
  return Object.entries(paths).map(([status, path]) => (
    <Path
      key={status}
      d={path}
      fill={colours[statusTones[status]]}
      fillOpacity={opacity}
      stroke={colours.paper}
      strokeOpacity={opacity}
      strokeWidth={RIM}
      strokeLinejoin="round"
    />
  ));
};

const labelOf = ({ plot, label, x, y, width, height, isDimmed }) => (
  <Text
    key={plot.id}
    testID={`${label === plot.plotNumber ? "hotspot" : "block"}-${plot.plotNumber}`}
    allowFontScaling={false}
    style={{
      position: "absolute",
      left: x - width / 2 - OVERHANG,
      top: y - height / 2,
      width: width + 2 * OVERHANG,
      lineHeight: height,
      textAlign: "center",
      fontFamily: "Inter",
      fontWeight: "600",
      fontSize: height * LABEL_SHARE,
      color: isDimmed ? colours.ink : colours.paper,
      opacity: isDimmed ? DIMMED_OPACITY : 1,
    }}
  >
    {label}
  </Text>
);

/** Neighbouring markers in few views: one path for all the shapes of a colour, and their labels. */
const MarkerTile = ({ markers }) => {
  const box = boxAround(markers);
  const { left, top, width, height } = box;
  return (
    <>
      <Svg testID="marker-tile" {...{ width, height }} style={{ position: "absolute", left, top }}>
        {shapesOf(markers, box, true)}
        {shapesOf(markers, box, false)}
      </Svg>
      {markers.filter(({ label }) => label !== null).map(labelOf)}
    </>
  );
};

const looksAlike = (a, b) =>
  a.x === b.x &&
  a.y === b.y &&
  a.label === b.label &&
  a.isDimmed === b.isDimmed &&
  a.plot.id === b.plot.id &&
  a.plot.status === b.plot.status;

export default memo(
  MarkerTile,
  ({ markers: before }, { markers: now }) =>
    before.length === now.length && before.every((marker, index) => looksAlike(marker, now[index])),
);
