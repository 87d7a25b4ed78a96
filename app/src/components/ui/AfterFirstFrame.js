import { useDeferredValue } from "react";

/** Leaves its children out of the first render only. `OnceAppeared` waits for the screen to show. */
const AfterFirstFrame = ({ children }) => useDeferredValue(true, false) && children;

export default AfterFirstFrame;
