import { pictureAtSize } from "@new-homes/domain/pictures";
import { SERVER_URL } from "../constants/api";

/** The full address of a record's media. `size` is "list", "screen" or "zoom". */
export const mediaUrl = (url, size = "screen") =>
  url.startsWith("/") ? `${SERVER_URL}${pictureAtSize(url, size)}` : url;
