import { showToast } from "../toast";
import { reportError } from "../../utils/crashes/crashReports";
import { storageAdvice } from "./storageAdvice";

/** For a buyer's change that was undone because `confirmStored` rejected. */
export const sayNotStored = (error) => {
  reportError(error, "storing a change");
  showToast(`That couldn’t be saved on this device. ${storageAdvice(error)}`);
};
