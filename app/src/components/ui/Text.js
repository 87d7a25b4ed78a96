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
  note: "text-caption",
  tag: "text-tag font-semibold",
};

/**
 * All text in the app. `variant` sets size and weight, and `tone` is a colour token. A "note" is a
 * grey caption, such as a row's second line. With a `level`, the text is a heading.
 */
const Text = ({ variant = "body", tone, level, className = "", style, ...props }) => (
  <NativeText
    {...(level && { role: "heading", "aria-level": level })}
    {...props}
    className={`font-inter min-w-0 ${VARIANTS[variant]} ${className}`}
    style={{ color: colours[tone ?? (variant === "note" ? "slate" : "ink")], ...style }}
  />
);

export default memo(Text);
