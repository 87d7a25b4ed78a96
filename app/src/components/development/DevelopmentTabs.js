import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { moveFocusTo } from "../../services/screenReader/keyboardFocus";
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

/** Overview draws its own copy of the tabs, so with `takesFocus` the keyboard follows the choice. */
const DevelopmentTabs = ({ tab, takesFocus, onChoose }) => {
  const row = useRef(null);
  // With large text the five no longer fit, and a link may open one of the last.
  const revealChosen = () => {
    if (Object.keys(LABELS).indexOf(tab) > 2) row.current.scrollToEnd({ animated: false });
  };
  return (
    <View className="w-full max-w-page self-center border-b border-hairline">
      <ScrollView
        ref={row}
        onContentSizeChange={revealChosen}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-2">
          {Object.entries(LABELS).map(([name, label]) => (
            <Touchable
              key={name}
              ref={takesFocus && name === tab ? moveFocusTo : undefined}
              role="tab"
              aria-selected={name === tab}
              className={`min-h-11 grow items-center justify-center border-b-2 px-1 min-[390px]:px-2 ${name === tab ? "border-ink" : "border-transparent"}`}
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
};

export default DevelopmentTabs;
