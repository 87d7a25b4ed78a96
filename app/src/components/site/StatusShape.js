import Svg, { Path } from "react-native-svg";
import { colours, statusTones } from "../../constants/theme";

/** Each outline fills a box from (0, 0) to (w, h), and stretches for a long plot number. */
const OUTLINES = {
  available: (w, h) => {
    const r = h / 2;
    return `M${r} 0H${w - r}a${r} ${r} 0 0 1 0 ${h}H${r}a${r} ${r} 0 0 1 0 ${-h}Z`;
  },
  reserved: (w, h) => {
    const r = h / 2;
    return `M${r} 0H${w - r}L${w} ${r}L${w - r} ${h}H${r}L0 ${r}Z`;
  },
  sold: (w, h) => {
    const edge = h * 0.09;
    return `M${edge} ${edge}H${w - edge}V${h - edge}H${edge}Z`;
  },
  coming_soon: (w, h) => {
    const edge = h * 0.05;
    return `M${w / 2} 0L${w - edge} ${h * 0.34}V${h - edge}H${edge}V${h * 0.34}Z`;
  },
};

// A diamond has less room inside than the other shapes, so it is drawn beyond the same box.
const SWELL = { reserved: 1.16 };

/** A status as a shape as well as a colour: circle, diamond, square or house. */
const StatusShape = ({ status, width, height = width, rim = 0 }) => {
  const swell = height * ((SWELL[status] ?? 1) - 1);
  const [w, h] = [width + swell, height + swell];
  return (
    <Svg width={w} height={h} viewBox={`${-rim / 2} ${-rim / 2} ${w} ${h}`}>
      <Path
        d={OUTLINES[status](w - rim, h - rim)}
        fill={colours[statusTones[status]]}
        stroke={colours.paper}
        strokeWidth={rim}
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default StatusShape;
