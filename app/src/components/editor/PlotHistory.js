import { PLOT_STATUS_LABELS } from "@new-homes/domain/plots/plotStatus";
import { formatMoment } from "@new-homes/domain/formats/ukTime";
import { dotted } from "@new-homes/domain/formats/words";
import { View } from "react-native";
import { usePlotHistory } from "../../hooks/editor/useEditorData";
import useNow from "../../hooks/useNow";
import { editorPriceLabel } from "../../services/editor/labels";
import ValueRow from "../lists/ValueRow";
import Pending from "./Pending";

const PlotHistory = ({ plotId }) => {
  const query = usePlotHistory(plotId);
  const now = useNow();
  if (!query.data) return <Pending query={query} what="the history" />;
  return (
    <View>
      {query.data.map((entry, index) => (
        <ValueRow
          key={index}
          label={dotted(PLOT_STATUS_LABELS[entry.status], editorPriceLabel(entry))}
          value={formatMoment(entry.changedAt, now)}
          detail={entry.changedBy}
        />
      ))}
    </View>
  );
};

export default PlotHistory;
