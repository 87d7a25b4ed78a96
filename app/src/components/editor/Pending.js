import PlotRowsSkeleton from "../plot/PlotRowsSkeleton";
import EmptyState from "../states/EmptyState";
import LoadFailed from "../states/LoadFailed";

/** Stands in for a query's data: it is loading, it failed, or the server refused it. */
const Pending = ({ query: { error, refetch, isFetching }, what }) => {
  if (!error) return <PlotRowsSkeleton />;
  if (!error.isRefusal) return <LoadFailed what={what} onRetry={refetch} isRetrying={isFetching} />;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={`We can’t show ${what}`}
      message={error.message}
    />
  );
};

export default Pending;
