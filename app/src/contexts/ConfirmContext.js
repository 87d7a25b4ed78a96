import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/** `await confirm({title, message, confirmLabel, cancelLabel, isDestructive})` gives the answer. */
export const useConfirm = () => useContext(ConfirmContext);
