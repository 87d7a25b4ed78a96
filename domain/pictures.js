/** The longest side, in pixels, of each copy that the server keeps of a picture. */
export const PICTURE_SIZES = { list: 720, screen: 1440, zoom: 4096 };

/** Records hold a picture's `screen` address. One that we did not store has a single size. */
export const pictureAtSize = (url, size) =>
  url.replace(/^(\/media\/[\w-]+)\/screen\.webp$/, `$1/${size}.webp`);

export const isVideoUrl = (url) => /\.(mp4|mov|m4v|webm)$/i.test(url);

/** A development's hero, then its other pictures. A summary has no `media`, and gives the first. */
export const heroSlides = ({ name, heroMediaUrl, heroIsCgi, imageUrl, media }) => {
  const firstUrl = heroMediaUrl ?? imageUrl;
  const pictures = (media ?? []).filter(({ kind }) => kind === "image");
  const first = pictures.find(({ url }) => url === firstUrl) ?? { url: firstUrl, title: name };
  return [
    { ...first, isCgi: heroIsCgi || first.isCgi },
    ...pictures.filter((other) => other !== first),
  ]
    .filter(({ url }) => url)
    .map(({ url, title, isCgi }) => ({
      url,
      title,
      isCgi: Boolean(isCgi),
      isVideo: isVideoUrl(url),
    }));
};
