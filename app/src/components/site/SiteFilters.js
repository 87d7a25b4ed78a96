import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { softShadow } from "../../constants/theme";
import { moveFocusTo } from "../../services/screenReader/keyboardFocus";
import Chip from "../ui/Chip";
import { filterMenus } from "./filterMenus";

/**
 * A row of menus that open in place, so that the plan answers each choice in full view. Under it
 * stand the `children`, with `button` at their right.
 */
const SiteFilters = ({
  plots,
  filters,
  onChange,
  openName,
  onOpen,
  isFloating,
  button,
  children,
}) => {
  const menus = filterMenus(plots, filters);
  const openMenu = menus.find((menu) => menu.name === openName);
  const opener = useRef(null);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        // No wider than its chips, or it would take the taps meant for what lies beside them.
        className="max-w-full grow-0 self-start"
        contentContainerClassName="gap-1.5 px-4 py-2"
      >
        {menus.map(({ name, summary }) => (
          <Chip
            key={name}
            ref={name === openName ? opener : undefined}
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
      <View className="flex-row items-start gap-1 pl-4 pr-3.5" pointerEvents="box-none">
        <View className="flex-1 items-start" pointerEvents="box-none">
          {openMenu && (
            <View
              className="mb-1 max-w-full flex-row flex-wrap gap-x-2 rounded-picture bg-paper px-3 py-2"
              style={softShadow}
              onKeyDown={({ key }) => key === "Escape" && moveFocusTo(opener.current)}
            >
              {openMenu.options.map(({ result, ...chip }) => (
                <Chip key={chip.label} {...chip} onPress={() => onChange(result)} />
              ))}
            </View>
          )}
          {children}
        </View>
        {button}
      </View>
    </>
  );
};

export default SiteFilters;
