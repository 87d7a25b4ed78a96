import { Suspense } from "react";
import ErrorBoundary from "../components/ErrorBoundary";
import ScreenFrame from "./ScreenFrame";

/** Keeps one screen's failure, or its wait for code, from taking the navigator with it. */
export const screenLayout = ({ navigation, options, children }) => (
  <ScreenFrame onEscape={options.closesOnEscape ? navigation.goBack : undefined}>
    <ErrorBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  </ScreenFrame>
);
