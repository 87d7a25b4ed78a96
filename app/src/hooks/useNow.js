import useClock from "./useClock";

const MINUTE_MS = 60_000;

const startOfMinute = (now) => Math.floor(now / MINUTE_MS) * MINUTE_MS;

/** The start of the present minute, in milliseconds. */
const useNow = () => useClock(startOfMinute);

export default useNow;
