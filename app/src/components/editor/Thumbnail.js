import { isVideoUrl } from "@new-homes/domain/pictures";
import { View } from "react-native";
import Icon from "../ui/Icon";
import Picture from "../ui/Picture";

/** A picture, or an icon for what has no still: a video, or whatever `icon` names. */
const Thumbnail = ({ url, icon = url && isVideoUrl(url) ? "videocam-outline" : null }) =>
  icon ? (
    <View className="h-[64px] w-[64px] items-center justify-center rounded-[18px] bg-available-wash">
      <Icon name={icon} size={28} tone="pine" />
    </View>
  ) : (
    <Picture url={url} className="h-[64px] w-[64px] rounded-[18px]" />
  );

export default Thumbnail;
