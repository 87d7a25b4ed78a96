import { StyleSheet } from "nativewind";

/** A class that always sets the same plain values, as its place in the stylesheet and those values. */
const readFixed = ({ n: [rule, ...others] = [], warnings: _, ...triggers }) => {
  const { s: [order] = [], d: declarations, ...conditions } = rule ?? {};
  const isPlain = ([values, ...path]) => path.length === 0 && values.constructor === Object;
  const isFixed =
    Object.keys({ ...triggers, ...conditions }).length === 0 &&
    others.length === 0 &&
    declarations?.every(isPlain);
  return isFixed ? { order, values: declarations.flat() } : null;
};

/**
 * The style that NativeWind compiled for these classes. It is null if any of them depends on
 * something that can change, such as the screen's width.
 */
const styleOf = (className) => {
  const rules = className
    .split(/\s+/)
    .map((name) => StyleSheet.getGlobalStyle(name))
    .filter(Boolean)
    .map(readFixed);
  if (rules.includes(null)) return null;
  // As in CSS, a class that comes later in the stylesheet wins.
  rules.sort((a, b) => a.order - b.order);
  return Object.assign({}, ...rules.flatMap(({ values }) => values));
};

export default styleOf;
