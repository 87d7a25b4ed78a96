import { lazy } from "react";
import AfterFirstFrame from "../ui/AfterFirstFrame";

/**
 * A component that the browser downloads when it is first shown. Deferred, because React holds a
 * Suspense fallback for 300 ms, even if the code is at hand.
 */
const onDemand = (load) => {
  const Loaded = lazy(load);
  const OnDemand = (props) => (
    <AfterFirstFrame>
      <Loaded {...props} />
    </AfterFirstFrame>
  );
  return OnDemand;
};

export default onDemand;
