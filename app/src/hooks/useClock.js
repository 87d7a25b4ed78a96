import { useSyncExternalStore } from "react";
import { subscribeToClock } from "../services/clock";

/** `read(now)`, tried each second. The component renders again only when the result changes. */
const useClock = (read) => useSyncExternalStore(subscribeToClock, () => read(Date.now()));

export default useClock;
