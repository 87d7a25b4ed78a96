import { bedroomsFigure } from "@new-homes/domain/homes/bedrooms";
import { TENURE_LABELS } from "@new-homes/domain/catalogue/listingFacts";
import { formatSquareFeet, formatSquareMetres } from "@new-homes/domain/formats/units";
import { View } from "react-native";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const Fact = ({ icon, value, label }) => (
  <View accessible className="grow items-center">
    <Icon name={icon} size={26} />
    <Text variant="strong" className="mt-1">
      {value}
    </Text>
    <Text variant="note">{label}</Text>
  </View>
);

const FactStrip = ({ plot: { bedrooms, bathrooms, areaM2 }, tenure }) => (
  <View className="flex-row flex-wrap gap-1">
    <Fact
      icon="bed-outline"
      value={bedroomsFigure(bedrooms)}
      label={bedrooms === 1 ? "Bedroom" : "Bedrooms"}
    />
    <Fact
      icon="water-outline"
      value={bathrooms}
      label={bathrooms === 1 ? "Bathroom" : "Bathrooms"}
    />
    <Fact icon="scan-outline" value={formatSquareMetres(areaM2)} label={formatSquareFeet(areaM2)} />
    {tenure && <Fact icon="key-outline" value={TENURE_LABELS[tenure]} label="Tenure" />}
  </View>
);

export default FactStrip;
