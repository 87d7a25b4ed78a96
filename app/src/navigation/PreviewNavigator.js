import { createStackNavigator } from "@react-navigation/stack";
import { useMemo } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import EditorPage from "../components/editor/EditorPage";
import Pending from "../components/editor/Pending";
import Text from "../components/ui/Text";
import PreviewContext from "../contexts/PreviewContext";
import useSession from "../hooks/account/useSession";
import { usePreview } from "../hooks/editor/useEditorData";
import { EMPTY_CATALOGUE, mergeDetail } from "../services/catalogue/merge";
import listingScreens from "./listingScreens";
import useStackProps from "./useStackProps";

const Stack = createStackNavigator();

/** The buyers' own screens over a catalogue of one draft, which is kept apart and never stored. */
const PreviewNavigator = ({ route }) => {
  const { developmentId } = route.params;
  const stackProps = useStackProps();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  const query = usePreview(developmentId);
  // Those screens would go on naming the draft in the browser's title after the session has ended.
  const draft = useSession().isEditor && !query.error?.isRefusal && query.data;
  const catalogue = useMemo(() => draft && mergeDetail(EMPTY_CATALOGUE, draft, null), [draft]);

  if (!catalogue) {
    return (
      <EditorPage title="Preview">
        <Pending query={query} what="this development" />
      </EditorPage>
    );
  }
  return (
    <PreviewContext value={catalogue}>
      <SafeAreaInsetsContext value={aboveTabBar}>
        <Stack.Navigator {...stackProps}>
          {listingScreens(Stack, { developmentId })}
        </Stack.Navigator>
      </SafeAreaInsetsContext>
      <View className="bg-reserved-wash px-4 py-2">
        <Text variant="caption" tone="reserved" className="text-center">
          A preview, without saving, sharing or alerts
        </Text>
      </View>
    </PreviewContext>
  );
};

export default PreviewNavigator;
