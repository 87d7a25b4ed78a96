import { memo } from "react";
import PictureLayer from "./PictureLayer";

/** The screen-sized copy shows at once, and stays if the large one cannot be fetched. */
const PictureCopies = ({ url }) =>
  ["screen", "zoom"].map((size) => (
    // Downscaled, it would be decoded at the size of its layout, and blur as it is enlarged.
    <PictureLayer key={size} url={url} size={size} contentFit="fill" allowDownscaling={false} />
  ));

export default memo(PictureCopies);
