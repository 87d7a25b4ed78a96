import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { colours, statusTones } from "../../../constants/theme";
import { statusOutline } from "./statusOutline";

const SIDE = 12;
const DOT = { x: SIDE / 2, y: SIDE / 2, width: 10, height: 10 };

/** A status's dot, as the plan draws it, to stand beside its name. */
const StatusShape = ({ status }) => (
  <Svg width={SIDE} height={SIDE}>
    <Path d={statusOutline(status, DOT)} fill={colours[statusTones[status]]} />
  </Svg>
);

export default memo(StatusShape);
