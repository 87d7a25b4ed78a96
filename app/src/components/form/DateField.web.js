import { formatDay } from "@new-homes/domain/formats/ukTime";
import Field, { inputBox } from "./Field";

// Without a `max`, browsers let a year run to six digits.
const LAST_DAY = "9999-12-31";

const DateField = ({ label, onChange, mode = "date", max, error, hint, ...props }) => {
  const isDay = mode === "date";
  // A browser set to American English puts the month first, so the day is repeated in words.
  const inWords = isDay && props.value ? formatDay(props.value, Date.now()) : undefined;
  return (
    <Field label={label} error={error} hint={hint ?? inWords}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        max={isDay ? (max ?? LAST_DAY) : undefined}
        onChange={(event) => onChange(event.target.value)}
        className={`box-border w-full appearance-none border-solid ${inputBox(error)}`}
        {...props}
      />
    </Field>
  );
};

export default DateField;
