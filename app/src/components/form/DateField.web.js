import Field, { inputBox } from "./Field";

// Without a `max`, browsers let a year run to six digits.
const LAST_DAY = "9999-12-31";

const DateField = ({ label, onChange, mode = "date", max, error, hint, className, ...props }) => (
  <Field label={label} error={error} hint={hint} className={className}>
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      max={mode === "date" ? (max ?? LAST_DAY) : undefined}
      onChange={(event) => onChange(event.target.value)}
      className={`box-border w-full appearance-none border-solid ${inputBox(error)}`}
      {...props}
    />
  </Field>
);

export default DateField;
