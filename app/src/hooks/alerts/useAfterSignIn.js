import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import useSession from "../account/useSession";

/** Wraps `action` so that a guest is led through sign-in first, and it runs on their return. */
const useAfterSignIn = (action) => {
  const navigation = useNavigation();
  const { user } = useSession();
  const waiting = useRef(null);
  const latest = useRef(null);

  useEffect(() => {
    latest.current = user && action;
  });

  useFocusEffect(
    useCallback(() => {
      if (waiting.current) latest.current?.(...waiting.current);
      waiting.current = null;
    }, []),
  );

  return (...values) => {
    if (user) return action(...values);
    waiting.current = values;
    navigation.navigate("SignIn");
  };
};

export default useAfterSignIn;
