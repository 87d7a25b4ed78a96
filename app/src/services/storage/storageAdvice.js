const ADVICE = {
  newer: "Update the app and try again.",
  unreadable: "Restart the app and try again.",
  full: "Free some space and try again.",
};

/** What a buyer can do about the error with which `confirmStored` rejected. */
export const storageAdvice = ({ lockedAs = "full" }) => ADVICE[lockedAs];
