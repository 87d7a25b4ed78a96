import BottomSheet from "@gorhom/bottom-sheet";
import { colours, softShadow } from "../../constants/theme";
import useScreenReader from "../../hooks/screenReader/useScreenReader";

export const SHEET_SURFACE = {
  backgroundColor: colours.paper,
  borderTopLeftRadius: 30,
  borderTopRightRadius: 30,
  ...softShadow,
};

/** A white bottom sheet that a screen reader can use. */
const Sheet = ({ style, ...props }) => {
  const hasScreenReader = useScreenReader();
  return (
    <BottomSheet
      enableDynamicSizing={false}
      backgroundComponent={null}
      style={[SHEET_SURFACE, style]}
      // By default a screen reader meets the sheet as one slider, and none of what is in it.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // While its content can be dragged, the sheet undoes every scroll below its top stop.
      enableContentPanningGesture={!hasScreenReader}
      {...props}
    />
  );
};

export default Sheet;
