import { colours, softShadow } from "../../constants/theme";

/** The props that every bottom sheet shares: its white surface, and its contents' own roles. */
const plainSheet = {
  enableDynamicSizing: false,
  backgroundComponent: null,
  style: {
    backgroundColor: colours.paper,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    ...softShadow,
  },
  // By default a screen reader meets the sheet as one slider, and none of what is in it.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

export default plainSheet;
