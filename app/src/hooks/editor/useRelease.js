import { gapsBeforeRelease } from "@new-homes/domain/catalogue/release";
import { releaseTimeSchema } from "@new-homes/domain/schemas/catalogue";
import { formatMoment } from "@new-homes/domain/formats/ukTime";
import { changeDevelopment } from "../../services/editor/developments";
import { alertNotice } from "../../utils/editor/questions";
import { releaseFields } from "../../utils/editor/recordFields";
import useAction from "./useAction";
import useRecordForm from "./forms/useRecordForm";

const beforeRelease = (development) => {
  const gaps = gapsBeforeRelease(development).map(({ message }) => `• ${message}`);
  const missing = gaps.length > 0 ? ["", "Still missing:", ...gaps] : [];
  return [alertNotice(development), ...missing].join("\n");
};

export const useRelease = (development) => {
  const { id, name, updatedAt: expectedUpdatedAt } = development;
  const { run, isBusy } = useAction();
  const change = (fields, options) => () =>
    run(() => changeDevelopment(id, { ...fields, expectedUpdatedAt }), options);
  return {
    isBusy,
    publish: change(
      { status: "published" },
      {
        question: {
          title: `Publish ${name} now?`,
          message: beforeRelease(development),
          confirmLabel: "Publish",
        },
        done: `${name} is published`,
      },
    ),
    unschedule: change({ publishAt: null }, { done: "The timed release is cancelled" }),
    restore: change({ status: "draft" }, { done: `${name} is a draft again` }),
    archive: change(
      { status: "archived" },
      {
        question: {
          title: `Archive ${name}?`,
          message: "Buyers will not see it, and saved plots will read “No longer listed”.",
          confirmLabel: "Archive",
          isDestructive: true,
        },
        done: `${name} is archived`,
      },
    ),
  };
};

export const useReleaseTimeForm = (development) =>
  useRecordForm({
    fields: releaseFields,
    schema: releaseTimeSchema,
    record: development,
    save: (body) => changeDevelopment(development.id, body),
    questions: ({ publishAt }) => [
      {
        title: `Publish ${development.name} at ${formatMoment(publishAt, Date.now())}?`,
        message: beforeRelease(development),
        confirmLabel: "Schedule",
      },
    ],
    done: "The release is scheduled",
  });
