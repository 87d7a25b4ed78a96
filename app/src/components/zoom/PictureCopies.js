import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { mediaUrl } from "../../services/pictures/mediaUrl";

/** The screen-sized copy shows at once, and stays if the large one cannot be fetched. */
const PictureCopies = ({ url }) =>
  ["screen", "zoom"].map((size) => (
    <Image
      key={size}
      source={{ uri: mediaUrl(url, size) }}
      accessibilityLabel=""
      cachePolicy="memory-disk"
      contentFit="fill"
      // Otherwise it is decoded at the size of its layout, and blurs as it is enlarged.
      allowDownscaling={false}
      style={StyleSheet.absoluteFill}
    />
  ));

export default memo(PictureCopies);
