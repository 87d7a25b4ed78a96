import { iconOf } from "@new-homes/domain/alerts/notices";
import { formatMoment } from "@new-homes/domain/formats/ukTime";
import useOpenNotice from "../../hooks/alerts/useOpenNotice";
import useNow from "../../hooks/useNow";
import MenuRow from "../lists/MenuRow";

/** A past alert, with its time, since a price in it may have moved on. */
const AlertRow = ({ alert }) => {
  const now = useNow();
  const openNotice = useOpenNotice();
  return (
    <MenuRow
      icon={`${iconOf(alert)}-outline`}
      label={alert.title}
      detail={`${alert.body}\nAs of ${formatMoment(alert.collectedAt, now)}`}
      onPress={() => openNotice(alert)}
    />
  );
};

export default AlertRow;
