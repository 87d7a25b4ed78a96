/** Does nothing to an element that is hidden or gone. */
export const moveFocusTo = (element) => {
  element?.focus({ preventScroll: true });
};
