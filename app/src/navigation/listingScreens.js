import DevelopmentScreen from "../screens/finding/DevelopmentScreen";
import TourScreen from "../screens/finding/TourScreen";
import FloorPlanScreen from "../screens/plots/FloorPlanScreen";
import PlotScreen from "../screens/plots/PlotScreen";
import { NARROW_BACK_SWIPE } from "./useStackProps";

/** The screens of one development, for the buyers' stack and for an editor's preview. */
const listingScreens = (Stack, initialParams) => (
  <>
    <Stack.Screen
      name="Development"
      component={DevelopmentScreen}
      initialParams={initialParams}
      options={NARROW_BACK_SWIPE}
    />
    <Stack.Screen name="Plot" component={PlotScreen} />
    <Stack.Screen
      name="FloorPlan"
      component={FloorPlanScreen}
      options={{ title: "Floor plan", closesOnEscape: true, ...NARROW_BACK_SWIPE }}
    />
    <Stack.Screen
      name="Tour"
      component={TourScreen}
      options={{ title: "Tour", closesOnEscape: true, ...NARROW_BACK_SWIPE }}
    />
  </>
);

export default listingScreens;
