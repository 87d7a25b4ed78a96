// A phone's screen reader keeps its own place.
export const moveFocusTo = () => {};

export const rowFocusProps = () => null;
