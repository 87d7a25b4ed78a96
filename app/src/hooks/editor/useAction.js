import { useState } from "react";
import { useConfirm } from "../../contexts/ConfirmContext";
import { showToast } from "../../services/toast";

/**
 * For a change with no form. `run(work, {question, done})` asks first if there is a `question`, and
 * then shows `done` or the reason for failing.
 */
const useAction = () => {
  const confirm = useConfirm();
  const [isBusy, setIsBusy] = useState(false);

  const run = async (work, { question, done } = {}) => {
    if (question && !(await confirm(question))) return;
    setIsBusy(true);
    try {
      await work();
      if (done) showToast(done, { icon: "checkmark-circle" });
    } catch ({ message }) {
      showToast(message, { title: "That didn’t go through", icon: "alert-circle" });
    } finally {
      setIsBusy(false);
    }
  };

  return { run, isBusy };
};

export default useAction;
