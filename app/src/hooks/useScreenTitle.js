import { useNavigation } from "@react-navigation/native";
import { startTransition, useEffect } from "react";
import { Platform } from "react-native";

/** Names the browser's tab and history entry. A phone shows no title. */
const useScreenTitle = (title) => {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== "web") return;
    // New options render the whole navigator again, which the screen's first frame need not await.
    startTransition(() => navigation.setOptions({ title }));
  }, [navigation, title]);
};

export default useScreenTitle;
