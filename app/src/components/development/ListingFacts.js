import { describeFacts } from "@new-homes/domain/catalogue/listingFacts";
import { View } from "react-native";
import ValueRow from "../lists/ValueRow";

const ListingFacts = ({ facts }) => (
  <View>
    {describeFacts(facts).map((fact) => (
      <ValueRow key={fact.label} {...fact} />
    ))}
  </View>
);

export default ListingFacts;
