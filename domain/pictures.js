/** The longest side, in pixels, of each copy that the server keeps of a picture. */
export const PICTURE_SIZES = { list: 720, screen: 1440, zoom: 4096 };

/** Records hold a picture's `screen` address. One that we did not store has a single size. */
export const pictureAtSize = (url, size) =>
  url.replace(/^(\/media\/[\w-]+)\/screen\.webp$/, `$1/${size}.webp`);

export const isVideoUrl = (url) => /\.(mp4|mov|m4v|webm)$/i.test(url);
