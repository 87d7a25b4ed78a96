import { useIsFocused } from "@react-navigation/native";
import { Suspense } from "react";
import { View } from "react-native";
import ErrorBoundary from "../components/ErrorBoundary";

/** A browser only lays one tab over another, and the keyboard would reach the one behind. */
const HiddenWhenBehind = ({ children }) => (
  <View className={useIsFocused() ? "flex-1" : "flex-1 web:invisible"}>{children}</View>
);

/** Keeps one screen's failure, or its wait for code, from taking the navigator with it. */
export const screenLayout = ({ navigation, children }) => (
  <HiddenWhenBehind>
    <ErrorBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  </HiddenWhenBehind>
);
