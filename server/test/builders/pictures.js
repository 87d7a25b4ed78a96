import sharp from "sharp";
import { savePicture } from "../../media/pictureStore.js";

/** The bytes of a PNG 64 pixels wide. */
export const blankPicture = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: "white" } })
    .png()
    .toBuffer();

/** Stores a blank picture, and gives its address. */
export const makePicture = async (server) =>
  savePicture(server.settings.mediaDir, await blankPicture());
