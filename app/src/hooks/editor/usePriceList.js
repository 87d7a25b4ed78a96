import { countOf } from "@new-homes/domain/formats/words";
import { useState } from "react";
import { useConfirm } from "../../contexts/ConfirmContext";
import { savedMeanwhile } from "../../services/editor/conflicts";
import { pickPriceList } from "../../services/editor/pickFile";
import { applyPriceList, previewPriceList } from "../../services/editor/uploads";
import { showToast } from "../../services/toast";
import useLeaveGuard from "./forms/useLeaveGuard";

const questionFor = ({ changes, warnings }) => {
  const sold = changes.filter(
    ({ before, after }) => after.status === "sold" && before?.status !== "sold",
  );
  const risks = [
    warnings.length > 0 && `The preview has ${countOf(warnings.length, "warning")}.`,
    sold.length > 0 && `${countOf(sold.length, "plot")} will be marked as sold, which is final.`,
  ].filter(Boolean);
  if (risks.length === 0) return null;
  return {
    title: "Apply this price list?",
    message: risks.join(" "),
    confirmLabel: "Apply the list",
  };
};

/** `list` is the chosen `{file, preview}`, and `step` is "reading", "applying" or null. */
const usePriceList = (developmentId) => {
  const confirm = useConfirm();
  const [list, setList] = useState(null);
  const [step, setStep] = useState(null);
  const [failure, setFailure] = useState(null);
  const canApply = list?.preview.errors.length === 0 && list.preview.changes.length > 0;
  const leave = useLeaveGuard(canApply);

  const attempt = (work) => async () => {
    try {
      await work();
    } catch (error) {
      const preview = savedMeanwhile(error);
      if (preview) setList({ ...list, preview });
      setFailure(error.message);
    } finally {
      setStep(null);
    }
  };

  const begin = (name) => {
    setStep(name);
    setFailure(null);
  };

  const choose = attempt(async () => {
    const file = await pickPriceList();
    if (!file) return;
    begin("reading");
    setList(null);
    setList({ file, preview: await previewPriceList(developmentId, file) });
  });

  const apply = attempt(async () => {
    const question = questionFor(list.preview);
    if (question && !(await confirm(question))) return;
    begin("applying");
    const { changes } = await applyPriceList(developmentId, list.file, list.preview);
    showToast(`${countOf(changes.length, "plot")} updated`, { icon: "checkmark-circle" });
    leave();
  });

  return { list, step, failure, canApply, choose, apply };
};

export default usePriceList;
