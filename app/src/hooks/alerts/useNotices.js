import { useCallback, useEffect, useState } from "react";
import { reportError } from "../../utils/crashes/crashReports";
import pushService from "../../services/alerts/pushService";
import * as tray from "../../services/alerts/tray";
import { onCleanUp } from "../../services/session/cleanUp";
import useOpenNotice from "./useOpenNotice";

const SHOWN_FOR_MS = 10_000;

/** The notices that arrive while the app is open, one at a time. Also follows taps on any. */
const useNotices = () => {
  const [queue, setQueue] = useState([]);
  const [notice] = queue;
  const openNotice = useOpenNotice();

  const close = useCallback(({ id }) => setQueue((all) => all.filter((n) => n.id !== id)), []);

  useEffect(() => {
    const stops = [
      pushService.onOpen((opened) => {
        close(opened);
        openNotice(opened);
      }),
      pushService.onReceive((received) => setQueue((all) => [...all, received])),
      onCleanUp(() => setQueue([])),
    ];
    return () => stops.forEach((stop) => stop());
  }, [close, openNotice]);

  // One that is not also in the system's list would be lost, so it stays until it is closed.
  useEffect(() => {
    if (!notice?.isInTray) return;
    const timer = setTimeout(close, SHOWN_FOR_MS, notice);
    return () => clearTimeout(timer);
  }, [notice, close]);

  const open = () => {
    close(notice);
    openNotice(notice);
    tray.dismiss(notice).catch((error) => reportError(error, "dismissing a notification"));
  };

  return { notice, open, close: () => close(notice) };
};

export default useNotices;
