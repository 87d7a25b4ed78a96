// Draws laid-out boxes as HTML, in which a browser has nothing left to lay out.
import { MAP_VIEW } from "./fabric.js";
import { wrapText } from "./text.js";

const escaped = (text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
const px = (length = 0) => `${length}px`;

/** Colours arrive as ARGB numbers, which react-native-svg wraps once more. */
const colour = (value) => {
  if (value?.payload !== undefined) return colour(value.payload);
  if (typeof value !== "number") return value;
  const [alpha, ...rgb] = [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);
  return `rgba(${rgb},${alpha / 255})`;
};

const element = (tag, styles, inner = "", attributes = "") => {
  const rules = Object.entries(styles).filter(([, value]) => value != null && value !== false);
  const css = rules.map((rule) => rule.join(":")).join(";");
  return `<${tag} style="${css}" ${attributes}>${inner}</${tag}>`;
};

const transformOf = (steps) =>
  steps
    .flatMap(Object.entries)
    .map(([name, value]) => {
      const isLength = /translate|perspective/.test(name) && typeof value === "number";
      return `${name}(${isLength ? px(value) : value})`;
    })
    .join(" ");

const shapeOf = ({ name, props, children }) => {
  if (name === "RNSVGPath") {
    const styles = { fill: colour(props.fill), stroke: "#fff", "stroke-width": props.strokeWidth };
    return element("path", styles, "", `d="${props.d}"`);
  }
  if (name !== "RNSVGText") return children.map(shapeOf).join("");
  return element(
    "text",
    { fill: "#fff", "text-anchor": "middle", font: `${px(props.font.fontSize)} Inter` },
    children.map((child) => child.props.content).join(""),
    `x="${props.x[0]}" y="${props.y[0]}"`,
  );
};

const contentOf = (box, screen) => {
  const { name, props, children } = box;
  const padding = `${px(props.paddingTop)} ${px(props.paddingLeft)}`;
  if (name === "RCTText") {
    const room = box.width - (props.paddingLeft ?? 0) - (props.paddingRight ?? 0);
    const { lines, size, lineHeight } = wrapText(box.node, room, screen.fontScale);
    const styles = {
      padding,
      font: `${props.fontWeight ?? 400} ${px(size)}/${px(lineHeight)} ${props.fontFamily}`,
      color: colour(props.color),
      "white-space": "pre",
      "text-align": props.textAlign,
    };
    return element("div", styles, escaped(lines.map((line) => line.trimEnd()).join("\n")));
  }
  if (/ExpoImage/.test(name) && props.source?.[0]) {
    const styles = {
      width: "100%",
      height: "100%",
      "object-fit": props.contentFit,
      filter: props.blurRadius && `blur(${px(props.blurRadius)})`,
    };
    return element("img", styles, "", `src="${props.source[0].uri}"`);
  }
  if (/SvgView/.test(name)) {
    return element("svg", { position: "absolute", width: "100%", height: "100%" }, shapeOf(box));
  }
  if (/TextInput/.test(name)) {
    const text = props.text ?? "";
    const shown = props.secureTextEntry ? "•".repeat(text.length) : escaped(text);
    return element("div", { padding, font: "16px Inter" }, shown);
  }
  const drawn = children.map((child) => drawBox(child, screen));
  if (!MAP_VIEW.test(name)) return drawn.join("");
  // There is no map, so its pins stand in rows.
  const inRows = (pin, index) => {
    const [left, top] = [10 + 90 * (index % 4), 90 + 50 * Math.floor(index / 4)];
    return element("div", { position: "absolute", left: px(left), top: px(top) }, pin);
  };
  return drawn.map(inRows).join("");
};

const drawBox = (box, screen) => {
  const { name, props } = box;
  if (props.display === "none" || props.activityState === 0) return "";
  const [isModal, isSwitch] = [/ModalHostView/.test(name), /Switch$/.test(name)];
  const radii = ["TopLeft", "TopRight", "BottomRight", "BottomLeft"].map((corner) =>
    px(props[`border${corner}Radius`] ?? props.borderRadius ?? (isSwitch ? 16 : 0)),
  );
  const borderWidths = ["Top", "Right", "Bottom", "Left"].map((side) =>
    px(props[`border${side}Width`] ?? props.borderWidth ?? 0),
  );
  const borderColour = props.borderColor ?? props.borderBottomColor ?? props.borderTopColor;
  // An element of its own, since a real border would push the children along a second time.
  const border = element("div", {
    position: "absolute",
    inset: 0,
    border: `solid ${colour(borderColour) ?? "#000"}`,
    "border-width": borderWidths.join(" "),
    "border-radius": "inherit",
  });
  const styles = {
    position: isModal ? "fixed" : "absolute",
    "z-index": isModal ? 99 : (props.zIndex ?? 0),
    left: px(isModal ? 0 : box.x),
    top: px(isModal ? 0 : box.y),
    width: px(box.width),
    height: px(box.height),
    background: isSwitch ? "#aaa" : MAP_VIEW.test(name) ? "#dde" : colour(props.backgroundColor),
    opacity: props.opacity,
    overflow: /hidden|scroll/.test(props.overflow) && "hidden",
    transform: Array.isArray(props.transform) && transformOf(props.transform),
    "border-radius": radii.join(" "),
    "box-shadow": props.boxShadow && "0 1px 6px #0003",
  };
  return element("div", styles, border + contentOf(box, screen));
};

export const drawScreen = (boxes, screen) => {
  const styles = {
    position: "relative",
    display: "inline-block",
    overflow: "hidden",
    margin: "4px",
    outline: "1px solid #888",
    width: px(screen.width),
    height: px(screen.height),
    // Keeps a modal, which is fixed, inside its own screen.
    transform: "scale(1)",
  };
  const roots = boxes.filter(({ parent }) => !parent);
  return element("div", styles, roots.map((box) => drawBox(box, screen)).join(""));
};
