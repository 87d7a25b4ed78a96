import { BottomSheetBackdrop, BottomSheetScrollView, useBottomSheet } from "@gorhom/bottom-sheet";
import { filterChoices, NO_FILTERS, toggleChoice } from "@new-homes/domain/plots/plotFilters";
import { countOf } from "@new-homes/domain/formats/words";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ChoiceGroup from "../components/search/ChoiceGroup";
import PriceRange from "../components/search/PriceRange";
import Button from "../components/ui/Button";
import Grabber from "../components/sheets/Grabber";
import Sheet from "../components/sheets/Sheet";
import SheetFrame from "../components/sheets/SheetFrame";
import SystemModal from "../components/sheets/SystemModal";
import Text from "../components/ui/Text";
import Touchable from "../components/ui/Touchable";
import { PAGE_WIDTH } from "../constants/theme";
import usePriceFields from "../hooks/search/usePriceFields";
import useAnnounceChange from "../hooks/screenReader/useAnnounceChange";

const SNAP_POINTS = ["65%", "90%"];
/** A tap shows its count at once. The rows behind follow in a pause, to be ready on closing. */
const APPLY_AFTER_MS = 150;

/** Pressed as our own control, because it arrives under the finger that opened the sheet. */
const Backdrop = (props) => {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Touchable aria-label="Close filters" className="flex-1" onPress={() => close()} />
    </BottomSheetBackdrop>
  );
};

/** Counts the matches as choices are made. However it is closed, `onDone` gets the choices. */
const SearchFiltersModal = ({ search, onDone }) => {
  const { plots, developments, countFor, setFilters: apply } = search;
  const [openedWith] = useState(search.filters);
  const [filters, setFilters] = useState(openedWith);
  const toggle = useCallback(
    (list, value) => setFilters((now) => toggleChoice(now, list, value)),
    [],
  );
  const onClose = () => onDone(filters);
  useEffect(() => {
    const timer = setTimeout(() => apply(filters), APPLY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [filters, apply]);
  const sheet = useRef(null);
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const prices = usePriceFields(filters, setFilters);
  // A choice that has left the catalogue stays on offer until the sheet closes, to be turned off.
  const choices = useMemo(
    () =>
      filterChoices({ plots, towns: developments.map(({ town }) => town), filters: openedWith }),
    [plots, developments, openedWith],
  );
  const group = (list) => ({
    list,
    choices: choices[list],
    chosen: filters[list],
    onToggle: toggle,
  });

  const showLabel = `Show ${countOf(countFor(filters), "plot")}`;
  // iOS ignores the button's live region.
  useAnnounceChange(showLabel, Platform.OS === "ios");

  const raise = () => sheet.current.expand();
  const reset = () => {
    prices.resetTo(NO_FILTERS);
    setFilters(NO_FILTERS);
  };

  return (
    <SystemModal label="Filters" onClose={onClose}>
      <SheetFrame onKeyboardFocus={raise}>
        <Sheet
          ref={sheet}
          snapPoints={SNAP_POINTS}
          enablePanDownToClose
          backdropComponent={Backdrop}
          handleComponent={Grabber}
          style={{ marginHorizontal: Math.max(0, (width - PAGE_WIDTH) / 2) }}
          onClose={onClose}
        >
          <View className="flex-row flex-wrap items-center justify-end gap-x-1 border-b border-hairline px-4 pb-3">
            <Text level={2} className="grow">
              Filters
            </Text>
            <Button label="Reset" kind="plain" isSmall onPress={reset} />
            <Button
              label={showLabel}
              aria-live="polite"
              isSmall
              disabled={!prices.isValid}
              onPress={onClose}
            />
          </View>
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            // At the lower stop a quarter of the sheet is off screen, and a wheel must reach its end.
            contentContainerStyle={{ paddingBottom: bottom + 16 + height * 0.25 }}
          >
            {/* First, and raised on focus, so that the keyboard never covers it. */}
            <PriceRange prices={prices} onFocus={raise} />
            <ChoiceGroup title="Bedrooms" icon="bed-outline" {...group("bedrooms")} />
            <ChoiceGroup title="Town" icon="location-outline" {...group("towns")} />
            <ChoiceGroup title="Status" icon="key-outline" {...group("statuses")} />
          </BottomSheetScrollView>
        </Sheet>
      </SheetFrame>
    </SystemModal>
  );
};

export default SearchFiltersModal;
