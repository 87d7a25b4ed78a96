import { createNavigationContainerRef } from "@react-navigation/native";

/** For moves that start outside a screen, such as a tap on an alert. */
export const navigationRef = createNavigationContainerRef();
