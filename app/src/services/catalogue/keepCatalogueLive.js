import ApiError from "../api/ApiError";
import { getConnection, noteFailure, noteStream, subscribeToConnection } from "../api/connection";
import createRetry from "../api/createRetry";
import { onStreamEvent, openEventStream } from "../api/eventStream";
import watchNetwork from "../api/watchNetwork";
import { confirmPrices, getCatalogue, subscribeToCatalogue, updateCatalogue } from "./cache";
import keepPlansCurrent from "./keepPlansCurrent";
import { mergeSync } from "./merge";
import { syncCatalogue, syncCatalogueUnless } from "./queries";
import syncAtReleases from "./syncAtReleases";

/** Failures further apart than this are separate outages, each retried promptly. */
const OUTAGE_GAP_MS = 60_000;

const hasReached = (position) => {
  const { epoch, cursor, version } = getCatalogue();
  return cursor !== null && epoch === position.epoch && version >= position.version;
};

const followStream = () => {
  let position = null;
  const isCurrent = () => position !== null && hasReached(position);

  const moveTo = (next) => {
    position = { epoch: next.epoch, cursor: next.cursor, version: next.version };
    if (isCurrent()) confirmPrices();
    else noteStream(false);
    syncCatalogueUnless(() => position === null || isCurrent());
  };

  const applyChange = (change) => {
    const leavesNoGap = change.since === position?.cursor && isCurrent();
    if (leavesNoGap && change.epoch === position.epoch && !change.reset) {
      updateCatalogue((catalogue) => mergeSync(catalogue, change));
    }
    moveTo(change);
  };

  const stops = [
    onStreamEvent("hello", moveTo),
    onStreamEvent("plots", applyChange),
    onStreamEvent("ping", () => position && moveTo(position)),
    onStreamEvent("closed", () => {
      position = null;
      noteStream(false);
    }),
    subscribeToCatalogue(() => noteStream(isCurrent())),
  ];
  const close = openEventStream();
  return () => [close, ...stops].forEach((stop) => stop());
};

/** While the offline banner shows, tries again until the server answers. */
const retryAfterFailures = () => {
  const retry = createRetry(syncCatalogue);
  let failedAt = 0;
  let seen = null;
  const unsubscribe = subscribeToConnection(() => {
    const { failure } = getConnection();
    if (failure === seen) return;
    seen = failure;
    if (!failure) return retry.cancel();
    if (Date.now() - failedAt > OUTAGE_GAP_MS) retry.reset();
    failedAt = Date.now();
    retry.later();
  });
  return () => [unsubscribe, retry.stop].forEach((stop) => stop());
};

/** Syncs, streams and recovers from outages until the returned function is called. */
const keepCatalogueLive = () => {
  let hadNetwork = true;
  let stopStream = followStream();
  const stopRetrying = retryAfterFailures();
  const stopPlans = keepPlansCurrent();
  const stopReleases = syncAtReleases();
  syncCatalogue();

  const stopWatching = watchNetwork((hasNetwork) => {
    if (hasNetwork === hadNetwork) return;
    hadNetwork = hasNetwork;
    // The old socket is dead, though it may take a minute to find that out.
    stopStream();
    stopStream = followStream();
    if (hasNetwork) syncCatalogueUnless(() => !getConnection().failure);
    else noteFailure(new ApiError());
  });

  return () =>
    [stopWatching, stopRetrying, stopPlans, stopReleases, stopStream].forEach((stop) => stop());
};

export default keepCatalogueLive;
