import { fromUkClock, toUkClock } from "@new-homes/domain/formats/ukTime";
import { useState } from "react";
import { View } from "react-native";
import DateField from "./DateField";

const toInstant = (clock) => (clock.day && clock.time ? fromUkClock(clock) : null);

/** An instant (ISO text, or null), chosen as a date and a time on the UK's clock. */
const UkMomentField = ({ label, value, onChange, defaultTime = "09:00", min, error, hint }) => {
  // Half a choice is no instant yet, and still has to stay on show.
  const [typed, setTyped] = useState({ day: "", time: defaultTime });
  const fromValue = value ? toUkClock(value) : { day: "", time: defaultTime };
  const clock = toInstant(typed) === (value || null) ? typed : fromValue;

  const change = (part) => {
    const next = { ...clock, ...part };
    setTyped(next);
    onChange(toInstant(next));
  };

  // Stacked, because iOS opens its calendar in place and needs the whole width.
  return (
    <View className="gap-4">
      <DateField
        label={`${label} date`}
        value={clock.day}
        min={min}
        error={error}
        onChange={(day) => change({ day })}
      />
      <DateField
        mode="time"
        label={`${label} time (UK)`}
        value={clock.time}
        hint={hint}
        onChange={(time) => change({ time })}
      />
    </View>
  );
};

export default UkMomentField;
