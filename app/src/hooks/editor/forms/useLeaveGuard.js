import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useConfirm } from "../../../contexts/ConfirmContext";
import useUnloadWarning from "./useUnloadWarning";

const QUESTION = {
  title: "Discard your changes?",
  message: "They have not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** Asks before unsaved work is left by any route. The `leave(move)` that it returns does not ask. */
const useLeaveGuard = (hasUnsavedWork) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [exit, setExit] = useState(null);
  const isGuarded = hasUnsavedWork && !exit;

  useUnloadWarning(isGuarded);
  usePreventRemove(isGuarded, async ({ data }) => {
    if (await confirm(QUESTION)) navigation.dispatch(data.action);
  });

  // An effect, so that the guard is down by then, and a screen already closed moves nothing.
  useEffect(() => void exit?.move(), [exit]);

  return (move = navigation.goBack) => setExit({ move });
};

export default useLeaveGuard;
