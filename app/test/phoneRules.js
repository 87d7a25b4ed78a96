import { isHiddenFromAccessibility } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

const TEXT_HOSTS = ["Text", "TextInput"];
const EMBEDDED_WEIGHTS = ["400", "500", "600", "700"];
// Icons bring their own font.
const ICON_FONT = "ionicons";

const isHost = (node) => typeof node.type === "string";

const hostsAbove = ({ parent }) =>
  parent ? [...[parent].filter(isHost), ...hostsAbove(parent)] : [];

const wordsOf = (node) => (typeof node === "string" ? node : node.children.map(wordsOf).join(""));

const isControl = ({ type, props }) =>
  Boolean(props.onClick) || ["TextInput", "RCTSwitch", "AndroidSwitch"].includes(type);

/** Each is a fault on a phone that a browser forgives, as a test of one rendered node. */
const RULES = {
  "text outside <Text>": (node) =>
    node.children.some((child) => typeof child === "string") &&
    ![node, ...hostsAbove(node)].some(({ type }) => TEXT_HOSTS.includes(type)),

  "a class that NativeWind never saw": (node) =>
    isHost(node) && Object.keys(node.props).some((name) => /className$/i.test(name)),

  "a font that is not embedded": (node) => {
    if (!TEXT_HOSTS.includes(node.type)) return false;
    if (node.type === "Text" && wordsOf(node) === "") return false;
    const { fontFamily, fontWeight = 400 } = StyleSheet.flatten(node.props.style) ?? {};
    if (fontFamily === ICON_FONT) return false;
    return fontFamily !== "Inter" || !EMBEDDED_WEIGHTS.includes(String(fontWeight));
  },

  "a control that its accessible parent hides from VoiceOver": (node) =>
    isHost(node) &&
    isControl(node) &&
    !isHiddenFromAccessibility(node) &&
    hostsAbove(node).some(({ props }) => props.accessible),
};

/** Describes each node under `root` that breaks a rule. */
export const phoneFaults = (root) =>
  Object.entries(RULES).flatMap(([fault, isBrokenBy]) =>
    root.findAll(isBrokenBy).map((node) => `${fault}: "${wordsOf(node).slice(0, 60)}"`),
  );

/** The names of the plain functions that a worklet holds, which the UI thread cannot call. */
export const plainFunctionsIn = (value, name = "", seen = new Set()) => {
  if (Object(value) !== value || value._isReanimatedSharedValue || seen.has(value)) return [];
  seen.add(value);
  // Under Jest the libraries' own worklets are replaced by plain functions.
  if (/^(scheduleOnRN|with[A-Z]\w+)$/.test(name)) return [];
  if (typeof value === "function" && !value.__workletHash) return [name];
  return Object.entries(value.__closure ?? value).flatMap(([key, held]) =>
    plainFunctionsIn(held, key, seen),
  );
};
