import {
  formatMegabytes,
  MAX_PICTURE_BYTES,
  MAX_PRICE_LIST_BYTES,
  MAX_VIDEO_BYTES,
} from "@new-homes/domain/uploads";
import { getDocumentAsync } from "expo-document-picker";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

// Each picker resolves to an asset, or to null if cancelled. A phone sends its `uri`, and a browser
// its `file`.

const checkSize = (what, size, limit) => {
  if (size > limit) throw new Error(`${what} can be at most ${formatMegabytes(limit)}.`);
};

/** `mediaTypes` holds "images", "videos" or both. The system's picker needs no permission. */
export const pickMedia = async (mediaTypes) => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes,
    // iOS would otherwise hand over HEIC, which the server refuses.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets) return null;
  const [asset] = assets;
  if (asset.type === "video") checkSize("A video", asset.fileSize, MAX_VIDEO_BYTES);
  else checkSize("A picture", asset.fileSize, MAX_PICTURE_BYTES);
  return asset;
};

// A second tap can come before the picker has covered the button.
const ignoreIfOpen = (error) => {
  if (error.code !== "ERR_PICKING_IN_PROGRESS") throw error;
  return { assets: null };
};

/** Offers every file, because Android's providers each give a CSV file a different type. */
export const pickPriceList = async () => {
  const { assets } = await getDocumentAsync({ base64: false }).catch(ignoreIfOpen);
  if (!assets) return null;
  const [{ name, size, file }] = assets;
  checkSize("A price list", size, MAX_PRICE_LIST_BYTES);
  // A copy, since a browser will not send a file again once it has been saved over.
  return { ...assets[0], file: file && new File([await file.arrayBuffer()], name) };
};
