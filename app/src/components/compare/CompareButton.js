import { useNavigation } from "@react-navigation/native";
import useCompare from "../../hooks/useCompare";
import { MOST_COMPARED } from "../../redux/slices/compareSlice";
import { showToast } from "../../services/toast";
import RoundButton from "../ui/RoundButton";
import outsidePreview from "../page/outsidePreview";

/** `isInList` names the plot too, to tell one row's button from the next. */
const CompareButton = ({ plot, isInList }) => {
  const navigation = useNavigation();
  const { plotIds, isFull, add, remove } = useCompare();
  const isCompared = plotIds.includes(plot.id);
  const which = isInList ? ` plot ${plot.plotNumber}` : "";

  const toggle = () => {
    if (isCompared) {
      remove(plot.id);
    } else if (isFull) {
      showToast(`You can compare up to ${MOST_COMPARED} plots. Remove one first.`, {
        action: { label: "View", onPress: () => navigation.navigate("Compare") },
      });
    } else {
      add(plot.id);
    }
  };

  return (
    <RoundButton
      label={isCompared ? `Remove${which} from compare` : `Add${which} to compare`}
      icon="swap-horizontal"
      isFilled={isCompared}
      onPress={toggle}
    />
  );
};

export default outsidePreview(CompareButton);
