import { PLOT_STATUS_LABELS } from "@new-homes/domain/plots/plotStatus";
import { ScrollView, View } from "react-native";
import { softShadow } from "../../constants/theme";
import Chip from "../ui/Chip";
import Text from "../ui/Text";
import { describeMatches } from "./useSiteFilters";

/** The flats that share a hotspot, to choose whose card is shown. */
const BlockChooser = ({ block: { plots, choices, isDimmed }, isFiltered, selected, onChoose }) => (
  <View
    testID="block-chooser"
    className="max-w-md overflow-hidden rounded-picture bg-paper pt-2"
    style={softShadow}
  >
    <Text variant="tag" tone="slate" className="px-4">
      {isFiltered
        ? `${describeMatches(isDimmed ? [] : choices, plots, "flat")} in this block`
        : `${plots.length} flats in this block`}
    </Text>
    <ScrollView horizontal role="radiogroup" contentContainerClassName="gap-1.5 px-3 pb-1">
      {choices.map((plot) => (
        <Chip
          key={plot.id}
          role="radio"
          label={`Plot ${plot.plotNumber}`}
          aria-label={`Plot ${plot.plotNumber}, ${PLOT_STATUS_LABELS[plot.status]}`}
          isChosen={plot === selected}
          onPress={() => onChoose(plot.id)}
        />
      ))}
    </ScrollView>
  </View>
);

export default BlockChooser;
