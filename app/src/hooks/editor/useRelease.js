import { gapsBeforeRelease } from "@new-homes/domain/catalogue/release";
import { slipsIn } from "@new-homes/domain/catalogue/slips";
import { releaseTimeSchema } from "@new-homes/domain/schemas/catalogue";
import { formatMoment } from "@new-homes/domain/formats/ukTime";
import { useNavigation } from "@react-navigation/native";
import { changeDevelopment, deleteDevelopment } from "../../services/editor/developments";
import { alertNotice } from "../../services/editor/questions";
import { developmentFields, releaseTimeFields } from "../../services/editor/fields/recordFields";
import useAction from "./useAction";
import { useReach } from "./useEditorData";
import useRemoval from "./useRemoval";
import useRecordForm from "./forms/useRecordForm";

/** What is wrong with a development and what it lacks, as `[heading, items]`. */
export const thingsToDo = (development) =>
  [
    ["To correct", slipsIn(development)],
    ["Still missing", gapsBeforeRelease(development)],
  ].filter(([, items]) => items.length > 0);

const beforeRelease = (development, reach) => {
  const lists = thingsToDo(development).map(([heading, items]) =>
    [`${heading}:`, ...items.map(({ message }) => `• ${message}`)].join("\n"),
  );
  return [alertNotice(development, reach), ...lists].join("\n\n");
};

export const useRelease = (development) => {
  const { id, name, updatedAt: expectedUpdatedAt } = development;
  const { run, isBusy } = useAction();
  const reach = useReach(id);
  const navigation = useNavigation();
  const removal = useRemoval({
    fields: developmentFields,
    send: deleteDevelopment,
    onGone: () => navigation.popTo("EditorHome"),
  });
  const change = (fields, options) => () =>
    run(() => changeDevelopment(id, { ...fields, expectedUpdatedAt }), options);
  return {
    isBusy: isBusy || removal.isBusy,
    remove: () =>
      removal.ask(development, name, "Its house types, plots, offers and pictures go with it."),
    publish: change(
      { status: "published" },
      {
        question: {
          title: `Publish ${name} now?`,
          message: beforeRelease(development, reach),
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

export const useReleaseTimeForm = (development, reach) =>
  useRecordForm({
    fields: releaseTimeFields,
    schema: releaseTimeSchema,
    record: development,
    save: (body) => changeDevelopment(development.id, body),
    questions: ({ publishAt }) => [
      {
        title: `Publish ${development.name} at ${formatMoment(publishAt, Date.now())}?`,
        message: beforeRelease(development, reach),
        confirmLabel: "Schedule",
      },
    ],
    done: "The release is scheduled",
  });
