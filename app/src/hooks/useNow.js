import { useSyncExternalStore } from "react";
import { subscribeToClock } from "../services/clock";

const MINUTE_MS = 60_000;

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The start of the present minute, in milliseconds. */
const useNow = () => useSyncExternalStore(subscribeToClock, thisMinute);

export default useNow;
