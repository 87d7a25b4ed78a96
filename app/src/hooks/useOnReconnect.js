import { useEffect } from "react";
import { onReconnect } from "../services/api/connection";

/** Calls `handler` each time the app goes from offline to online. It causes no render itself. */
const useOnReconnect = (handler) => useEffect(() => onReconnect(handler), [handler]);

export default useOnReconnect;
