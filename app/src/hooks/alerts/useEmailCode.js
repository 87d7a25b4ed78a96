import { confirmEmailSchema } from "@new-homes/domain/schemas/alerts";
import { useMutation } from "@tanstack/react-query";
import { askForEmailCode, confirmEmail } from "../../services/alerts/preferences";
import { showToast } from "../../services/toast";
import useServerForm from "../useServerForm";

/** The form that confirms a buyer's address, and `askAgain()` for another code. */
const useEmailCode = (userId) => {
  const state = useServerForm({
    schema: confirmEmailSchema,
    defaultValues: { code: "" },
    send: async ({ code }) => {
      await confirmEmail(userId, code);
      showToast("Address confirmed", { icon: "checkmark-circle" });
    },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: () => askForEmailCode(userId),
    onSuccess: () => showToast("Another code is on its way"),
    onError: ({ message }) => showToast(message, { title: "No code was sent" }),
  });
  return { ...state, askAgain: () => mutate(), isAsking: isPending };
};

export default useEmailCode;
