import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSelector } from "react-redux";
import useSession from "../../hooks/account/useSession";
import { selectHasExpired } from "../../redux/slices/sessionSlice";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const Identity = ({ name, detail, children }) => (
  <View className="items-center gap-1 pt-2">
    <View
      aria-hidden
      className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-available-wash"
    >
      {children}
    </View>
    <Text variant="heading" className="max-w-full text-center">
      {name}
    </Text>
    <Text tone="slate" className="max-w-sm text-center">
      {detail}
    </Text>
  </View>
);

const Guest = () => {
  const navigation = useNavigation();
  const hasExpired = useSelector(selectHasExpired);
  const words = hasExpired
    ? { name: "You’ve been signed out", detail: "Sign in again to sync your favourites." }
    : { name: "Guest", detail: "Sign in to keep your favourites on every device and get alerts." };
  return (
    <View className="w-full max-w-md gap-2 self-center">
      <Identity {...words}>
        <Icon name="person-outline" size={40} tone="pine" />
      </Identity>
      <Button label="Sign in" className="mt-3" onPress={() => navigation.navigate("SignIn")} />
      <Button
        kind="secondary"
        label="Create an account"
        onPress={() => navigation.navigate("Register")}
      />
    </View>
  );
};

const AccountHeader = () => {
  const { user, isEditor } = useSession();
  if (!user) return <Guest />;
  return (
    <Identity name={user.email} detail={isEditor ? "Sales editor" : "Signed in"}>
      <Text
        variant="title"
        tone="pine"
        allowFontScaling={false}
        style={{ fontSize: 40, lineHeight: 48 }}
      >
        {user.email[0].toUpperCase()}
      </Text>
    </Identity>
  );
};

export default AccountHeader;
