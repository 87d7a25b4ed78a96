import { listed } from "@new-homes/domain/formats/words";
import { View } from "react-native";
import { colours } from "../../constants/theme";
import PlanButton from "../plot/PlanButton";
import Picture from "../ui/Picture";
import Text from "../ui/Text";

const absenceOf = ({ floorPlans, error }) => {
  if (!floorPlans) return error ? "Floor plans not available offline" : "Loading…";
  if (floorPlans.length === 0) return "No floor plans yet";
  return `This home has only: ${listed(floorPlans.map(({ floorLabel }) => floorLabel))}`;
};

/** `side` is the share of the cell that the drawing may fill. `onLoad` gets the drawing's size. */
const PlanCell = ({ column, floorPlan, side, onLoad }) => {
  const { plot } = column;
  if (!plot) return null;
  if (!floorPlan) {
    return (
      <View className="aspect-square items-center justify-center rounded-picture bg-mist p-3">
        <Text variant="note" className="text-center">
          {absenceOf(column)}
        </Text>
      </View>
    );
  }
  const { imageUrl, floorLabel } = floorPlan;
  const size = `${(side || 1) * 100}%`;
  return (
    <>
      <PlanButton
        key={imageUrl}
        plotId={plot.id}
        floorPlan={floorPlan}
        label={`Plot ${plot.plotNumber}, ${floorLabel} plan`}
        className="aspect-square items-center justify-center"
      >
        {(onError) => (
          <Picture
            url={imageUrl}
            size="screen"
            contentFit="contain"
            style={{ width: size, height: size, backgroundColor: colours.paper }}
            onLoad={({ source }) => onLoad(source)}
            onError={onError}
          />
        )}
      </PlanButton>
      <Text variant="note" className="py-2 text-center">
        {floorLabel}
      </Text>
    </>
  );
};

export default PlanCell;
