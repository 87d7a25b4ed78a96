import ListingFactFields from "../../../components/editor/fields/ListingFactFields";
import PositionFields from "../../../components/editor/fields/PositionFields";
import FieldRow from "../../../components/editor/form/FieldRow";
import FormPage from "../../../components/editor/form/FormPage";
import RecordField from "../../../components/editor/form/RecordField";
import withDevelopment from "../../../components/editor/withDevelopment";
import { useDetailsForm } from "../../../hooks/editor/forms/useDevelopmentForms";

const DetailsFormScreen = ({ development }) => (
  <FormPage title={development ? "Details" : "New development"} state={useDetailsForm(development)}>
    <RecordField name="name" />
    <FieldRow>
      <RecordField name="town" />
      <RecordField name="county" />
    </FieldRow>
    <RecordField name="summary" />
    <PositionFields />
    <RecordField name="heroMediaUrl" />
    <RecordField name="heroIsCgi" />
    <RecordField name="sitePlanImageUrl" />
    <ListingFactFields intro="These hold for every plot that does not state its own." />
  </FormPage>
);

export const NewDevelopmentScreen = () => <DetailsFormScreen />;

export default withDevelopment(DetailsFormScreen);
