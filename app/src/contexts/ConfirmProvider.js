import { createContext, useCallback, useContext, useState } from "react";
import ConfirmModal from "../modals/ConfirmModal";

const ConfirmContext = createContext(null);

/** `await confirm({title, message, confirmLabel, cancelLabel, isDestructive})` gives the answer. */
export const useConfirm = () => useContext(ConfirmContext);

const ConfirmProvider = ({ children }) => {
  const [asked, setAsked] = useState(null);
  const confirm = useCallback(
    (question) => new Promise((resolve) => setAsked({ question, resolve })),
    [],
  );
  const answer = (isConfirmed) => {
    setAsked(null);
    asked.resolve(isConfirmed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmModal {...asked.question} onAnswer={answer} />}
    </ConfirmContext>
  );
};

export default ConfirmProvider;
