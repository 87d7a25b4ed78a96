import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { announce } from "../utils/announce";

/** Reads `message` to screen readers whenever it changes while the screen is in front. */
const useAnnounceChange = (message, isShown = true) => {
  const isFocused = useIsFocused() && isShown;
  const previous = useRef(message);
  useEffect(() => {
    if (isFocused && message !== previous.current) announce(message);
    previous.current = message;
  }, [isFocused, message]);
};

export default useAnnounceChange;
