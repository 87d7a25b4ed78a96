import { Image } from "expo-image";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import useOnReconnect from "../../hooks/useOnReconnect";
import { mediaUrl } from "../../services/pictures/mediaUrl";
import Icon from "./Icon";

/** Apart from Picture so that only failed pictures watch the connection. */
const Placeholder = ({ onReconnect }) => {
  useOnReconnect(onReconnect);
  return (
    <View testID="picture-placeholder" className="flex-1 items-center justify-center">
      <Icon name="image-outline" size={32} tone="slate" />
    </View>
  );
};

/**
 * A record's picture, sized by `className` or `style`. A missing or failed one shows the
 * placeholder, and is tried again when the connection returns. Without `label` it is decoration.
 */
const Picture = ({ url, size = "list", label = "", className = "", style, ...imageProps }) => {
  // The address, not a flag, because a list hands this row's state on to other records.
  const [failedUri, setFailedUri] = useState(null);
  const uri = url ? mediaUrl(url, size) : null;
  return (
    <View className={`overflow-hidden bg-mist ${className}`} style={style}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={url}
          accessibilityLabel={label}
          accessible={label !== ""}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
          {...imageProps}
        />
      ) : (
        <Placeholder onReconnect={() => setFailedUri(null)} />
      )}
    </View>
  );
};

export default memo(Picture);
