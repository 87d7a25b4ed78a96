import { FlashList } from "@shopify/flash-list";
import { createContext, use, useRef } from "react";
import { View } from "react-native";
import { rowFocusProps } from "../../utils/keyboardFocus";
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

/** FlashList, for rows that can move or leave at any moment. */
const List = (props) => {
  const rowCount = useRef(0);
  // FlashList drops its layouts while rendering, so an effect would be too late.
  rowCount.current = props.data.length;
  return (
    <RowCount value={rowCount}>
      <TapArea value={useTapArea(props.data, props.keyExtractor)}>
        <FlashList
          CellRendererComponent={Cell}
          maintainVisibleContentPosition={STAY_PUT}
          {...props}
        />
      </TapArea>
    </RowCount>
  );
};

export default List;
