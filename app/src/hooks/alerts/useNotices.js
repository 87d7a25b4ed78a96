import { useCallback, useEffect, useState } from "react";
import { reportError } from "../../utils/crashes/crashReports";
import pushService from "../../services/alerts/pushService";
import { setFollowedId } from "../../services/alerts/showAlerts";
import * as tray from "../../services/alerts/tray";
import { onCleanUp } from "../../services/session/cleanUp";
import useOpenNotice from "./useOpenNotice";
import useTappedReminder from "./useTappedReminder";

const SHOWN_FOR_MS = 10_000;

const withNotice = (queue, notice) =>
  notice.isRewording
    ? queue.map((each) => (each.id === notice.id ? notice : each))
    : [...queue, notice];

/** The notices that arrive while the app is open, one at a time. Also follows taps on any. */
const useNotices = () => {
  const [queue, setQueue] = useState([]);
  const [reminder, setReminder] = useState(null);
  const [notice] = queue;
  const openNotice = useOpenNotice();

  const close = useCallback(({ id }) => setQueue((all) => all.filter((n) => n.id !== id)), []);

  const openReleased = useCallback(
    (alert) => {
      // A release that came late has an id of its own.
      setFollowedId(alert.id);
      setReminder(null);
      close(alert);
      openNotice(alert);
    },
    [close, openNotice],
  );
  const outcome = useTappedReminder(reminder, openReleased);

  useEffect(() => {
    const stops = [
      pushService.onOpen((opened) => {
        close(opened);
        setFollowedId(opened.isReminder ? opened.id : null);
        setReminder(opened.isReminder ? opened : null);
        if (!opened.isReminder) openNotice(opened);
      }),
      pushService.onReceive((received) => setQueue((all) => withNotice(all, received))),
      onCleanUp(() => {
        setQueue([]);
        setReminder(null);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [close, openNotice]);

  // One that is not also in the system's list would be lost, so it stays until it is closed.
  useEffect(() => {
    if (reminder || !notice?.isInTray) return;
    const timer = setTimeout(close, SHOWN_FOR_MS, notice);
    return () => clearTimeout(timer);
  }, [reminder, notice, close]);

  const stopFollowing = () => {
    setFollowedId(null);
    setReminder(null);
  };
  if (outcome) return { notice: outcome, open: stopFollowing, close: stopFollowing };

  const open = () => {
    close(notice);
    openNotice(notice);
    tray.dismiss(notice).catch((error) => reportError(error, "dismissing a notification"));
  };
  return { notice, open, close: () => close(notice) };
};

export default useNotices;
