import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Names the browser's tab and history entry. */
const useScreenTitle = (title) => {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
};

export default useScreenTitle;
