import PlotRowsSkeleton from "../plot/PlotRowsSkeleton";
import EmptyState from "../ui/EmptyState";
import LoadFailed from "../ui/LoadFailed";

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
