import { formatMoment } from "@new-homes/domain/formats/ukTime";
import { View } from "react-native";
import useConnection from "../../hooks/useConnection";
import useNow from "../../hooks/useNow";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const OfflineBanner = () => {
  const { isOffline, confirmedAt } = useConnection();
  const now = useNow();
  if (!isOffline) return null;
  const age = confirmedAt ? `as of ${formatMoment(confirmedAt, now)}` : "can’t be checked";
  return (
    <View className="w-full max-w-page self-center px-4 pt-2">
      <View
        role="alert"
        aria-live="polite"
        className="flex-row items-center justify-center gap-2 rounded-2xl bg-reserved-wash px-3 py-1.5"
      >
        <Icon name="cloud-offline-outline" size={16} tone="reserved" />
        <Text variant="caption" tone="reserved" className="shrink">
          {`Offline – prices and availability ${age}`}
        </Text>
      </View>
    </View>
  );
};

export default OfflineBanner;
