import { formatDayAndTime } from "@new-homes/domain/formats/countdown";
import useClock from "../useClock";
import useWaiting from "./useWaiting";

/**
 * What buyers are told of a release that the device holds as waiting. Once its time has passed, only
 * the server can say that it happened, so the words claim no more than that it was due.
 */
const useReleaseWords = (at) => {
  const when = useClock((now) => formatDayAndTime(at, now));
  const isDue = useClock((now) => now >= Date.parse(at));
  const { error } = useWaiting(isDue);
  if (!isDue) return { title: `New homes released ${when}` };
  return error
    ? { title: `New homes were due ${when}`, note: "Reconnect to see if they are on sale." }
    : { title: `New homes due ${when}`, note: "Checking for the prices…" };
};

export default useReleaseWords;
