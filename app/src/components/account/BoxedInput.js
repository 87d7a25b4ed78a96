import { useState } from "react";
import { TextInput, View } from "react-native";
import { FieldError } from "../form/Field";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";

/** One row of the outlined box. A secret one gets an eye that shows what was typed. */
const BoxedInput = ({ label, error, hint, isFirst, isSecret, onBlur, ...inputProps }) => {
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={`px-4 pb-1.5 pt-3 ${isFirst ? "" : "border-t border-hairline"}`}>
      {/* The whole row shows focus, in place of the browser's ring inside our outline. */}
      {isFocused && <View className="absolute bottom-4 left-0 top-4 w-1 rounded-r-full bg-pine" />}
      <Text variant="caption" tone={isFocused ? "pine" : "slate"}>
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={Boolean(isSecret) && !isRevealed}
          className="min-h-11 min-w-0 flex-1 p-0 font-inter text-strong text-ink"
          style={{ outlineStyle: "solid", outlineWidth: 0 }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          {...inputProps}
        />
        {isSecret && (
          <RoundButton
            isFlat
            label={isRevealed ? "Hide password" : "Show password"}
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            tone="slate"
            className="-mr-2"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {(error || hint) && (
        <View className="pb-1.5">
          <FieldError>{error}</FieldError>
          {!error && <Text variant="note">{hint}</Text>}
        </View>
      )}
    </View>
  );
};

export default BoxedInput;
