import { View } from "react-native";

// A test picks by calling `onValueChange`: on the view's props under iOS, and on the options given
// to `open` under Android.
export const DateTimePickerAndroid = { open: jest.fn() };

const DateTimePicker = (props) => <View testID="date-time-picker" {...props} />;

export default DateTimePicker;
