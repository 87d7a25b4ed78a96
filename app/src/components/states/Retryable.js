import { useCallback, useState } from "react";
import { View } from "react-native";
import useOnReconnect from "../../hooks/useOnReconnect";
import LoadFailed from "./LoadFailed";

/** Renders `children(onFail)` until it fails, then a message. Retry starts it afresh. */
const Retryable = ({ what, children }) => {
  const [hasFailed, setHasFailed] = useState(false);
  const fail = useCallback(() => setHasFailed(true), []);
  const retry = () => setHasFailed(false);
  useOnReconnect(retry);
  if (!hasFailed) return children(fail);
  return (
    <View className="flex-1 bg-paper">
      <LoadFailed what={what} onRetry={retry} />
    </View>
  );
};

export default Retryable;
