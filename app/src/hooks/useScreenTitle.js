import { useNavigation } from "@react-navigation/native";
import { startTransition, useEffect } from "react";

/** Names the browser's tab and history entry. */
const useScreenTitle = (title) => {
  const navigation = useNavigation();
  useEffect(() => {
    // New options render the whole navigator again, which the screen's first frame need not await.
    startTransition(() => navigation.setOptions({ title }));
  }, [navigation, title]);
};

export default useScreenTitle;
