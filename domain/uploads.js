const MB = 2 ** 20;

export const MAX_PICTURE_BYTES = 40 * MB;
export const MAX_PICTURE_PIXELS = 120_000_000;
export const MAX_VIDEO_BYTES = 500 * MB;
export const MAX_PRICE_LIST_BYTES = 5 * MB;
export const MAX_PRICE_LIST_ROWS = 5000;

export const formatMegabytes = (bytes) => `${Math.round(bytes / MB)} MB`;
