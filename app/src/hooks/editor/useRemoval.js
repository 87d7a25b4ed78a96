import { useConfirm } from "../../contexts/ConfirmContext";
import { savedMeanwhile } from "../../services/editor/conflicts";
import { deleteAnywayQuestion, deleteQuestion } from "../../services/editor/questions";
import { changesBetween } from "../../services/editor/fields/versions";
import { showToast } from "../../services/toast";
import useAction from "./useAction";

/**
 * Deletes a record with `send(version)`, and then calls `onGone`. `ask(seen, name, consequence)`
 * asks first, and again if a colleague has saved since the version `seen`, naming their changes
 * to its `fields`.
 */
const useRemoval = ({ fields, send, onGone }) => {
  const confirm = useConfirm();
  const { run, isBusy } = useAction();

  const remove = async (seen, name) => {
    try {
      await send(seen);
    } catch (error) {
      const theirs = savedMeanwhile(error);
      if (theirs) {
        const question = deleteAnywayQuestion(name, changesBetween(fields, seen, theirs));
        return (await confirm(question)) && remove(theirs, name);
      }
      // A colleague's deletion, or our own whose reply was lost, leaves nothing to do.
      if (error.status !== 404) throw error;
    }
    showToast("Deleted", { icon: "checkmark-circle" });
    onGone();
  };

  return {
    isBusy,
    ask: (seen, name, consequence) =>
      run(() => remove(seen, name), { question: deleteQuestion(name, consequence) }),
  };
};

export default useRemoval;
