import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { mediaUrl } from "../../services/pictures/mediaUrl";

// A browser's blur fades out at the edges, so they lie off the screen.
const ENLARGED = { transform: [{ scale: 1.2 }] };

/** The plan's own colours, to fill the room that its shape leaves on the screen. */
const Backdrop = ({ url }) => (
  <Image
    source={{ uri: mediaUrl(url) }}
    accessibilityLabel=""
    cachePolicy="memory-disk"
    contentFit="fill"
    blurRadius={24}
    style={[StyleSheet.absoluteFill, ENLARGED]}
  />
);

export default memo(Backdrop);
