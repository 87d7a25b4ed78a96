import { render, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { Platform, StyleSheet, View } from "react-native";
import { applyStylesheet, compileCss, toNativeStyles } from "../../test/stylesheet";
import styleOf from "./styleOf";

const css = compileCss(Platform.OS);
applyStylesheet(css);

// Tailwind also finds "classes" in plain words, such as "transform".
const names = Object.keys(toNativeStyles(css).rules).filter((name) => name.includes("-"));
const fixed = names.filter((name) => !/^[^[]\S*:/.test(name));

const styleFromNativeWind = (className) => {
  render(<View testID="styled" className={className} />);
  return (
    StyleSheet.flatten(screen.getByTestId("styled", { includeHiddenElements: true }).props.style) ??
    {}
  );
};

test("each of the app's classes gives the style that NativeWind would", () => {
  expect(fixed.length).toBeGreaterThan(200);
  for (const name of fixed)
    expect([name, styleOf(name)]).toEqual([name, styleFromNativeWind(name)]);
});

test("classes that set the same property are settled as NativeWind settles them", () => {
  const classes = fc.array(fc.constantFrom(...fixed), { maxLength: 30, size: "max" });
  fc.assert(
    fc.property(classes, (some) => {
      expect(styleOf(some.join(" "))).toEqual(styleFromNativeWind(some.join(" ")));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test("a class that depends on the screen's width is left to NativeWind", () => {
  const byWidth = names.find((name) => name.startsWith("min-["));
  expect(styleOf(`flex-1 ${byWidth}`)).toBeNull();
});
