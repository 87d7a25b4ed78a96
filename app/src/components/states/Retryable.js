import { Fragment, useCallback, useState } from "react";
import { View } from "react-native";
import useOnReconnect from "../../hooks/useOnReconnect";
import LoadFailed from "./LoadFailed";

/** Renders `children(onFail, onRetry)` until it fails, then a message. Retry starts it afresh. */
const Retryable = ({ what, children }) => {
  const [hasFailed, setHasFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const fail = useCallback(() => setHasFailed(true), []);
  const retry = () => {
    setHasFailed(false);
    setAttempt(attempt + 1);
  };
  useOnReconnect(() => setHasFailed(false));
  if (!hasFailed) return <Fragment key={attempt}>{children(fail, retry)}</Fragment>;
  return (
    <View className="flex-1 bg-paper">
      <LoadFailed what={what} onRetry={retry} />
    </View>
  );
};

export default Retryable;
