import { useEffect, useRef } from "react";
import { getConnection, subscribeToConnection } from "../services/api/connection";

const isOffline = () => getConnection().failure !== null;

/** Calls `handler` each time the app goes from offline to online. It causes no render itself. */
const useOnReconnect = (handler) => {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(() => {
    let wasOffline = isOffline();
    return subscribeToConnection(() => {
      const hasReconnected = wasOffline && !isOffline();
      wasOffline = isOffline();
      if (hasReconnected) latest.current();
    });
  }, []);
};

export default useOnReconnect;
