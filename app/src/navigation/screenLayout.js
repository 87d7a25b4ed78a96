import { Suspense } from "react";
import ErrorBoundary from "../components/ErrorBoundary";

/** Keeps one screen's failure, or its wait for code, from taking the navigator with it. */
export const screenLayout = ({ navigation, children }) => (
  <ErrorBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
    <Suspense>{children}</Suspense>
  </ErrorBoundary>
);
