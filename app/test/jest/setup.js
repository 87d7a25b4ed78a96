import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import path from "node:path";

// Each file in test/fakes stands in for the package that it is named after.
const FAKES = path.resolve(__dirname, "../fakes");
for (const file of readdirSync(FAKES, { recursive: true })) {
  if (file.endsWith(".js")) jest.doMock(file.slice(0, -3), () => require(path.join(FAKES, file)));
}

// Nothing is laid out here, and a list with no size draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

// Generous, because only a failing test waits this long.
configure({ asyncUtilTimeout: 30_000 });

// A real server answers when it likes, outside any act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const HARMLESS_WARNINGS = [
  // React Navigation's stack reads a deprecated module on import.
  "InteractionManager has been deprecated",
  // The bottom sheet looks for a native view, and there are none here.
  "Couldn't find the scrollable node handle id",
];
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!HARMLESS_WARNINGS.some((start) => String(message).startsWith(start))) warn(message, ...rest);
};
