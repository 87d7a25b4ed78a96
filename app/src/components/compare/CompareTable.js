import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import FloorSwitch from "../plot/FloorSwitch";
import Text from "../ui/Text";
import { COMPARED_FACTS } from "./comparedFacts";
import FactCell from "./FactCell";
import HeadingCell from "./HeadingCell";
import PlanCell from "./PlanCell";
import useComparedFloors from "./useComparedFloors";
import ViewingCell from "./ViewingCell";

const TABLET_WIDTH = 600;
const GUTTER = 8;
const WIDEST_COLUMN = 320;

const Hint = ({ className = "", children }) => (
  <Text variant="note" className={`px-4 text-center ${className}`}>
    {children}
  </Text>
);

/** Laid out row by row, so that the rows stay level however tall one plot's cell grows. */
const CompareTable = ({ columns, onRemove }) => {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const shownCount = width >= TABLET_WIDTH ? 3 : 2;
  const columnWidth = Math.min(Math.floor((width - 2 * GUTTER) / shownCount), WIDEST_COLUMN);

  const floors = useComparedFloors(columns);

  const row = (key, renderCell) => (
    <View key={key} className="flex-row">
      {columns.map((column, place) => (
        <View key={column.plotId} style={{ width: columnWidth, paddingHorizontal: GUTTER }}>
          {renderCell(column, place)}
        </View>
      ))}
    </View>
  );

  return (
    <>
      {floors.labels.length > 1 && (
        <FloorSwitch labels={floors.labels} index={floors.index} onChoose={floors.choose} />
      )}
      {columns.length > shownCount && <Hint>Swipe across for the third plot</Hint>}
      {columns.length === 1 && <Hint>Add another plot to see them side by side</Hint>}
      <ScrollView
        horizontal
        snapToInterval={columnWidth}
        decelerationRate="fast"
        contentContainerStyle={{ flexGrow: 1, justifyContent: "center", paddingHorizontal: GUTTER }}
      >
        <View>
          {row("heading", (column) => (
            <HeadingCell column={column} onRemove={() => onRemove(column.plotId)} />
          ))}
          {row("plan", (column, place) => (
            <PlanCell column={column} {...floors.cellProps(place)} />
          ))}
          {COMPARED_FACTS.map((fact) =>
            row(fact.name, (column) => <FactCell fact={fact} column={column} />),
          )}
          {row("viewing", (column) => (
            <ViewingCell column={column} />
          ))}
        </View>
      </ScrollView>
      {floors.isScaled && (
        <Hint className="pt-4">Plans are sized by floor area, and are not exactly to scale.</Hint>
      )}
    </>
  );
};

export default CompareTable;
