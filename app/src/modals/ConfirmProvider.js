import { useCallback, useEffect, useState } from "react";
import { ConfirmContext } from "../contexts/ConfirmContext";
import { selectUserId } from "../redux/slices/sessionSlice";
import { watchStore } from "../redux/store";
import ConfirmModal from "./ConfirmModal";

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
  // A question is for whoever was signed in, and may name what only they may see.
  useEffect(() => (asked ? watchStore(selectUserId, () => answer(false)) : undefined));
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmModal {...asked.question} onAnswer={answer} />}
    </ConfirmContext>
  );
};

export default ConfirmProvider;
