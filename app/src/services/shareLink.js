import { Platform, Share } from "react-native";
import { SERVER_URL } from "../constants/api";

export const shareLink = ({ title, path }) => {
  const url = `${SERVER_URL}${path}`;
  // Android ignores `url`; iOS would show it twice if the message held it too.
  return Share.share(
    Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
};
