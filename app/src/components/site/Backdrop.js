import { memo } from "react";
import PictureLayer from "../zoom/PictureLayer";

// A browser's blur fades out at the edges, so they lie off the screen.
const ENLARGED = { transform: [{ scale: 1.2 }] };

/** The plan's own colours, to fill the room that its shape leaves on the screen. */
const Backdrop = ({ url }) => (
  <PictureLayer url={url} contentFit="fill" blurRadius={24} style={ENLARGED} />
);

export default memo(Backdrop);
