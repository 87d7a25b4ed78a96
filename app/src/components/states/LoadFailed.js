import EmptyState from "./EmptyState";

/** For a failed request with no saved copy to show instead. `what` is, say, "this plot". */
const LoadFailed = ({ what, onRetry, isRetrying }) => (
  <EmptyState
    icon="cloud-offline-outline"
    title={`We couldn’t load ${what}`}
    message="Check your connection, then try again."
    action={{ label: "Retry", onPress: () => onRetry(), isBusy: isRetrying }}
  />
);

export default LoadFailed;
