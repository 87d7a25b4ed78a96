import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { announce } from "../../services/screenReader/announce";

/** Reads `message` to screen readers whenever it changes while the screen is in front. */
const useAnnounceChange = (message, isShown = true) => {
  const navigation = useNavigation();
  const previous = useRef(message);
  useEffect(() => {
    if (isShown && navigation.isFocused() && message !== previous.current) announce(message);
    previous.current = message;
  }, [navigation, isShown, message]);
};

export default useAnnounceChange;
