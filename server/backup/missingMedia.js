import { PICTURE_SIZES, pictureAtSize } from "../../domain/pictures.js";

const filesAt = (url) =>
  Object.keys(PICTURE_SIZES).map((size) => pictureAtSize(url, size).slice(1));

/** The files behind these `addresses`, in every size, that a backup's manifest does not list. */
export const findMissingMedia = (addresses, { media }) =>
  [...new Set(addresses.filter((url) => url.startsWith("/media/")).flatMap(filesAt))]
    .filter((file) => !(file in media))
    .sort();
