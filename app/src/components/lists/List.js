import { FlashList } from "@shopify/flash-list";
import { createContext, use, useRef } from "react";
import { View } from "react-native";
import useHasAppeared from "../../hooks/useHasAppeared";
import { rowFocusProps } from "../../services/screenReader/keyboardFocus";
import { TapArea, useTapArea } from "../ui/tapGuard";

const RowCount = createContext(null);

// FlashList throws if a row's layout is reported after the list has shrunk past that row. This can
// go when github.com/Shopify/flash-list/issues/2291 is fixed.
const Cell = ({ onLayout, ...props }) => {
  const rowCount = use(RowCount);
  return (
    <View
      {...props}
      {...rowFocusProps(props.index)}
      onLayout={(event) => props.index < rowCount.current && onLayout(event)}
    />
  );
};

// Our lists re-sort as prices change, and following a row to its new place would hide the others.
const STAY_PUT = { disabled: true };

// By default the rows in view are mounted two at a time, and the whole list renders for each pair.
const FEW_PASSES = { initialDrawBatchSize: 12 };

/** FlashList, for rows that can move or leave at any moment. */
const MovingList = (props) => {
  const rowCount = useRef(0);
  // FlashList drops its layouts while rendering, so an effect would be too late.
  rowCount.current = props.data.length;
  return (
    <RowCount value={rowCount}>
      <TapArea value={useTapArea(props.data, props.keyExtractor)}>
        <FlashList
          CellRendererComponent={Cell}
          maintainVisibleContentPosition={STAY_PUT}
          overrideProps={FEW_PASSES}
          {...props}
        />
      </TapArea>
    </RowCount>
  );
};

/** FlashList mounts a screenful of rows at once, however little of the list is in view. */
const OpeningList = ({ rowsInView, ...props }) => {
  const opening = !useHasAppeared() && {
    data: props.data.slice(0, rowsInView),
    ListFooterComponent: null,
  };
  return <MovingList {...props} {...opening} />;
};

/** Given the most `rowsInView` as it opens, a list leaves the rest until its screen has appeared. */
const List = (props) => (props.rowsInView ? <OpeningList {...props} /> : <MovingList {...props} />);

export default List;
