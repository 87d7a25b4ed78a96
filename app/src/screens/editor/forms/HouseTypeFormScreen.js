import { houseTypeSchema } from "@new-homes/domain/schemas/catalogue";
import FloorFields from "../../../components/editor/fields/FloorFields";
import DeleteButton from "../../../components/editor/form/DeleteButton";
import FieldRow from "../../../components/editor/form/FieldRow";
import FormPage from "../../../components/editor/form/FormPage";
import RecordField from "../../../components/editor/form/RecordField";
import withDevelopment from "../../../components/editor/withDevelopment";
import usePartForm from "../../../hooks/editor/forms/usePartForm";
import { houseTypeFields } from "../../../services/editor/fields/recordFields";

const HouseTypeFormScreen = ({ development, record }) => {
  const state = usePartForm({
    development,
    record,
    list: "houseTypes",
    fields: houseTypeFields,
    schema: houseTypeSchema,
  });
  return (
    <FormPage title={record?.name ?? "New house type"} subtitle={development.name} state={state}>
      <RecordField name="name" />
      <FieldRow>
        <RecordField name="bedrooms" />
        <RecordField name="bathrooms" />
        <RecordField name="areaM2" />
      </FieldRow>
      <RecordField name="imageUrl" />
      <FloorFields />
      <DeleteButton label="Delete this house type" name={record?.name} />
    </FormPage>
  );
};

export default withDevelopment(HouseTypeFormScreen, "houseTypes");
