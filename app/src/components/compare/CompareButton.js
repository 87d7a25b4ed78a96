import { useNavigation } from "@react-navigation/native";
import useCompare from "../../hooks/useCompare";
import { MOST_COMPARED } from "../../redux/slices/compareSlice";
import { announce } from "../../utils/announce";
import { showToast } from "../../utils/toast";
import RoundButton from "../ui/RoundButton";

const CompareButton = ({ plot }) => {
  const navigation = useNavigation();
  const { plotIds, isFull, add, remove } = useCompare();
  const isCompared = plotIds.includes(plot.id);

  const toggle = () => {
    if (isCompared) {
      remove(plot.id);
      announce("Removed from compare");
    } else if (isFull) {
      showToast(`You can compare up to ${MOST_COMPARED} plots. Remove one first.`, {
        action: { label: "View", onPress: () => navigation.navigate("Compare") },
      });
    } else {
      add(plot.id);
      announce("Added to compare");
    }
  };

  return (
    <RoundButton
      label={isCompared ? "Remove from compare" : "Add to compare"}
      icon={isCompared ? "git-compare" : "git-compare-outline"}
      tone={isCompared ? "leaf" : "ink"}
      onPress={toggle}
    />
  );
};

export default CompareButton;
