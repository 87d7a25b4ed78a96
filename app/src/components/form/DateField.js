import { formatDay, toUkClock } from "@new-homes/domain/formats/ukTime";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { colours } from "../../constants/theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Field, { inputBox } from "./Field";

// The picker deals in instants on the phone's own clock. Only what it shows is read back, since
// `toISOString` would give the day before to anyone picking just after midnight in summer.
const MODES = {
  date: {
    icon: "calendar-outline",
    prompt: "Choose a date",
    iosDisplay: "inline",
    suggest: (min) => min ?? toUkClock(Date.now()).day,
    toDate: (day) => parseISO(`${day}T12:00`),
    fromDate: (date) => formatISO(date).slice(0, 10),
    describe: (day) => formatDay(day, Date.now()),
  },
  time: {
    icon: "time-outline",
    prompt: "Choose a time",
    iosDisplay: "spinner",
    suggest: () => "09:00",
    toDate: (time) => parseISO(`2001-01-15T${time}`),
    fromDate: (date) => formatISO(date).slice(11, 16),
    describe: (time) => time,
  },
};

/** A day as "2027-06-30" or, with `mode="time"`, a time as "09:00". No choice is "". */
const DateField = ({ label, value, onChange, mode = "date", min, max, error, hint }) => {
  const [isOpen, setIsOpen] = useState(false);
  const { icon, prompt, iosDisplay, suggest, toDate, fromDate, describe } = MODES[mode];
  const shown = value ? describe(value) : prompt;
  const picker = {
    mode,
    value: toDate(value || suggest(min)),
    minimumDate: min ? parseISO(`${min}T00:00`) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
    onValueChange: (_event, date) => onChange(fromDate(date)),
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({ ...picker, is24Hour: true });
      return;
    }
    // iOS reports only a change, so the value that it opens on could otherwise not be chosen.
    if (!value) onChange(suggest(min));
    setIsOpen(!isOpen);
  };

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}, ${shown}`}
        className={`flex-row items-center justify-between gap-2 ${inputBox(error)}`}
        onPress={open}
      >
        <Text tone={value ? "ink" : "slate"} className="shrink">
          {shown}
        </Text>
        <Icon name={icon} tone="slate" />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...picker}
          display={iosDisplay}
          locale="en-GB"
          themeVariant="light"
          accentColor={colours.pine}
          style={{ alignSelf: "center" }}
        />
      )}
    </Field>
  );
};

export default DateField;
