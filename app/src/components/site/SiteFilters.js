import { ScrollView, View } from "react-native";
import { softShadow } from "../../constants/theme";
import Chip from "../ui/Chip";
import { filterMenus } from "./filterMenus";

/** A row of menus that open in place, so that the plan answers each choice in full view. */
const SiteFilters = ({ plots, filters, onChange, openName, onOpen, isFloating, children }) => {
  const menus = filterMenus(plots, filters);
  const openMenu = menus.find((menu) => menu.name === openName);
  return (
    <>
      <View className="flex-row items-center pr-3.5">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-1.5 py-2 pl-4 pr-2"
        >
          {menus.map(({ name, summary }) => (
            <Chip
              key={name}
              role="button"
              label={summary ?? name}
              aria-label={summary ? `${name}: ${summary}` : name}
              aria-expanded={name === openName}
              icon={name === openName ? "chevron-up" : "chevron-down"}
              isChosen={summary !== null}
              isFloating={isFloating}
              onPress={() => onOpen(name === openName ? null : name)}
            />
          ))}
        </ScrollView>
        {children}
      </View>
      {openMenu && (
        <View
          className="mx-4 mb-1 flex-row flex-wrap gap-x-2 self-start rounded-picture bg-paper px-3 py-2"
          style={softShadow}
        >
          {openMenu.options.map(({ result, ...chip }) => (
            <Chip key={chip.label} {...chip} onPress={() => onChange(result)} />
          ))}
        </View>
      )}
    </>
  );
};

export default SiteFilters;
