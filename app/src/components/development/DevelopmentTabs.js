import { ScrollView, View } from "react-native";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const LABELS = {
  overview: "Overview",
  site: "Site view",
  tours: "Tours",
  nearby: "Nearby",
  contact: "Contact",
};

/** A link may name any tab, or none. */
export const knownTab = (name) => (Object.keys(LABELS).includes(name) ? name : "overview");

const DevelopmentTabs = ({ tab, onChoose }) => (
  <View className="w-full max-w-page self-center border-b border-hairline">
    {/* With large text the five no longer fit, and scroll. */}
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
      <View role="tablist" className="grow flex-row px-2">
        {Object.entries(LABELS).map(([name, label]) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === tab}
            className={`min-h-11 grow items-center justify-center border-b-2 px-1 ${name === tab ? "border-ink" : "border-transparent"}`}
            onPress={() => onChoose(name)}
          >
            <Text variant="label" tone={name === tab ? "ink" : "slate"}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  </View>
);

export default DevelopmentTabs;
