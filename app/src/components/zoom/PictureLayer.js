import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { mediaUrl } from "../../services/pictures/mediaUrl";

/** A record's picture over the whole of its parent, with no name or placeholder of its own. */
const PictureLayer = ({ url, size, style, ...imageProps }) => (
  <Image
    source={{ uri: mediaUrl(url, size) }}
    accessibilityLabel=""
    cachePolicy="memory-disk"
    style={[StyleSheet.absoluteFill, style]}
    {...imageProps}
  />
);

export default PictureLayer;
