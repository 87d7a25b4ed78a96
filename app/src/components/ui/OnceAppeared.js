import useHasAppeared from "../../hooks/useHasAppeared";

/** For what a screen need not wait for as it opens, such as anything below the fold. */
const OnceAppeared = ({ children }) => useHasAppeared() && children;

export default OnceAppeared;
