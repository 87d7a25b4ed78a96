import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Opens the DateField with this label and picks `date`. Resolves to the picker's options. */
export const pickDate = async (label, date) => {
  await userEvent.press(screen.getByRole("button", { name: new RegExp(`^${label}`) }));
  const options =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getAllByTestId("date-time-picker").at(-1).props;
  await act(async () => options.onValueChange({}, date));
  return options;
};
