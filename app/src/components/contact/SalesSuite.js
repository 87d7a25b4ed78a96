import { formatUkPhone } from "@new-homes/domain/formats/ukPhone";
import { openURL } from "expo-linking";
import { View } from "react-native";
import { showToast } from "../../services/toast";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

// A tablet may have nothing to call with, and a phone no mail app.
const open = (url, instead) => openURL(url).catch(() => showToast(instead));

const mailto = (address, subject) =>
  `mailto:${address.split("@").map(encodeURIComponent).join("@")}?subject=${encodeURIComponent(subject)}`;

const Detail = ({ icon, children }) =>
  children ? (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} tone="slate" />
      <Text selectable className="flex-1">
        {children}
      </Text>
    </View>
  ) : null;

const SalesSuite = ({ suite, developmentName }) => {
  const phone = formatUkPhone(suite.phone);
  return (
    <View className="gap-2.5 pt-2">
      <Text level={2}>{suite.name ?? `${developmentName} sales suite`}</Text>
      <Detail icon="location-outline">{suite.address}</Detail>
      <Detail icon="time-outline">{suite.openingHours}</Detail>
      <Detail icon="call-outline">{phone}</Detail>
      <Detail icon="mail-outline">{suite.email}</Detail>
      <View className="flex-row flex-wrap gap-2 pt-1.5">
        <Button
          kind="secondary"
          icon="call-outline"
          label="Call"
          className="grow basis-32"
          onPress={() => open(`tel:${suite.phone}`, `This device can’t make calls. Ring ${phone}.`)}
        />
        <Button
          kind="secondary"
          icon="mail-outline"
          label="E-mail"
          className="grow basis-32"
          onPress={() =>
            open(
              mailto(suite.email, developmentName),
              `No mail app found. Write to ${suite.email}.`,
            )
          }
        />
      </View>
    </View>
  );
};

export default SalesSuite;
