import { View } from "react-native";
import CompareBar from "../components/compare/CompareBar";
import Icon from "../components/ui/Icon";
import Text from "../components/ui/Text";
import Touchable from "../components/ui/Touchable";
import { TAB_BAR_HEIGHT } from "../constants/theme";

// Five labels share 320 points, so they grow less than other text, as the systems' own do.
const LABEL_SCALE_LIMIT = 1.2;

const Tab = ({ options: { title, icon, tabBarBadge, badgeMeaning }, isActive, onPress }) => {
  const tone = isActive ? "ink" : "slate";
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge} ${badgeMeaning}` : title}
      className="flex-1 items-center justify-center gap-0.5"
      onPress={onPress}
    >
      <Icon name={`${icon}-outline`} size={24} tone={tone} />
      <Text
        variant={isActive ? "tag" : "caption"}
        tone={tone}
        maxFontSizeMultiplier={LABEL_SCALE_LIMIT}
        style={{ fontSize: 11, lineHeight: 16 }}
      >
        {title}
      </Text>
      {/* After the label, so that the words on show run in the order of the tab's name. */}
      {tabBarBadge > 0 && (
        <View className="absolute left-1/2 top-0.5 ml-0.5 min-w-[18px] items-center rounded-full bg-danger px-1">
          <Text
            variant="tag"
            tone="paper"
            allowFontScaling={false}
            style={{ fontSize: 11, lineHeight: 18 }}
          >
            {tabBarBadge}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const listed = state.routes.filter(({ key }) => descriptors[key].options.isListed);
  const open = (route) => {
    // Stacks and lists listen for this to return to their top.
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  };
  return (
    <View className="bg-paper">
      <CompareBar />
      <View
        className="border-t border-hairline"
        style={{ minHeight: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
      >
        <View role="tablist" className="grow w-full max-w-page flex-row self-center">
          {listed.map((route) => (
            <Tab
              key={route.key}
              options={descriptors[route.key].options}
              isActive={route === state.routes[state.index]}
              onPress={() => open(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

export default TabBar;
