import { useDeferredValue } from "react";

/** For what a screen need not wait for as it opens, such as anything below the fold. */
const AfterFirstFrame = ({ children }) => useDeferredValue(true, false) && children;

export default AfterFirstFrame;
