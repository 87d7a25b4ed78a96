import { View } from "react-native";

const Grabber = () => (
  <View className="my-2.5 h-[5px] w-[50px] self-center rounded-full bg-hairline" />
);

export default Grabber;
