import { useState } from "react";
import { TextInput, View } from "react-native";
import { FieldError } from "../form/Field";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";

/** One row of the outlined box. A secret one gets an eye that shows what was typed. */
const BoxedInput = ({ label, error, hint, isFirst, isSecret, ...inputProps }) => {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View className={`px-4 pb-1.5 pt-3 ${isFirst ? "" : "border-t border-hairline"}`}>
      <Text variant="caption" tone="slate">
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={Boolean(isSecret) && !isRevealed}
          className="-mx-2 min-h-11 min-w-0 flex-1 rounded-lg px-2 font-inter text-strong text-ink"
          {...inputProps}
        />
        {isSecret && (
          <RoundButton
            isFlat
            label={isRevealed ? "Hide password" : "Show password"}
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            tone="slate"
            className="-mr-2 ml-2"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {(error || hint) && (
        <View className="pb-1.5">
          <FieldError>{error}</FieldError>
          {!error && (
            <Text variant="caption" tone="slate">
              {hint}
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

export default BoxedInput;
