import { memo } from "react";
import Svg, { Path, Text } from "react-native-svg";
import { colours, statusTones } from "../../../constants/theme";

/**
 * Each outline lies in a box from `near` to `right` and `bottom`, with `r` half its height, and
 * stretches for a long plot number. `inset` evens out how large the shapes look.
 */
const SHAPES = {
  available: {
    inset: 0,
    outline: ({ near, right, r }) =>
      `M${near + r} ${near}H${right - r}a${r} ${r} 0 0 1 0 ${2 * r}H${near + r}a${r} ${r} 0 0 1 0 ${-2 * r}Z`,
  },
  reserved: {
    inset: -0.08,
    outline: ({ near, right, bottom, r }) =>
      `M${near + r} ${near}H${right - r}l${r} ${r}L${right - r} ${bottom}H${near + r}l${-r} ${-r}Z`,
  },
  sold: {
    inset: 0.08,
    outline: ({ near, right, bottom }) => `M${near} ${near}H${right}V${bottom}H${near}Z`,
  },
  coming_soon: {
    inset: 0.03,
    outline: ({ near, right, bottom, r }) =>
      `M${(near + right) / 2} ${near}L${right} ${near + r * 0.7}V${bottom}H${near}V${near + r * 0.7}Z`,
  },
};

const LABEL_SHARE = 0.4;
const HALF_DIGIT_HEIGHT = 0.365;

// No viewBox and no clip: a browser would work through each one again on every frame of a pan.
const UNCLIPPED = { overflow: "visible", flexShrink: 0 };

/** A status as a shape as well as a colour: circle, diamond, square or house. */
const StatusShape = ({ status, width, height = width, rim = 0, label }) => {
  const { inset, outline } = SHAPES[status];
  const [w, h] = [width, height].map((side) => Math.round(side - 2 * inset * height));
  const near = rim / 2;
  const fontSize = height * LABEL_SHARE;
  return (
    <Svg width={w} height={h} style={UNCLIPPED}>
      <Path
        d={outline({ near, right: w - near, bottom: h - near, r: h / 2 - near })}
        fill={colours[statusTones[status]]}
        stroke={colours.paper}
        strokeWidth={rim}
        strokeLinejoin="round"
      />
      {label && (
        <Text
          x={w / 2}
          y={h / 2 + fontSize * HALF_DIGIT_HEIGHT}
          textAnchor="middle"
          fill={colours.paper}
          fontFamily="Inter"
          fontWeight="600"
          fontSize={fontSize}
        >
          {label}
        </Text>
      )}
    </Svg>
  );
};

export default memo(StatusShape);
