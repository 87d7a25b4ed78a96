import { isVisibleToBuyers } from "@new-homes/domain/catalogue/developments";
import { offerSchema } from "@new-homes/domain/schemas/catalogue";
import DeleteButton from "../../../components/editor/form/DeleteButton";
import FormPage from "../../../components/editor/form/FormPage";
import RecordField from "../../../components/editor/form/RecordField";
import withDevelopment from "../../../components/editor/withDevelopment";
import usePartForm from "../../../hooks/editor/forms/usePartForm";
import useNow from "../../../hooks/useNow";
import { offerFields } from "../../../services/editor/fields/recordFields";

const OfferFormScreen = ({ development, record }) => {
  const state = usePartForm({
    development,
    record,
    list: "offers",
    fields: offerFields(development),
    schema: offerSchema,
    defaults: { startsAt: new Date(useNow()).toISOString() },
  });
  const aboutAlert = isVisibleToBuyers(development)
    ? "Buyers with alerts on are told once, when the offer starts."
    : "Buyers get an alert only if the offer starts after the development is published.";
  return (
    <FormPage title={record ? "Offer" : "New offer"} subtitle={development.name} state={state}>
      <RecordField name="title" />
      <RecordField name="body" />
      <RecordField name="startsAt" hint={aboutAlert} />
      <RecordField name="endsAt" />
      <RecordField name="plotIds" />
      <DeleteButton label="Delete this offer" name={`“${record?.title}”`} />
    </FormPage>
  );
};

export default withDevelopment(OfferFormScreen, "offers");
