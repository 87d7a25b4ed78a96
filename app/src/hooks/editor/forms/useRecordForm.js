import { useCallback, useEffect, useRef, useState } from "react";
import { z } from "zod";
import { useConfirm } from "../../../contexts/ConfirmContext";
import { savedMeanwhile } from "../../../services/editor/conflicts";
import { differences, toInputs, toValues } from "../../../services/editor/fields/fieldKinds";
import { changesBetween, mergeVersions } from "../../../services/editor/fields/versions";
import randomId from "../../../utils/randomId";
import { showToast } from "../../../services/toast";
import useServerForm from "../../useServerForm";
import useLeaveGuard from "./useLeaveGuard";

const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

/** A plot's price in a release changes without the plot's own `updatedAt`. */
const supersedes = (fields, record, held) =>
  record.updatedAt === held?.updatedAt
    ? record !== held && differences(fields, record, held).length > 0
    : record.updatedAt > (held?.updatedAt ?? "");

/**
 * A form that changes `record`, or makes a new one from `defaults`, and then closes.
 *
 * - `save(body, formKey)` gets only the changed fields of an existing record, unless `sendsWhole`.
 * - `questions(values, before)` lists what to confirm first.
 * - `onSaved(saved)` replaces going back.
 * - If a colleague saved first, `conflict` holds both versions until one is chosen.
 */
const useRecordForm = (options) => {
  const { fields, schema, record, defaults, save, sendsWhole, questions, onSaved } = options;
  const confirm = useConfirm();
  /** The version that the editor's changes are changes to. */
  const base = useRef(record);
  const [formKey] = useState(randomId);
  const [conflict, setConflict] = useState(null);
  const [uploadCount, setUploadCount] = useState(0);

  const saveOver = async (before, values) => {
    const changes = pick(values, differences(fields, before, values));
    const body = before && !sendsWhole ? changes : values;
    try {
      const saved = await save(
        { ...body, ...(before && { expectedUpdatedAt: before.updatedAt }) },
        formKey,
      );
      // An untouched form may have followed a colleague's save, which must not pass for this one.
      if (differences(fields, base.current, values).length === 0) showToast("No changes to save");
      else showToast(options.done ?? "Saved", { icon: "checkmark-circle" });
      leave(onSaved && (() => onSaved(saved)));
    } catch (error) {
      const theirs = savedMeanwhile(error);
      if (!theirs) throw error;
      const unlikeMine = differences(fields, theirs, values);
      const isAtOdds = differences(fields, before, theirs).some((name) =>
        unlikeMine.includes(name),
      );
      // The server gives a reason where agreeing is the trouble, as when both reserve one plot.
      const [reason] = Object.values(error.fields ?? {});
      // No conflict if that save touched nothing on this form, or was our own and its reply was lost.
      if (!isAtOdds && !reason) return saveOver(theirs, values);
      const merged = mergeVersions(fields, before, theirs, values);
      setConflict({
        theirs,
        merged,
        reason,
        theirChanges: changesBetween(fields, before, theirs),
        myChanges: changesBetween(fields, before, values),
        hasMoreToSave: differences(fields, theirs, merged).length > 0,
      });
    }
  };

  const { form, submit, ...status } = useServerForm({
    schema: z.preprocess((inputs) => toValues(fields, inputs), schema),
    defaultValues: toInputs(fields, record ?? defaults),
    send: async (values) => {
      for (const question of questions?.(values, base.current) ?? []) {
        if (!(await confirm(question))) return;
      }
      await saveOver(base.current, values);
    },
  });
  const { isDirty, errors } = form.formState;
  const isUploading = uploadCount > 0;
  const leave = useLeaveGuard(isDirty || isUploading);

  const adopt = (version) => {
    base.current = version;
    form.reset(toInputs(fields, version));
    setConflict(null);
  };

  // The form may open on a copy that is out of date, so until it is edited it follows the server.
  useEffect(() => {
    if (
      record &&
      supersedes(fields, record, base.current) &&
      !isDirty &&
      !isUploading &&
      !status.isSubmitting
    )
      adopt(record);
  });

  return {
    ...status,
    form,
    fields,
    conflict,
    isUploading,
    hasFieldErrors: Object.keys(errors).some((name) => name !== "root"),
    leave,
    readBase: () => base.current,
    submit: () => isUploading || submit(),
    keepTheirs: () => adopt(conflict.theirs),
    saveMine: () => {
      const { theirs, merged } = conflict;
      adopt(theirs);
      form.reset(toInputs(fields, merged), { keepDefaultValues: true });
      submit();
    },
    /** Keeps the form from being saved until the function that this returns is called. */
    holdForUpload: useCallback(() => {
      setUploadCount((count) => count + 1);
      return () => setUploadCount((count) => count - 1);
    }, []),
  };
};

export default useRecordForm;
