import { createStackNavigator } from "@react-navigation/stack";
import { useEditorSession } from "../hooks/editor/useEditorData";
import EditorDevelopmentScreen from "../screens/editor/EditorDevelopmentScreen";
import EditorHomeScreen from "../screens/editor/EditorHomeScreen";
import DetailsFormScreen, { NewDevelopmentScreen } from "../screens/editor/forms/DetailsFormScreen";
import HouseTypeFormScreen from "../screens/editor/forms/HouseTypeFormScreen";
import MediaFormScreen from "../screens/editor/forms/MediaFormScreen";
import OfferFormScreen from "../screens/editor/forms/OfferFormScreen";
import PlotFormScreen from "../screens/editor/forms/PlotFormScreen";
import ReleaseFormScreen from "../screens/editor/forms/ReleaseFormScreen";
import ReleaseTimeFormScreen from "../screens/editor/forms/ReleaseTimeFormScreen";
import SalesSuiteFormScreen from "../screens/editor/forms/SalesSuiteFormScreen";
import HouseTypesScreen from "../screens/editor/HouseTypesScreen";
import InboxScreen from "../screens/editor/InboxScreen";
import MediaScreen from "../screens/editor/MediaScreen";
import OffersScreen from "../screens/editor/OffersScreen";
import PlotsScreen from "../screens/editor/PlotsScreen";
import PriceListScreen from "../screens/editor/PriceListScreen";
import ReleasesScreen from "../screens/editor/ReleasesScreen";
import PreviewNavigator from "./PreviewNavigator";
import useStackProps from "./useStackProps";

const Stack = createStackNavigator();

/** Mounted for one editor, and kept hidden if their session expires. */
const EditorNavigator = () => {
  useEditorSession();
  return (
    <Stack.Navigator {...useStackProps()}>
      <Stack.Screen name="EditorHome" component={EditorHomeScreen} options={{ title: "Editor" }} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="NewDevelopment" component={NewDevelopmentScreen} />
      <Stack.Screen name="EditorDevelopment" component={EditorDevelopmentScreen} />
      <Stack.Screen name="DetailsForm" component={DetailsFormScreen} />
      <Stack.Screen name="SalesSuiteForm" component={SalesSuiteFormScreen} />
      <Stack.Screen name="ReleaseTimeForm" component={ReleaseTimeFormScreen} />
      <Stack.Screen name="HouseTypes" component={HouseTypesScreen} />
      <Stack.Screen name="HouseTypeForm" component={HouseTypeFormScreen} />
      <Stack.Screen name="Plots" component={PlotsScreen} />
      <Stack.Screen name="PlotForm" component={PlotFormScreen} />
      <Stack.Screen name="PriceList" component={PriceListScreen} />
      <Stack.Screen name="Releases" component={ReleasesScreen} />
      <Stack.Screen name="ReleaseForm" component={ReleaseFormScreen} />
      <Stack.Screen name="Preview" component={PreviewNavigator} />
      <Stack.Screen name="Offers" component={OffersScreen} />
      <Stack.Screen name="OfferForm" component={OfferFormScreen} />
      <Stack.Screen name="Media" component={MediaScreen} />
      <Stack.Screen name="MediaForm" component={MediaFormScreen} />
    </Stack.Navigator>
  );
};

export default EditorNavigator;
