import sharp from "sharp";
import { savePicture } from "../media/pictureStore.js";

/** Stores a blank picture 64 pixels wide, and gives its address. */
export const makePicture = async (server) => {
  const blank = sharp({ create: { width: 64, height: 48, channels: 3, background: "white" } });
  return savePicture(server.settings.mediaDir, await blank.png().toBuffer());
};
