import { View } from "react-native";
import MapPin from "../map/MapPin";

const YouAreHere = ({ lat, lng }) => (
  <MapPin lat={lat} lng={lng} width={34} height={34} label="You are here" zIndex={-1}>
    <View className="rounded-full bg-soon/20 p-[8px]">
      <View className="h-[18px] w-[18px] rounded-full border-[3px] border-paper bg-soon" />
    </View>
  </MapPin>
);

export default YouAreHere;
