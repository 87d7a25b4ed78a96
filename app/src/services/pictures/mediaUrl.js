import { pictureAtSize } from "@new-homes/domain/pictures";
import { SERVER_URL } from "../../constants/api";
import { keptPicture } from "./keptPictures";

/**
 * Where to load a record's media from: the device's copy if a saved plot has one, or its full
 * address. `size` is "list", "screen" or "zoom".
 */
export const mediaUrl = (url, size = "screen") => {
  if (!url.startsWith("/")) return url;
  const path = pictureAtSize(url, size);
  return keptPicture(path) ?? `${SERVER_URL}${path}`;
};
