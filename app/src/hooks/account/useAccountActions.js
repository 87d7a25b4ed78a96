import { useMutation } from "@tanstack/react-query";
import { useConfirm } from "../../contexts/ConfirmContext";
import { deleteAccount, fetchDependence } from "../../services/session/deletion";
import { signOut } from "../../services/session/session";
import { showToast } from "../../services/toast";
import useUnsentFavourites from "../favourites/useUnsentFavourites";
import useSession from "./useSession";

const DELETE_QUESTION = {
  title: "Delete your account?",
  message:
    "Your favourites and alerts are deleted with it, and this cannot be undone. " +
    "Viewing requests stay with the sales suite, with your name and phone number: ask the suite " +
    "if you want those deleted too.",
  confirmLabel: "Delete my account",
  isDestructive: true,
};

const editorWarning = ({ isLastEditor, soleEditorOf }) => {
  const until = "until whoever runs the server adds another editor";
  if (isLastEditor) {
    return `You are the last editor. Nobody will be able to change a price or read a viewing request ${until}.`;
  }
  if (soleEditorOf.length === 0) return null;
  return `You are the only editor of ${soleEditorOf.join(", ")}. Nobody will be able to change a price or read a viewing request there ${until}.`;
};

const questionForEditor = async () => {
  const paragraphs = [editorWarning(await fetchDependence()), DELETE_QUESTION.message];
  return { ...DELETE_QUESTION, message: paragraphs.filter(Boolean).join("\n\n") };
};

const sayNotDeleted = ({ message }) =>
  showToast(message, { title: "We couldn’t delete your account", icon: "alert-circle" });

const UNSENT_QUESTION = {
  title: "Sign out now?",
  message: "Some changes to your favourites haven’t reached your account yet, and would be lost.",
  confirmLabel: "Sign out anyway",
  cancelLabel: "Stay signed in",
  isDestructive: true,
};

const useAccountActions = () => {
  const confirm = useConfirm();
  const { isEditor } = useSession();
  const hasUnsent = useUnsentFavourites();
  const leave = async () => {
    if (hasUnsent && !(await confirm(UNSENT_QUESTION))) return;
    await signOut();
    showToast("You’re signed out");
  };
  const deleting = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast("Your account has been deleted"),
    onError: sayNotDeleted,
  });
  const askThenDelete = async () => {
    const question = isEditor ? await questionForEditor().catch(sayNotDeleted) : DELETE_QUESTION;
    if (question && (await confirm(question))) deleting.mutate();
  };
  return { signOut: leave, deleteAccount: askThenDelete, isDeleting: deleting.isPending };
};

export default useAccountActions;
