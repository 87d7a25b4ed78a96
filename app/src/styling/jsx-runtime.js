// A release build's JSX compiles to these calls (see babel.config.js). NativeWind's own would wrap
// every view and text in a component that works out its style afresh, a third of a screen's cost.
import { cssInterop } from "nativewind";
import { Pressable, ScrollView, Text, TextInput, View } from "react-native";
import { jsx as createPlain } from "react/jsx-runtime";
import styleOf from "./styleOf";

const STYLE_PROPS = { className: "style", contentContainerClassName: "contentContainerStyle" };

// In this order, so that an app which has shown no field has not loaded one.
const takesClasses = (type) =>
  type === View || type === Text || type === Pressable || type === ScrollView || type === TextInput;

const styles = new Map();

/** Always the same object too, by which react-native-web remembers what it made of a style. */
const knownStyleOf = (className) => {
  if (!styles.has(className)) styles.set(className, styleOf(className));
  return styles.get(className);
};

const watchers = new Map();

/** NativeWind's version of a component, which follows whatever its classes depend on. */
const watching = (type) => {
  if (!watchers.has(type)) watchers.set(type, cssInterop(type, STYLE_PROPS));
  return watchers.get(type);
};

const joined = (fromClasses, own) => (own ? [fromClasses, own] : fromClasses);

export const jsx = (type, props, key) => {
  const hasClasses = "className" in props || "contentContainerClassName" in props;
  if (!hasClasses || !takesClasses(type)) return createPlain(type, props, key);

  const { className, contentContainerClassName, ...styled } = props;
  const outer = className && knownStyleOf(className);
  const inner = contentContainerClassName && knownStyleOf(contentContainerClassName);
  if (outer === null || inner === null) return createPlain(watching(type), props, key);
  if (outer) styled.style = joined(outer, props.style);
  if (inner) styled.contentContainerStyle = joined(inner, props.contentContainerStyle);
  return createPlain(type, styled, key);
};

export { Fragment } from "react";
export { jsx as jsxs };
