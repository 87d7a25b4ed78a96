import { memo } from "react";
import { Text as NativeText } from "react-native";
import { colours } from "../../constants/theme";

const VARIANTS = {
  title: "text-title font-bold",
  heading: "text-heading font-bold",
  price: "text-heading font-medium",
  strong: "text-strong font-semibold",
  body: "text-body",
  label: "text-label font-medium",
  caption: "text-caption",
  tag: "text-tag font-semibold",
};

/** All text in the app. `variant` sets size and weight; `tone` is a colour token. */
const Text = ({ variant = "body", tone = "ink", className = "", style, ...props }) => (
  <NativeText
    {...props}
    className={`font-inter min-w-0 ${VARIANTS[variant]} ${className}`}
    style={{ color: colours[tone], ...style }}
  />
);

export default memo(Text);
