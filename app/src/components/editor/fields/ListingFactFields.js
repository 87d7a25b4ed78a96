import { SHARED_FACTS } from "@new-homes/domain/catalogue/listingFacts";
import { use } from "react";
import Text from "../../ui/Text";
import Disclosure from "../form/Disclosure";
import RecordField from "../form/RecordField";
import RecordFormContext from "../form/RecordFormContext";

const NAMES = Object.keys(SHARED_FACTS);

const ListingFactFields = ({ intro }) => {
  const { errors } = use(RecordFormContext).form.formState;
  return (
    <Disclosure title="Listing facts" mustShow={NAMES.some((name) => errors[name])}>
      <Text tone="slate">{intro}</Text>
      {NAMES.map((name) => (
        <RecordField key={name} name={name} />
      ))}
    </Disclosure>
  );
};

export default ListingFactFields;
