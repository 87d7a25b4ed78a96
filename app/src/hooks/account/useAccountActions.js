import { useMutation } from "@tanstack/react-query";
import { useConfirm } from "../../contexts/ConfirmProvider";
import { deleteAccount, signOut } from "../../services/session/session";
import { showToast } from "../../utils/toast";
import useUnsentFavourites from "../favourites/useUnsentFavourites";

const DELETE_QUESTION = {
  title: "Delete your account?",
  message:
    "Your favourites and alerts are deleted with it, and this cannot be undone. " +
    "Viewing requests stay with the sales suite, with your name and phone number: ask the suite " +
    "if you want those deleted too.",
  confirmLabel: "Delete my account",
  isDestructive: true,
};

const UNSENT_QUESTION = {
  title: "Sign out now?",
  message: "Some changes to your favourites haven’t reached your account yet, and would be lost.",
  confirmLabel: "Sign out anyway",
  cancelLabel: "Stay signed in",
  isDestructive: true,
};

const useAccountActions = () => {
  const confirm = useConfirm();
  const hasUnsent = useUnsentFavourites();
  const leave = async () => {
    if (hasUnsent && !(await confirm(UNSENT_QUESTION))) return;
    await signOut();
    showToast("You’re signed out");
  };
  const deleting = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast("Your account has been deleted"),
    onError: ({ message }) =>
      showToast(message, { title: "We couldn’t delete your account", icon: "alert-circle" }),
  });
  return {
    signOut: leave,
    deleteAccount: async () => (await confirm(DELETE_QUESTION)) && deleting.mutate(),
    isDeleting: deleting.isPending,
  };
};

export default useAccountActions;
