import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import useOnReconnect from "../../hooks/useOnReconnect";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/**
 * Opens a floor's plan full screen. `children(onError)` draws it, and a drawing that fails gives
 * way to Retry. Give it `key={floorPlan.imageUrl}`.
 */
const PlanButton = ({ plotId, floorPlan, label, className, children }) => {
  const navigation = useNavigation();
  const [hasFailed, setHasFailed] = useState(false);
  const retry = () => setHasFailed(false);
  useOnReconnect(retry);

  if (hasFailed) {
    return (
      <View className={`items-center justify-center rounded-picture bg-mist p-2 ${className}`}>
        <Icon name="image-outline" size={32} tone="slate" />
        <Text variant="note" className="text-center">
          We couldn’t load this plan
        </Text>
        <Button label="Retry" kind="plain" isSmall onPress={retry} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      className={className}
      onPress={() => navigation.push("FloorPlan", { plotId, floorPlanId: floorPlan.id })}
    >
      {children(() => setHasFailed(true))}
    </Touchable>
  );
};

export default PlanButton;
