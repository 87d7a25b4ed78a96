import { useEffect, useRef } from "react";
import useConnection from "./useConnection";

/** Calls `handler` each time the app goes from offline to online. */
const useOnReconnect = (handler) => {
  const { isOffline } = useConnection();
  const wasOffline = useRef(isOffline);
  useEffect(() => {
    if (wasOffline.current && !isOffline) handler();
    wasOffline.current = isOffline;
  }, [isOffline, handler]);
};

export default useOnReconnect;
