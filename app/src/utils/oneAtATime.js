/**
 * Wraps a task so that runs never overlap. Calls made during a run share one further run, so the
 * promise that a caller gets always belongs to a run that began after the call.
 */
const oneAtATime = (task) => {
  let last = Promise.resolve();
  let waiting = null;
  const run = () => {
    waiting = null;
    return task();
  };
  return () => (waiting ??= last = last.then(run, run));
};

export default oneAtATime;
