import { secondsUntilResend } from "@new-homes/domain/viewings";
import { useSyncExternalStore } from "react";
import { useSelector } from "react-redux";
import { selectLastSentAt } from "../../redux/slices/viewingsSlice";
import { subscribeToClock } from "../../services/clock";

/** Counts down the seconds until another viewing request may be sent. */
const useResendWait = () => {
  const lastSentAt = useSelector(selectLastSentAt);
  return useSyncExternalStore(subscribeToClock, () => secondsUntilResend(lastSentAt, Date.now()));
};

export default useResendWait;
