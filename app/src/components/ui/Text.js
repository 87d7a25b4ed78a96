import { memo } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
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

const TONES = StyleSheet.create(
  Object.fromEntries(Object.entries(colours).map(([tone, color]) => [tone, { color }])),
);

const HEADING_VARIANTS = { 1: "title", 2: "heading" };

/**
 * All text in the app. `variant` sets size and weight, and `tone` is a colour token. A "note" is a
 * grey caption, such as a row's second line. With a `level`, it is a heading, by default of that size.
 */
const Text = ({ variant, tone, level, className = "", style, ...props }) => {
  const look = VARIANTS[variant ?? HEADING_VARIANTS[level] ?? "body"];
  const usualTone = variant === "note" ? "slate" : "ink";
  return (
    <NativeText
      {...(level && { role: "heading", "aria-level": level })}
      {...props}
      className={`font-inter min-w-0 ${look} ${className}`}
      style={[TONES[tone ?? usualTone], style]}
    />
  );
};

export default memo(Text);
