// Lays a committed tree out with Yoga, from scratch each time: simple, and far slower than a phone.
import Yoga from "yoga-layout";
import { wrapText } from "./text.js";

const config = Yoga.Config.create();
// React Native keeps Yoga's old mistakes switched on.
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(3);

const constant = (prefix, value) => Yoga[`${prefix}_${value.toUpperCase().replaceAll("-", "_")}`];
const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

const STYLES = new Map([
  ["flexDirection", (yoga, value) => yoga.setFlexDirection(constant("FLEX_DIRECTION", value))],
  ["flexWrap", (yoga, value) => yoga.setFlexWrap(value === "wrap" ? 1 : 0)],
  ["justifyContent", (yoga, value) => yoga.setJustifyContent(constant("JUSTIFY", value))],
  ["alignItems", (yoga, value) => yoga.setAlignItems(constant("ALIGN", value))],
  ["alignSelf", (yoga, value) => yoga.setAlignSelf(constant("ALIGN", value))],
  ["alignContent", (yoga, value) => yoga.setAlignContent(constant("ALIGN", value))],
  ["position", (yoga, value) => yoga.setPositionType(constant("POSITION_TYPE", value))],
  ["overflow", (yoga, value) => yoga.setOverflow(constant("OVERFLOW", value))],
  ["display", (yoga, value) => yoga.setDisplay(constant("DISPLAY", value))],
  ["gap", (yoga, value) => yoga.setGap(Yoga.GUTTER_ALL, value)],
  ["columnGap", (yoga, value) => yoga.setGap(Yoga.GUTTER_COLUMN, value)],
  ["rowGap", (yoga, value) => yoga.setGap(Yoga.GUTTER_ROW, value)],
  ["inset", (yoga, value) => yoga.setPosition(Yoga.EDGE_ALL, value)],
]);
for (const name of [
  ...["width", "height", "minWidth", "minHeight", "maxWidth", "maxHeight"],
  ...["flex", "flexGrow", "flexShrink", "flexBasis", "aspectRatio"],
]) {
  STYLES.set(name, (yoga, value) => yoga[`set${capitalised(name)}`](value));
}
for (const side of [
  "",
  "Top",
  "Bottom",
  "Left",
  "Right",
  "Horizontal",
  "Vertical",
  "Start",
  "End",
]) {
  const edge = constant("EDGE", side || "all");
  STYLES.set(`margin${side}`, (yoga, value) => yoga.setMargin(edge, value));
  STYLES.set(`padding${side}`, (yoga, value) => yoga.setPadding(edge, value));
  STYLES.set(`border${side}Width`, (yoga, value) => yoga.setBorder(edge, value));
  if (!side) continue;
  STYLES.set(side.toLowerCase(), (yoga, value) => {
    // A scroll view's `horizontal` is not a position.
    if (typeof value !== "boolean") yoga.setPosition(edge, value);
  });
}

const measurerOf = ({ name, node, props }, fontScale) => {
  if (name === "RCTText") {
    return (width, mode) =>
      wrapText(node, mode === Yoga.MEASURE_MODE_UNDEFINED ? 1e5 : width, fontScale);
  }
  if (/TextInput/.test(name)) {
    return () => ({ width: 20, height: (props.lineHeight ?? 19) * fontScale });
  }
  return /Switch$/.test(name) ? () => ({ width: 51, height: 31 }) : null;
};

/**
 * Gives a box for each node, parents first. `x` and `y` are measured from the parent, and `pageX`
 * and `pageY` from the window. Neither includes transforms.
 */
export const layOut = (roots, { screen, report }) => {
  const boxes = [];
  const yogaNodes = new Map();

  const build = (node, parent, parentYoga) => {
    const { view } = node;
    const props = { ...node.props, ...view.nativeProps, ...view.animatedProps };
    const box = { name: view.name, node, view, props, parent, children: [] };
    const yoga = Yoga.Node.create(config);
    parentYoga.insertChild(yoga, parentYoga.getChildCount());
    yogaNodes.set(box, yoga);
    boxes.push(box);

    for (const [name, value] of Object.entries(props)) {
      try {
        if (value != null) STYLES.get(name)?.(yoga, value);
      } catch {
        report(`style ${name}`, value);
      }
    }
    if (/ModalHostView/.test(box.name)) {
      yoga.setPositionType(Yoga.POSITION_TYPE_ABSOLUTE);
      yoga.setWidth(screen.width);
      yoga.setHeight(screen.height);
    }
    const measure = measurerOf(box, screen.fontScale);
    if (measure) yoga.setMeasureFunc(measure);
    else box.children = node.children.map((child) => build(child, box, yoga));
    return box;
  };

  const window = Yoga.Node.create(config);
  window.setWidth(screen.width);
  window.setHeight(screen.height);
  for (const root of roots) build(root, null, window);
  window.calculateLayout(screen.width, screen.height);

  for (const box of boxes) {
    const { left: x, top: y, width, height } = yogaNodes.get(box).getComputedLayout();
    const [pageX, pageY] = [(box.parent?.pageX ?? 0) + x, (box.parent?.pageY ?? 0) + y];
    Object.assign(box, { x, y, width, height, pageX, pageY });
  }
  window.freeRecursive();
  return boxes;
};
