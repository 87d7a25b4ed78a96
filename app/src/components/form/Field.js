import { useEffect } from "react";
import { View } from "react-native";
import { announceOnIos } from "../../services/screenReader/announceOnIos";
import Text from "../ui/Text";

/** The classes of an input's outlined box. */
export const inputBox = (error) =>
  `min-h-[52px] rounded-2xl border bg-paper px-4 py-3 font-inter text-strong text-ink ${error ? "border-danger" : "border-slate/60"}`;

export const FieldError = ({ children }) => {
  useEffect(() => announceOnIos(children), [children]);
  return children ? (
    <Text role="alert" aria-live="polite" variant="caption" tone="danger">
      {children}
    </Text>
  ) : null;
};

/** Puts a label above any control, and its error or hint below. */
const Field = ({ label, error, hint, className = "", children }) => (
  <View className={`gap-1.5 ${className}`}>
    <Text variant="label">{label}</Text>
    {children}
    <FieldError>{error}</FieldError>
    {hint && !error && <Text variant="note">{hint}</Text>}
  </View>
);

export default Field;
