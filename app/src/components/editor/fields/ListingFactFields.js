import { LISTING_FACT_FIELDS } from "@new-homes/domain/catalogue/listingFacts";
import { use } from "react";
import Text from "../../ui/Text";
import Disclosure from "../form/Disclosure";
import RecordField from "../form/RecordField";
import RecordFormContext from "../form/RecordFormContext";

const ListingFactFields = ({ intro }) => {
  const { errors } = use(RecordFormContext).form.formState;
  return (
    <Disclosure title="Listing facts" mustShow={LISTING_FACT_FIELDS.some((name) => errors[name])}>
      <Text tone="slate">{intro}</Text>
      {LISTING_FACT_FIELDS.map((name) => (
        <RecordField key={name} name={name} />
      ))}
    </Disclosure>
  );
};

export default ListingFactFields;
