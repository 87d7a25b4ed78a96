import FormPage from "../../../components/editor/form/FormPage";
import RecordField from "../../../components/editor/form/RecordField";
import withDevelopment from "../../../components/editor/withDevelopment";
import { useSalesSuiteForm } from "../../../hooks/editor/forms/useDevelopmentForms";

const SalesSuiteFormScreen = ({ development }) => {
  const state = useSalesSuiteForm(development);
  return (
    <FormPage title="Sales suite" subtitle={development.name} state={state}>
      {Object.keys(state.fields).map((name) => (
        <RecordField key={name} name={name} />
      ))}
    </FormPage>
  );
};

export default withDevelopment(SalesSuiteFormScreen);
