import useNotices from "../../hooks/alerts/useNotices";
import AlertBanner from "./AlertBanner";

/** Mounted once, over the navigator. It shows arriving alerts and follows taps on them. */
const AlertListener = () => {
  const { notice, open, close } = useNotices();
  return notice ? (
    <AlertBanner key={notice.id} notice={notice} onOpen={open} onClose={close} />
  ) : null;
};

export default AlertListener;
