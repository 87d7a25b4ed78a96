import { mediaSchema } from "@new-homes/domain/schemas/catalogue";
import { useWatch } from "react-hook-form";
import DeleteButton from "../../../components/editor/form/DeleteButton";
import FormPage from "../../../components/editor/form/FormPage";
import RecordField from "../../../components/editor/form/RecordField";
import withDevelopment from "../../../components/editor/withDevelopment";
import usePartForm from "../../../hooks/editor/forms/usePartForm";
import { mediaFields, tourAddressField } from "../../../services/editor/fields/recordFields";

/** What the picker offers for each kind. A tour page has an address instead. */
const SOURCES = { image: "images", tour_panorama: "images", video: "videos" };

const HINTS = {
  tour_panorama: "A 360° picture, twice as wide as it is tall.",
  video: "MP4 plays on every phone.",
};

const MediaFormScreen = ({ development, record }) => {
  const state = usePartForm({
    development,
    record,
    list: "media",
    fields: mediaFields,
    schema: mediaSchema,
    defaults: { kind: "image" },
  });
  const { control, setValue, clearErrors } = state.form;
  const kind = useWatch({ control, name: "kind" });
  const source = SOURCES[kind];

  const dropUnsuitedFile = (nextKind) => {
    if (SOURCES[nextKind] === source) return;
    setValue("url", "", { shouldDirty: true });
    clearErrors("url");
  };

  return (
    <FormPage
      title={record?.title ?? "New picture or tour"}
      subtitle={development.name}
      state={state}
    >
      <RecordField name="kind" onChosen={dropUnsuitedFile} />
      {source ? (
        <RecordField key={source} name="url" mediaTypes={[source]} hint={HINTS[kind]} />
      ) : (
        <RecordField name="url" field={tourAddressField} />
      )}
      <RecordField name="title" />
      <RecordField name="isCgi" />
      <DeleteButton label="Delete this item" name={`“${record?.title}”`} />
    </FormPage>
  );
};

export default withDevelopment(MediaFormScreen, "media");
